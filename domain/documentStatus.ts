import type { CalendarDate } from './calendarDate';

export const DOCUMENT_TYPES = ['invoice', 'estimate'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
  invoice: 'Invoice',
  estimate: 'Estimate',
};

export const DUE_DATE_LABELS: Record<DocumentType, string> = {
  invoice: 'Due',
  estimate: 'Valid until',
};

export const DOCUMENT_STATUSES = [
  'draft',
  'sent',
  'paid',
  'void',
  'accepted',
  'declined',
  'converted',
] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

/** `overdue` is derived from the due date and never stored. */
export type DisplayStatus = DocumentStatus | 'overdue';

export const STATUS_LABELS: Record<DisplayStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  overdue: 'Overdue',
  paid: 'Paid',
  void: 'Void',
  accepted: 'Accepted',
  declined: 'Declined',
  converted: 'Converted',
};

/** The statuses that the user can set. Only saving its invoice makes an estimate `converted`. */
export const SELECTABLE_STATUSES: Record<DocumentType, readonly DocumentStatus[]> = {
  invoice: ['draft', 'sent', 'paid', 'void'],
  estimate: ['draft', 'sent', 'accepted', 'declined'],
};

interface StatusFields {
  type: DocumentType;
  status: DocumentStatus;
}

export function getDisplayStatus(
  { type, status, dueDate }: StatusFields & { dueDate: CalendarDate | null },
  today: CalendarDate,
): DisplayStatus {
  const isOverdue = type === 'invoice' && status === 'sent' && dueDate !== null && dueDate < today;
  return isOverdue ? 'overdue' : status;
}

export function canConvertToInvoice({ type, status }: StatusFields): boolean {
  return type === 'estimate' && (status === 'sent' || status === 'accepted');
}

export function isReadOnly({ type, status }: StatusFields): boolean {
  return type === 'estimate' && status === 'converted';
}

export function isPayable({ type, status }: StatusFields): boolean {
  return type === 'invoice' && (status === 'draft' || status === 'sent');
}
