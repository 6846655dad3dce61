import { loadNodeSqlite } from '../../dev/sqlite/loadNodeSqlite';
import { wrapWasmDatabase } from '../../dev/sqlite/wrapWasmDatabase';

/** Real, empty, in-memory SQLite with fault injection. */
export async function createTestDatabase() {
  const sqlite = await loadNodeSqlite();
  const connection = new sqlite.oo1.DB(':memory:');
  const database = wrapWasmDatabase(connection);
  let shouldFail = () => false;
  return {
    ...database,
    execute(sql, parameters) {
      if (shouldFail(sql)) throw new Error(`Injected failure: ${sql}`);
      return database.execute(sql, parameters);
    },
    /** Makes each statement throw for which `predicate(sql)` is true. */
    failWhen(predicate) {
      shouldFail = predicate;
    },
    failWrites() {
      shouldFail = (sql) => /^\s*(INSERT|UPDATE|DELETE)/.test(sql);
    },
    stopFailing() {
      shouldFail = () => false;
    },
    /** Replaces the content with `bytes`, those of a database file. */
    importBytes(bytes) {
      const { capi, wasm } = sqlite;
      const pointer = wasm.alloc(bytes.length);
      wasm.heap8u().set(bytes, pointer);
      const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
      connection.checkRc(
        capi.sqlite3_deserialize(connection, 'main', pointer, bytes.length, bytes.length, flags),
      );
    },
    exportBytes: () => Buffer.from(sqlite.capi.sqlite3_js_db_export(connection)),
  };
}
