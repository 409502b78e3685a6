import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client } from 'pg';

const ADMIN_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? `postgres://${userInfo().username}@127.0.0.1:5432/postgres`;

async function runSql(databaseUrl: string, sql: string) {
  const client = new Client(databaseUrl);
  await client.connect().catch((error: Error) => {
    throw new Error(
      `Cannot connect to PostgreSQL. Start it, or set TEST_DATABASE_URL: ${error.message}`,
    );
  });
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at `TEST_DATABASE_URL`. */
export async function createPostgresDatabase() {
  const name = `saybill_test_${randomUUID().replaceAll('-', '')}`;
  await runSql(ADMIN_DATABASE_URL, `CREATE DATABASE ${name}`);
  const url = Object.assign(new URL(ADMIN_DATABASE_URL), { pathname: name }).href;

  return {
    url,
    runSql: (sql: string) => runSql(url, sql),
    /** To its clients this is a restart, and it affects no other database. */
    async setAvailable(isAvailable: boolean) {
      await runSql(ADMIN_DATABASE_URL, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAvailable}`);
      if (isAvailable) return;
      await runSql(
        ADMIN_DATABASE_URL,
        `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`,
      );
    },
    drop: () => runSql(ADMIN_DATABASE_URL, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

export type PostgresDatabase = Awaited<ReturnType<typeof createPostgresDatabase>>;
