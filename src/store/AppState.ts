import { careItemsTable } from '../database/careItems';
import { readDayRecords } from '../database/dayRecords';
import { readDeviceSettings } from '../database/deviceSettings';
import { readEntitlement } from '../database/entitlement';
import { readWeightByKind } from '../database/kindWeights';
import { readSettings } from '../database/settings';
import { specialDaysTable } from '../database/specialDays';
import type { CalendarDate } from '../domain/calendar';
import { getHistoryStart, type DayRecord } from '../domain/history';
import type { WeightByKind } from '../domain/learning/kindWeight';
import type {
  CareItem,
  DeviceSettings,
  Entitlement,
  Settings,
  SpecialDay,
} from '../domain/schemas';
import type { I18n } from '../i18n/createI18n';
import type { Database } from '../services/Database';

/** The part of the database that is held in memory. Screens query the rest with `useQuery`. */
interface StoredState {
  settings: Settings;
  deviceSettings: DeviceSettings;
  entitlement: Entitlement | null;
  weightByKind: WeightByKind;
  /** In insertion order. */
  careItems: readonly CareItem[];
  specialDays: readonly SpecialDay[];
  /** The records from `getHistoryStart(today)` on, in date order. */
  history: readonly DayRecord[];
}

export interface AppState extends StoredState {
  today: CalendarDate;
  /** Whether `entitlement` granted Pro at the latest commit. */
  isPro: boolean;
  /** Increases with each commit. */
  revision: number;
  i18n: I18n;
  isLocked: boolean;
  /** Whether the system's biometrics or passcode prompt is in progress. */
  isAuthenticating: boolean;
  /** Null until the system has answered. */
  hasNotificationPermission: boolean | null;
}

export function readStoredState(database: Database, today: CalendarDate): StoredState {
  return {
    settings: readSettings(database),
    deviceSettings: readDeviceSettings(database),
    entitlement: readEntitlement(database),
    weightByKind: readWeightByKind(database),
    careItems: careItemsTable.selectRows(database),
    specialDays: specialDaysTable.selectRows(database),
    history: readDayRecords(database, getHistoryStart(today)),
  };
}
