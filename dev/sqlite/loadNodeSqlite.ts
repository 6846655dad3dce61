import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

let sqlitePromise: Promise<Sqlite3Static> | undefined;

/** Uses Node's own loader, because Jest's cannot evaluate the package's `import.meta`. */
export function loadNodeSqlite(): Promise<Sqlite3Static> {
  const requireFromNode = process.getBuiltinModule('node:module').createRequire(__filename);
  sqlitePromise ??= requireFromNode('@sqlite.org/sqlite-wasm').default() as Promise<Sqlite3Static>;
  return sqlitePromise;
}
