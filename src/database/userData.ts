import type { CalendarDate } from '../domain/calendar';
import type { UserData } from '../domain/schemas';
import type { Database } from '../services/Database';
import { careItemsTable } from './careItems';
import { checkInsTable } from './checkIns';
import { helpMemoriesTable } from './helpMemories';
import { kindWeightsTable } from './kindWeights';
import { missionsTable } from './missions';
import { readSettings, settingsTable } from './settings';
import { specialDaysTable } from './specialDays';
import type { Table } from './table';

export function readUserData(database: Database): UserData {
  return {
    settings: readSettings(database),
    kindWeights: kindWeightsTable.selectRows(database),
    careItems: careItemsTable.selectRows(database),
    specialDays: specialDaysTable.selectRows(database),
    helpMemories: helpMemoriesTable.selectRows(database),
    missions: missionsTable.selectRows(database),
    checkIns: checkInsTable.selectRows(database),
  };
}

function replaceRows<Entity>(database: Database, table: Table<Entity>, entities: Entity[]): void {
  table.deleteAllRows(database);
  table.insertRows(database, entities);
}

/** Replaces every user record with `data`, referenced tables first. Call it in a transaction. */
export function replaceUserData(database: Database, data: UserData): void {
  replaceRows(database, settingsTable, [data.settings]);
  replaceRows(database, kindWeightsTable, data.kindWeights);
  replaceRows(database, careItemsTable, data.careItems);
  replaceRows(database, specialDaysTable, data.specialDays);
  replaceRows(database, helpMemoriesTable, data.helpMemories);
  replaceRows(database, missionsTable, data.missions);
  replaceRows(database, checkInsTable, data.checkIns);
}

export type RecordCounts = Record<Exclude<keyof UserData, 'settings' | 'kindWeights'>, number>;

export function countRecords(database: Database): RecordCounts {
  return {
    careItems: careItemsTable.countRows(database),
    specialDays: specialDaysTable.countRows(database),
    helpMemories: helpMemoriesTable.countRows(database),
    missions: missionsTable.countRows(database),
    checkIns: checkInsTable.countRows(database),
  };
}

/** Returns whether at least `minCount` missions are dated after `date`. Null counts all of them. */
export function hasMissionsAfter(
  database: Database,
  date: CalendarDate | null,
  minCount: number,
): boolean {
  const sql = 'SELECT date FROM missions WHERE date > ? LIMIT ?';
  return database.execute(sql, [date ?? '', minCount]).length === minCount;
}
