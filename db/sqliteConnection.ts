export type SqlValue = string | number | null;

/** One open SQLite connection: expo-sqlite in the app, better-sqlite3 in Node. */
export interface SqliteConnection {
  /** Runs one statement and returns its rows, each an array in column order. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs any number of statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}
