import type { AccountClient } from '@/test/support/apiClient';
import type { TestServer } from '@/test/support/syncServer';

/** Each test starts with a new account. Assigning `now` sets the server's clock. */
export interface ContractContext {
  server: TestServer;
  account: AccountClient;
  now: Date;
}
