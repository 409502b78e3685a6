import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';

export function ProLockChip(): ReactElement {
  return <Chip label="Pro" tone="accent" icon="lock-closed" />;
}
