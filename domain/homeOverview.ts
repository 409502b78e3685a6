import type { Document } from './document';
import type { CurrencyBalance } from './documentList';
import type { UnsavedDraft } from './unsavedDraft';

/** What Home needs besides the pages of its list. */
export interface HomeOverview {
  hasDocuments: boolean;
  hasInvoices: boolean;
  /** Can be a soft-deleted document, so it changes on an insert but not on a deletion. */
  lastInsertedDocument: Pick<Document, 'id' | 'type'> | null;
  balances: CurrencyBalance[];
  drafts: UnsavedDraft[];
}
