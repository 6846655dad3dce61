import type { Database, SqlValue } from '../services/Database';

/** Compiling a statement costs more than running it. SQLite accepts 32,766 parameters in one. */
const INSERT_BATCH_SIZE = 200;

type Column<Entity> = keyof Entity & string;

interface TableDefinition<Entity> {
  name: string;
  /** The entity's valibot schema. Its field names are the column names. */
  schema: { entries: Record<Column<Entity>, unknown> };
  /** Defaults to `id`. */
  primaryKey?: Column<Entity>;
  booleanColumns?: Column<Entity>[];
  jsonColumns?: Column<Entity>[];
}

export interface Table<Entity> {
  /** `clause` is the SQL after `FROM <table>`. The default returns all rows in insertion order. */
  selectRows(database: Database, clause?: string, parameters?: SqlValue[]): Entity[];
  insertRows(database: Database, entities: readonly Entity[]): void;
  /** Inserts `entity`, or updates the row that has its primary key. */
  upsertRow(database: Database, entity: Entity): void;
  deleteRow(database: Database, key: string): void;
  deleteAllRows(database: Database): void;
  countRows(database: Database): number;
}

/** Returns the queries that every table shares, converting between entities and rows. */
export function defineTable<Entity>({
  name,
  schema,
  primaryKey,
  booleanColumns = [],
  jsonColumns = [],
}: TableDefinition<Entity>): Table<Entity> {
  const keyColumn = primaryKey ?? 'id';
  const columns = Object.keys(schema.entries) as Column<Entity>[];
  const joinColumns = (formatColumn: (column: Column<Entity>) => string): string =>
    columns.map(formatColumn).join(', ');

  function toJsonExpression(column: Column<Entity>): string {
    const value = `${name}."${column}"`;
    if (jsonColumns.includes(column)) return `json(${value})`;
    if (booleanColumns.includes(column)) return `json(iif(${value}, 'true', 'false'))`;
    return value;
  }

  // A row crosses from native code as one JSON value instead of one value for each column.
  const jsonFields = joinColumns((column) => `'${column}', ${toJsonExpression(column)}`);
  const selectSql = `SELECT json_object(${jsonFields}) AS json FROM ${name}`;
  const insertSql = `INSERT INTO ${name} (${joinColumns((column) => `"${column}"`)}) VALUES`;
  const rowPlaceholder = `(${joinColumns(() => '?')})`;
  // Assigning the key would make SQLite check every foreign key that references it.
  const assignments = columns
    .filter((column) => column !== keyColumn)
    .map((column) => `"${column}" = excluded."${column}"`);
  const upsertSql = `
    ${insertSql} ${rowPlaceholder}
    ON CONFLICT (${keyColumn})
    DO UPDATE SET ${assignments.join(', ')}`;

  function encodeColumn(entity: Entity, column: Column<Entity>): SqlValue {
    if (jsonColumns.includes(column)) return JSON.stringify(entity[column]);
    if (booleanColumns.includes(column)) return entity[column] ? 1 : 0;
    return entity[column] as SqlValue;
  }

  function encodeRow(entity: Entity): SqlValue[] {
    return columns.map((column) => encodeColumn(entity, column));
  }

  return {
    selectRows(database, clause = 'ORDER BY rowid', parameters = []) {
      const rows = database.execute(`${selectSql} ${clause}`, parameters);
      return rows.map(({ json }) => JSON.parse(String(json)) as Entity);
    },
    insertRows(database, entities) {
      for (let offset = 0; offset < entities.length; offset += INSERT_BATCH_SIZE) {
        const batch = entities.slice(offset, offset + INSERT_BATCH_SIZE);
        const placeholders = batch.map(() => rowPlaceholder).join(', ');
        database.execute(`${insertSql} ${placeholders}`, batch.flatMap(encodeRow));
      }
    },
    upsertRow(database, entity) {
      database.execute(upsertSql, encodeRow(entity));
    },
    deleteRow(database, key) {
      database.execute(`DELETE FROM ${name} WHERE ${keyColumn} = ?`, [key]);
    },
    deleteAllRows(database) {
      database.execute(`DELETE FROM ${name}`);
    },
    countRows(database) {
      return Number(database.execute(`SELECT count(*) AS rowCount FROM ${name}`)[0]?.rowCount);
    },
  };
}
