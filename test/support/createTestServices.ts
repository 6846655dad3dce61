import { deviceSettingsTable } from '../../src/database/deviceSettings';
import { entitlementTable } from '../../src/database/entitlement';
import { prepareDatabase } from '../../src/database/prepareDatabase';
import { replaceUserData } from '../../src/database/userData';
import { createInitialUserData } from '../../src/domain/initialUserData';
import { createFakeBilling } from '../fakes/createFakeBilling';
import { createFakeClock } from '../fakes/createFakeClock';
import { createTestDatabase } from '../fakes/createTestDatabase';
import {
  createFakeAppLifecycle,
  createFakeBackupFiles,
  createFakeLocalization,
  createFakeNotifications,
  createFakeWidget,
} from '../fakes/deviceFakes';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { NOW } from './factories';

/**
 * Returns fake services around real SQLite. Unless `isFreshInstall`, the first run is complete and
 * the database holds `settings` and `records`: missions, checkIns, careItems and so on.
 * `billingFields` override the fields of the fake store.
 */
export async function createTestServices({
  isFreshInstall = false,
  now = NOW,
  timeZone = 'UTC',
  languageTags = ['en-US'],
  regionCode = 'US',
  entitlement = null,
  billingFields = {},
  appLockOn = false,
  settings = {},
  ...records
} = {}) {
  const clock = createFakeClock(now, timeZone);
  const database = await createTestDatabase();

  if (!isFreshInstall) {
    const initialData = createInitialUserData(1, NOW);
    prepareDatabase(database, clock);
    replaceUserData(database, {
      ...initialData,
      ...records,
      settings: { ...initialData.settings, disclaimerAccepted: true, ...settings },
    });
    deviceSettingsTable.upsertRow(database, { appLockOn });
    if (entitlement) entitlementTable.upsertRow(database, entitlement);
  }

  return {
    database,
    openDatabase: () => database,
    openUrl: jest.fn().mockResolvedValue(undefined),
    playHaptic: jest.fn(),
    logError: jest.fn(),
    appLifecycle: createFakeAppLifecycle(),
    backupFiles: createFakeBackupFiles(),
    billing: Object.assign(createFakeBilling(clock, entitlement), billingFields),
    clock,
    deviceAuthentication: { authenticate: jest.fn().mockResolvedValue('authenticated') },
    localization: createFakeLocalization({ languageTags, regionCode, uses24HourClock: true }),
    notifications: createFakeNotifications(),
    widget: createFakeWidget(),
    DateTimePicker: FakeDateTimePicker,
  };
}
