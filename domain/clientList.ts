import type { CalendarDate } from './calendarDate';
import type { Client } from './client';
import type { CurrencyBalance } from './documentList';

export interface ClientFilter {
  searchQuery?: string;
  archived: boolean;
  today: CalendarDate;
}

export interface ClientSummary extends Client {
  documentCount: number;
  /** One entry for each currency in which the client owes money. */
  balances: CurrencyBalance[];
}
