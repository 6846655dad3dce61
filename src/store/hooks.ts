import { createContext, use, useMemo } from 'react';
import { useStore as useZustandStore } from 'zustand';
import type { Database } from '../services/Database';
import type { Services } from '../services/Services';
import type { AppState } from './AppState';
import type { Store } from './createStore';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error('useStore was called outside StoreContext');
  return store;
}

export function useServices(): Services {
  return useStore().services;
}

/** `selector` must return a primitive or an object that the state already holds. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useZustandStore(useStore(), selector);
}

/** Returns the result of `query`, which must be memoized, and reruns it when `revision` changes. */
export function useQueryAtRevision<Result>(
  query: (database: Database) => Result,
  revision: number,
): Result {
  const { database } = useStore();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `revision` identifies the database's content.
  return useMemo(() => query(database), [database, query, revision]);
}

/** Returns the result of `query`, which must be memoized, and reruns it after each commit. */
export function useQuery<Result>(query: (database: Database) => Result): Result {
  const revision = useAppState((state) => state.revision);
  return useQueryAtRevision(query, revision);
}
