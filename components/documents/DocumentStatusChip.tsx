import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { Tint } from '@/components/ui/tints';
import { type DisplayStatus, STATUS_LABELS } from '@/domain/documentStatus';

const STATUS_TINTS: Record<DisplayStatus, Tint> = {
  draft: 'neutral',
  sent: 'info',
  overdue: 'danger',
  paid: 'success',
  void: 'neutral',
  accepted: 'success',
  declined: 'danger',
  converted: 'neutral',
};

export function DocumentStatusChip({ status }: { status: DisplayStatus }): ReactElement {
  return <Chip label={STATUS_LABELS[status]} tone={STATUS_TINTS[status]} />;
}
