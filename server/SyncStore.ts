import type { LogoMimeType } from '@/domain/logo';

/** What is known about a record without reading its content. */
export interface RecordHeader {
  recordKey: string;
  rev: number;
  /** The position of the record's last write among all writes to its account. */
  changeSequence: number;
  byteCount: number;
}

interface RecordWrite extends Omit<RecordHeader, 'byteCount'> {
  mutationId: string;
  /** The `SyncRecord` as JSON, in which NUL and lone surrogates are escaped. */
  content: string;
}

export interface Logo {
  remoteKey: string;
  mimeType: LogoMimeType;
  content: Buffer;
}

/** One account, locked against every other transaction. */
export interface AccountTransaction {
  /** The sequence of the account's last write; 0 for a new account. */
  changeSequence: number;
  getHeaders(recordKeys: string[]): Promise<RecordHeader[]>;
  /** Returns up to `limit` headers with a sequence above `since`, in sequence order. */
  listHeadersSince(since: number, limit: number): Promise<RecordHeader[]>;
  /** Returns the contents in sequence order. */
  getContents(recordKeys: string[]): Promise<string[]>;
  /** Maps each of `mutationIds` that was accepted earlier to the rev that it produced. */
  getAcceptedRevs(mutationIds: string[]): Promise<Map<string, number>>;
  /** Stores the records and their mutation ids, and advances the account's sequence past them. */
  putRecords(writes: RecordWrite[], now: Date): Promise<void>;
  getLogoKey(): Promise<string | null>;
  getLogo(): Promise<Logo | null>;
  putLogo(logo: Logo): Promise<void>;
  deleteLogo(): Promise<void>;
}

export interface SyncStore {
  /** Rejects when the store cannot be reached. */
  checkHealth(): Promise<void>;
  findAccountId(installIdHash: string): Promise<string | null>;
  findOrCreateAccountId(installIdHash: string, now: Date): Promise<string>;
  /** Stores the UTC date of `now` as the last activity. Returns false for an unknown account. */
  recordRequest(accountId: string, now: Date): Promise<boolean>;
  /** Commits unless `operation` throws. Rejects with a 401 `ApiError` for an unknown account. */
  runInAccount<Result>(
    accountId: string,
    operation: (account: AccountTransaction) => Promise<Result>,
  ): Promise<Result>;
  deleteAccount(accountId: string): Promise<void>;
  /** Deletes the accounts and mutation ids last used before `cutoff`. Returns the account count. */
  deleteInactiveData(cutoff: Date): Promise<number>;
  close(): Promise<void>;
}
