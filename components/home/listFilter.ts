import type { BalanceFilter } from '@/domain/documentList';
import type { DocumentType } from '@/domain/documentStatus';

/** A total on the balance card. */
export interface BalanceSelection {
  balance: BalanceFilter;
  currency: string;
}

/** The state of the controls above the document list. */
export interface ListFilter {
  type: DocumentType;
  searchQuery: string;
  selection: BalanceSelection | null;
}

export const DEFAULT_LIST_FILTER: ListFilter = {
  type: 'invoice',
  searchQuery: '',
  selection: null,
};

const BALANCE_LABELS: Record<BalanceFilter, string> = { unpaid: 'Unpaid', overdue: 'Overdue' };

/** Names the currency only where the card shows more than one. */
export function formatBalanceLabel(
  { balance, currency }: BalanceSelection,
  currencyCount: number,
): string {
  return currencyCount > 1 ? `${BALANCE_LABELS[balance]} in ${currency}` : BALANCE_LABELS[balance];
}
