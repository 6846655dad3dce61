import { open } from '@op-engineering/op-sqlite';
import type { Database, SqlRow } from '../services/Database';
import NativeDatabaseDirectory from './specs/NativeDatabaseDirectory';

export function openDatabase(): Database {
  const connection = open({
    name: 'care-habit.sqlite',
    location: NativeDatabaseDirectory.prepareDirectory(),
  });
  return {
    execute: (sql, parameters = []) =>
      connection.executeSync(sql, [...parameters]).rows as SqlRow[],
    close: () => connection.close(),
  };
}
