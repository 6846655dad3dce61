import { SettingsSchema, type Settings } from '../domain/schemas';
import type { Database } from '../services/Database';
import { defineTable } from './table';

export const settingsTable = defineTable<Settings>({
  name: 'settings',
  schema: SettingsSchema,
  booleanColumns: ['reminderOn', 'disclaimerAccepted', 'isApart'],
  jsonColumns: ['blockedTopics'],
});

export function readSettings(database: Database): Settings {
  const [settings] = settingsTable.selectRows(database);
  if (!settings) throw new Error('Table "settings" has no row');
  return settings;
}
