import { createStore as createZustandStore, type StoreApi } from 'zustand/vanilla';
import { prepareDatabase } from '../database/prepareDatabase';
import { getLocalDate } from '../domain/clock';
import { isProAt } from '../domain/entitlement';
import { createI18n } from '../i18n/createI18n';
import type { Database } from '../services/Database';
import type { Services } from '../services/Services';
import { readStoredState, type AppState } from './AppState';

/** The state with its database and services. The first parameter of every command. */
export interface Store extends StoreApi<AppState> {
  database: Database;
  services: Services;
}

function readInitialState(database: Database, { clock, localization }: Services): AppState {
  const today = getLocalDate(clock);
  const storedState = readStoredState(database, today);
  return {
    ...storedState,
    today,
    isPro: isProAt(storedState.entitlement, clock.getEpochMs()),
    revision: 0,
    i18n: createI18n(localization.getPreferences()),
    isLocked: storedState.deviceSettings.appLockOn,
    isAuthenticating: false,
    hasNotificationPermission: null,
  };
}

/** Opens and migrates the database and reads the state. On failure, closes it and throws. */
export function createStore(services: Services): Store {
  const database = services.openDatabase();
  try {
    prepareDatabase(database, services.clock);
    const initialState = readInitialState(database, services);
    return { ...createZustandStore(() => initialState), database, services };
  } catch (error) {
    database.close();
    throw error;
  }
}
