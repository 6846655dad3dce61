import { DeviceSettingsSchema, type DeviceSettings } from '../domain/schemas';
import type { Database } from '../services/Database';
import { defineTable } from './table';

export const deviceSettingsTable = defineTable<DeviceSettings>({
  name: 'deviceSettings',
  schema: DeviceSettingsSchema,
  booleanColumns: ['appLockOn'],
});

export function readDeviceSettings(database: Database): DeviceSettings {
  return deviceSettingsTable.selectRows(database)[0] ?? { appLockOn: false };
}
