import type { CalendarDate } from './calendarDate';
import type { Document } from './document';
import type { DocumentType } from './documentStatus';

/** What a list row shows of a document. */
export type DocumentSummary = Pick<
  Document,
  'id' | 'type' | 'number' | 'status' | 'issueDate' | 'dueDate' | 'currency' | 'total'
> & { clientName: string | null };

/** `unpaid` is every sent invoice; `overdue` is those among them past their due date. */
export type BalanceFilter = 'unpaid' | 'overdue';

export interface DocumentFilter {
  today: CalendarDate;
  type?: DocumentType;
  clientId?: string;
  searchQuery?: string;
  balance?: BalanceFilter;
  currency?: string;
}

export interface CurrencyBalance {
  currency: string;
  unpaidMinor: number;
  overdueMinor: number;
}
