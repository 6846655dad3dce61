import type { Database as WasmDatabase } from '@sqlite.org/sqlite-wasm';
import type { Database, SqlRow } from '../../src/services/Database';

/** Adapts SQLite's WebAssembly build, which serves the tests, the benchmarks and the preview. */
export function wrapWasmDatabase(connection: WasmDatabase): Database {
  return {
    execute: (sql, parameters = []) =>
      connection.selectObjects(sql, parameters.length > 0 ? parameters : undefined) as SqlRow[],
    // Closing would erase an in-memory database, which must outlive the app as a file does.
    close: () => undefined,
  };
}
