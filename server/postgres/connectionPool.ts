import memoize from 'lodash/memoize';
import uniqueId from 'lodash/uniqueId';
import {
  DatabaseError,
  Pool,
  type PoolClient,
  type QueryResultRow,
  TypeOverrides,
  types,
} from 'pg';
import type { Logger } from 'pino';

import { ApiError } from '../ApiError';

const CONNECTION_TIMEOUT_MS = 5_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/** SQLSTATE classes: connection, resources, object state, operator intervention. */
const TRANSIENT_ERROR_PATTERN = /^(08|53|55|57)/;

export type RunQuery = <Row extends QueryResultRow>(
  sql: string,
  parameters?: unknown[],
) => Promise<Row[]>;

interface ConnectionPool {
  runQuery: RunQuery;
  runTransaction<Result>(operation: (runQuery: RunQuery) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

function rethrowDriverError(error: unknown): never {
  if (error instanceof DatabaseError && !TRANSIENT_ERROR_PATTERN.test(error.code ?? '')) {
    throw error;
  }
  throw new ApiError('unavailable', 'the database is unavailable', { cause: error });
}

/** PostgreSQL parses and plans a named statement once for each connection. */
const getStatementName = memoize((_sql: string) => uniqueId('statement_'));

function createQueryRunner(connection: Pool | PoolClient): RunQuery {
  return async (text, values) => {
    const statement = { name: getStatementName(text), text, values };
    return (await connection.query(statement).catch(rethrowDriverError)).rows;
  };
}

export function createConnectionPool(databaseUrl: string, logger: Logger): ConnectionPool {
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Releases the account lock of a process that has lost its network.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    types: typeOverrides,
  });
  // An `error` event with no listener ends the process. A connection emits one when the database
  // restarts, and the pool emits it again if that connection was idle.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost')),
  );
  pool.on('error', () => undefined);

  return {
    runQuery: createQueryRunner(pool),
    async runTransaction(operation) {
      const client = await pool.connect().catch(rethrowDriverError);
      const runQuery = createQueryRunner(client);
      try {
        await runQuery('BEGIN');
        const result = await operation(runQuery);
        await runQuery('COMMIT');
        client.release();
        return result;
      } catch (error) {
        // Closing the connection rolls back, and also works when the connection is broken.
        client.release(true);
        throw error;
      }
    },
    close: () => pool.end(),
  };
}
