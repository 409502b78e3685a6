import type { IconName } from '@/components/ui/Icon';
import type { Tint } from '@/components/ui/tints';
import { type CalendarDate, countDaysBetween } from '@/domain/calendarDate';
import type { Document } from '@/domain/document';
import type { DocumentStatus } from '@/domain/documentStatus';
import { formatCount } from '@/domain/formatCount';

export const STATUS_ICONS: Record<DocumentStatus, IconName> = {
  draft: 'create-outline',
  sent: 'paper-plane-outline',
  paid: 'checkmark-circle-outline',
  void: 'ban-outline',
  accepted: 'thumbs-up-outline',
  declined: 'thumbs-down-outline',
  converted: 'swap-horizontal',
};

interface StatusDescription {
  title: string;
  detail: string;
  tint: Tint;
  /** Replaces the icon of the stored status. */
  icon?: IconName;
}

function describeSentInvoice(daysUntilDue: number | null): StatusDescription {
  const unpaid = { title: 'Not paid yet', tint: 'info' } as const;
  if (daysUntilDue === null) return { ...unpaid, detail: 'No due date' };
  if (daysUntilDue === 0) return { ...unpaid, detail: 'Due today' };
  if (daysUntilDue > 0) return { ...unpaid, detail: `Due in ${formatCount(daysUntilDue, 'day')}` };
  return {
    ...unpaid,
    detail: `${formatCount(-daysUntilDue, 'day')} overdue`,
    tint: 'danger',
    icon: 'alarm-outline',
  };
}

function describeSentEstimate(daysUntilDue: number | null): StatusDescription {
  const waiting = { title: 'Waiting for an answer', tint: 'info' } as const;
  if (daysUntilDue === null) return { ...waiting, detail: 'No end date' };
  if (daysUntilDue === 0) return { ...waiting, detail: 'Expires today' };
  if (daysUntilDue > 0)
    return { ...waiting, detail: `Expires in ${formatCount(daysUntilDue, 'day')}` };
  return {
    ...waiting,
    detail: `Expired ${formatCount(-daysUntilDue, 'day')} ago`,
    tint: 'warning',
  };
}

/** Returns null for a draft, which needs no explanation, and for a converted estimate. */
export function describeStatus(
  { type, status, dueDate }: Document,
  today: CalendarDate,
): StatusDescription | null {
  const daysUntilDue = dueDate === null ? null : countDaysBetween(today, dueDate);
  switch (status) {
    case 'sent':
      return type === 'invoice'
        ? describeSentInvoice(daysUntilDue)
        : describeSentEstimate(daysUntilDue);
    case 'paid':
      return { title: 'Paid in full', detail: 'The PDF now works as a receipt', tint: 'success' };
    case 'void':
      return { title: 'Nothing is owed', detail: 'The PDF is marked void', tint: 'neutral' };
    case 'accepted':
      return { title: 'You got the job', detail: 'Bill it when the work is done', tint: 'success' };
    case 'declined':
      return { title: 'The client said no', detail: 'Duplicate it to quote again', tint: 'danger' };
    case 'draft':
    case 'converted':
      return null;
  }
}
