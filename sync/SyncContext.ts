import type { Database } from '@/db/database';
import type { BillingService } from '@/services/billing/BillingService';
import type { FileService } from '@/services/files/FileService';
import type { Services } from '@/services/Services';

export interface SyncDependencies extends Pick<Services, 'apiBaseUrl' | 'credentials' | 'network'> {
  database: Database;
  billing: Pick<BillingService, 'getEntitlement'>;
  files: Pick<FileService, 'readLogo' | 'writeLogo' | 'deleteLogo'>;
  getNow: () => Date;
  /** Receives the errors that the network, the server and the store do not explain. */
  reportError: (error: unknown) => void;
}

/** The dependencies and state of one sync run or account deletion. */
export interface SyncContext extends SyncDependencies {
  signal: AbortSignal;
  /** Set by each response. */
  lastContactAt?: string;
}
