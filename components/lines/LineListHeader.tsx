import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { ButtonAction } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatCount } from '@/domain/formatCount';
import { MAX_LINE_COUNT } from '@/domain/limits';
import { type LineInput, TOO_MANY_LINES_MESSAGE } from '@/domain/lineItem';

interface LineListHeaderProps {
  lines: readonly LineInput[];
  action?: ButtonAction;
}

export function LineListHeader({ lines, action }: LineListHeaderProps): ReactElement {
  const reviewCount = lines.filter((line) => line.needsReview).length;
  const excessCount = lines.length - MAX_LINE_COUNT;

  return (
    <>
      {excessCount > 0 && (
        <Banner
          tone="danger"
          title={TOO_MANY_LINES_MESSAGE}
          message={`Delete ${formatCount(excessCount, 'line')} to save.`}
        />
      )}
      <SectionHeader
        title={reviewCount > 0 ? `Lines · ${reviewCount} to check` : 'Lines'}
        action={action}
      />
    </>
  );
}
