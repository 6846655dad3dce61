import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { Linking } from 'react-native';
import { readEntitlement } from '../../src/database/entitlement';
import { prepareDatabase } from '../../src/database/prepareDatabase';
import { appLifecycle } from '../../src/platform/appLifecycle';
import type { Database } from '../../src/services/Database';
import type { LocalePreferences } from '../../src/services/Localization';
import type { Services } from '../../src/services/Services';
import { getScenario, loadScenario } from '../scenarios/scenarios';
import { wrapWasmDatabase } from '../sqlite/wrapWasmDatabase';
import { systemClock } from '../systemClock';
import { browserBackupFiles } from './browserBackupFiles';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserBilling } from './createBrowserBilling';

/** Set by index.html. */
declare const sqlite: Sqlite3Static;

/** A scenario lives in memory, so it never overwrites the data in localStorage. */
function openBrowserDatabase(query: URLSearchParams): Database {
  const scenarioName = query.get('scenario');
  const { DB, JsStorageDb } = sqlite.oo1;
  const database = wrapWasmDatabase(scenarioName ? new DB(':memory:') : new JsStorageDb('local'));
  if (scenarioName) {
    const scenario = getScenario(scenarioName);
    const careItemCount = Number(query.get('careItemCount') ?? scenario.careItemCount);
    loadScenario(
      database,
      systemClock,
      { ...scenario, careItemCount },
      Number(query.get('seed') ?? 1),
    );
  } else {
    prepareDatabase(database, systemClock);
  }
  if (query.get('storage') === 'read-only') database.execute('PRAGMA query_only = ON');
  return database;
}

function getLocalePreferences(): LocalePreferences {
  const timeFormat = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' });
  return {
    languageTags: navigator.languages,
    regionCode: new Intl.Locale(navigator.language).maximize().region ?? 'US',
    uses24HourClock: !timeFormat.resolvedOptions().hour12,
  };
}

async function showSystemSettingsNotice(): Promise<void> {
  alert('On a phone, this opens the system settings.');
}

export function createBrowserServices(query: URLSearchParams): Services {
  const database = openBrowserDatabase(query);
  const hasPermission = async (): Promise<boolean> => query.get('notifications') !== 'denied';
  const ignoreListener = () => (): void => undefined;
  return {
    openDatabase() {
      if (query.get('storage') === 'unavailable') throw new Error('Storage is unavailable');
      return database;
    },
    openUrl: (url) => Linking.openURL(url),
    playHaptic: () => undefined,
    logError: (error) => console.info('Handled error', error),
    appLifecycle,
    backupFiles: browserBackupFiles,
    billing: createBrowserBilling(systemClock, readEntitlement(database), query),
    clock: systemClock,
    deviceAuthentication: {
      async authenticate(reason) {
        if (query.get('passcode') === 'none') return 'unavailable';
        return confirm(reason) ? 'authenticated' : 'denied';
      },
    },
    localization: {
      getPreferences: getLocalePreferences,
      openLanguageSettings: showSystemSettingsNotice,
    },
    notifications: {
      hasPermission,
      requestPermission: hasPermission,
      replaceSchedule: async (schedule) => console.debug('Notification schedule', schedule),
      onPress: ignoreListener,
      openSystemSettings: showSystemSettingsNotice,
    },
    widget: {
      writeSnapshot: async (snapshot) => console.debug('Widget snapshot', snapshot),
      clearSnapshot: async () => console.debug('Widget snapshot', null),
      onPress: ignoreListener,
    },
    DateTimePicker: BrowserDateTimePicker,
  };
}
