import type { ReceiptVerifier } from './ReceiptVerifier';
import type { SessionTokens } from './sessionTokens';
import type { SyncStore } from './SyncStore';

/** What the route handlers depend on. */
export interface ServerContext {
  store: SyncStore;
  receiptVerifier: ReceiptVerifier;
  tokens: SessionTokens;
  getNow: () => Date;
}
