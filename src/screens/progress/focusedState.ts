import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Database } from '../../services/Database';
import type { AppState } from '../../store/AppState';
import { useQueryAtRevision, useStore } from '../../store/hooks';

/** Returns the app state. While the screen is hidden, commits do not render it. */
export function useFocusedState(): AppState {
  const store = useStore();
  const [state, setState] = useState(store.getState);
  useFocusEffect(
    useCallback(() => {
      setState(store.getState());
      return store.subscribe((nextState) => setState(nextState));
    }, [store]),
  );
  return state;
}

/** Like `useQuery`, but commits made while the screen is hidden rerun `query` once, on focus. */
export function useFocusedQuery<Result>(query: (database: Database) => Result): Result {
  return useQueryAtRevision(query, useFocusedState().revision);
}
