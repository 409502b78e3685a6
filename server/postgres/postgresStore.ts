import type { Logger } from 'pino';

import type { SyncStore } from '../SyncStore';
import { lockAccount } from './accountTransaction';
import { createConnectionPool } from './connectionPool';

/** The update matches once a day, so most requests write nothing. */
const RECORD_REQUEST = `
  WITH updated AS (
    UPDATE accounts SET last_request_date = $2 WHERE id = $1 AND last_request_date < $2
  )
  SELECT 1 FROM accounts WHERE id = $1`;

/** DO NOTHING would return no row for an existing account. */
const FIND_OR_CREATE_ACCOUNT = `
  INSERT INTO accounts (install_id_hash, last_request_date) VALUES ($1, $2)
  ON CONFLICT (install_id_hash) DO UPDATE SET install_id_hash = $1
  RETURNING id`;

/** Expects a database that is already migrated. */
export function createPostgresStore(databaseUrl: string, logger: Logger): SyncStore {
  const { runQuery, runTransaction, close } = createConnectionPool(databaseUrl, logger);
  return {
    async checkHealth() {
      await runQuery('SELECT 1');
    },

    async findAccountId(installIdHash) {
      const [account] = await runQuery<{ id: string }>(
        'SELECT id FROM accounts WHERE install_id_hash = $1',
        [installIdHash],
      );
      return account?.id ?? null;
    },

    async findOrCreateAccountId(installIdHash, now) {
      const parameters = [installIdHash, now.toISOString()];
      const [account] = await runQuery<{ id: string }>(FIND_OR_CREATE_ACCOUNT, parameters);
      if (!account) throw new Error('upsert into accounts returned no row');
      return account.id;
    },

    async recordRequest(accountId, now) {
      const rows = await runQuery(RECORD_REQUEST, [accountId, now.toISOString()]);
      return rows.length > 0;
    },

    runInAccount: (accountId, operation) =>
      runTransaction(async (runInTransaction) =>
        operation(await lockAccount(runInTransaction, accountId)),
      ),

    async deleteAccount(accountId) {
      await runQuery('DELETE FROM accounts WHERE id = $1', [accountId]);
    },

    async deleteInactiveData(cutoff) {
      const parameters = [cutoff.toISOString()];
      const deletedAccounts = await runQuery(
        'DELETE FROM accounts WHERE last_request_date < $1 RETURNING id',
        parameters,
      );
      await runQuery('DELETE FROM accepted_mutations WHERE accepted_date < $1', parameters);
      return deletedAccounts.length;
    },

    close,
  };
}
