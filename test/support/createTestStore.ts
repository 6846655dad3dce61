import { refreshToday } from '../../src/store/commands/missions';
import { createStore } from '../../src/store/createStore';
import { createTestServices } from './createTestServices';

/** Returns a store with today's mission and no subscribers. See `createTestServices` for `options`. */
export async function createTestStore(options) {
  const store = createStore(await createTestServices(options));
  refreshToday(store);
  return store;
}
