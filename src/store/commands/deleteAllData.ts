import { generateRandomSeed } from '../../database/randomValues';
import { replaceUserData } from '../../database/userData';
import { getTimestamp } from '../../domain/clock';
import { createInitialUserData } from '../../domain/initialUserData';
import { readStoredState } from '../AppState';
import { commitChanges } from '../commitChanges';
import type { Store } from '../createStore';

/** Resets the user data to that of a fresh install. The entitlement and the app lock are kept. */
export function deleteAllData(store: Store): void {
  const { database, services } = store;
  commitChanges(store, ({ today }) => {
    const data = createInitialUserData(generateRandomSeed(database), getTimestamp(services.clock));
    replaceUserData(database, data);
    return readStoredState(database, today);
  });
}
