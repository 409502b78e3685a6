import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useRegion } from '@/context/RuntimeContext';
import { formatDecimal } from '@/domain/decimal';

interface CountRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Undefined while it loads. */
  count: number | undefined;
}

export function CountRow({ count, ...rowProps }: CountRowProps): ReactElement {
  const { locale } = useRegion();
  const value = count === undefined ? undefined : formatDecimal(count, locale);

  return (
    <ListRow
      {...rowProps}
      value={value}
      accessibilityLabel={[rowProps.title, value, rowProps.subtitle].filter(Boolean).join(', ')}
    />
  );
}
