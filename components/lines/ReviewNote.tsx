import type { ReactElement } from 'react';

import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import type { LineInput } from '@/domain/lineItem';
import { REVIEW_REASONS } from '@/domain/reviewReason';

import { getDocumentFieldHint } from './reviewHints';

const DEFAULT_HINT = 'Fix anything that’s off, then tap Done.';

/** Says why a line is marked Check, and quotes the words that it came from. */
export function ReviewNote({ line }: { line: LineInput }): ReactElement {
  const hint = getDocumentFieldHint(line) ?? (line.sourceText ? null : DEFAULT_HINT);

  return (
    <Surface accessible tone="warning" className="gap-0.5 px-4 py-3">
      <Text variant="bodyStrong">
        {line.reviewReason ? REVIEW_REASONS[line.reviewReason] : 'Not sure about this line'}
      </Text>
      {line.sourceText ? (
        <Text tone="muted">
          You said <Text>“{line.sourceText}”</Text>
        </Text>
      ) : null}
      {hint !== null && <Text tone="muted">{hint}</Text>}
    </Surface>
  );
}
