import { createDeletedAccountError } from '../ApiError';
import type { AccountTransaction, Logo, RecordHeader } from '../SyncStore';
import type { RunQuery } from './connectionPool';

const SELECT_HEADERS = `
  SELECT record_key AS "recordKey", rev, change_sequence AS "changeSequence",
    octet_length(content) AS "byteCount"
  FROM records WHERE account_id = $1`;

const PUT_RECORDS = `
  WITH writes AS (
    SELECT * FROM json_to_recordset($2) AS write(
      "mutationId" uuid, "recordKey" text, rev integer, "changeSequence" bigint, content text)
  ), stored_records AS (
    INSERT INTO records (account_id, record_key, rev, change_sequence, content)
    SELECT $1, "recordKey", rev, "changeSequence", content FROM writes
    ON CONFLICT (account_id, record_key) DO UPDATE
    SET rev = excluded.rev, change_sequence = excluded.change_sequence, content = excluded.content
  ), stored_mutations AS (
    INSERT INTO accepted_mutations (account_id, mutation_id, rev, accepted_date)
    SELECT $1, "mutationId", rev, $3 FROM writes
    ON CONFLICT (account_id, mutation_id) DO UPDATE SET rev = excluded.rev, accepted_date = $3
  )
  UPDATE accounts SET change_sequence = (SELECT max("changeSequence") FROM writes) WHERE id = $1`;

/** The row lock makes an account's sequence numbers commit in order, so no cursor skips a write. */
export async function lockAccount(
  runQuery: RunQuery,
  accountId: string,
): Promise<AccountTransaction> {
  /** Binds the account id as `$1`. */
  const runAccountQuery: RunQuery = (sql, parameters = []) =>
    runQuery(sql, [accountId, ...parameters]);

  const [account] = await runAccountQuery<{ change_sequence: number }>(
    'SELECT change_sequence FROM accounts WHERE id = $1 FOR UPDATE',
  );
  if (!account) throw createDeletedAccountError();

  return {
    changeSequence: account.change_sequence,

    getHeaders: (recordKeys) =>
      runAccountQuery<RecordHeader>(`${SELECT_HEADERS} AND record_key = ANY($2)`, [recordKeys]),

    listHeadersSince: (since, limit) =>
      runAccountQuery<RecordHeader>(
        `${SELECT_HEADERS} AND change_sequence > $2 ORDER BY change_sequence LIMIT $3`,
        [since, limit],
      ),

    async getContents(recordKeys) {
      const rows = await runAccountQuery<{ content: string }>(
        `SELECT content FROM records WHERE account_id = $1 AND record_key = ANY($2)
         ORDER BY change_sequence`,
        [recordKeys],
      );
      return rows.map((row) => row.content);
    },

    async getAcceptedRevs(mutationIds) {
      const rows = await runAccountQuery<{ mutation_id: string; rev: number }>(
        `SELECT mutation_id, rev FROM accepted_mutations
         WHERE account_id = $1 AND mutation_id = ANY($2)`,
        [mutationIds],
      );
      return new Map(rows.map((row) => [row.mutation_id, row.rev]));
    },

    async putRecords(writes, now) {
      await runAccountQuery(PUT_RECORDS, [JSON.stringify(writes), now.toISOString()]);
    },

    async getLogoKey() {
      const [logo] = await runAccountQuery<{ remote_key: string }>(
        'SELECT remote_key FROM logos WHERE account_id = $1',
      );
      return logo?.remote_key ?? null;
    },

    async getLogo() {
      const [logo] = await runAccountQuery<Logo>(
        `SELECT remote_key AS "remoteKey", mime_type AS "mimeType", content
         FROM logos WHERE account_id = $1`,
      );
      return logo ?? null;
    },

    async putLogo({ remoteKey, mimeType, content }) {
      await runAccountQuery(
        `INSERT INTO logos (account_id, remote_key, mime_type, content) VALUES ($1, $2, $3, $4)
         ON CONFLICT (account_id) DO UPDATE SET remote_key = $2, mime_type = $3, content = $4`,
        [remoteKey, mimeType, content],
      );
    },

    async deleteLogo() {
      await runAccountQuery('DELETE FROM logos WHERE account_id = $1');
    },
  };
}
