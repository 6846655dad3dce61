export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** A synchronous SQLite connection. */
export interface Database {
  /** Runs one statement with positional `parameters` and returns its rows. Throws on failure. */
  execute(sql: string, parameters?: readonly SqlValue[]): SqlRow[];
  close(): void;
}
