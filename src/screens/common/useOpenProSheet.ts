import { useEffect, useRef } from 'react';
import { useRootNavigation, type ProReason } from '../../navigation/routes';
import { useStore } from '../../store/hooks';

type OpenProSheet = (reason: ProReason, onUpgrade?: () => void) => void;

/** Returns a function that opens the Pro sheet and calls `onUpgrade` if the user returns with Pro. */
export function useOpenProSheet(): OpenProSheet {
  const navigation = useRootNavigation();
  const store = useStore();
  const onUpgradeRef = useRef<() => void>(undefined);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const onUpgrade = onUpgradeRef.current;
        onUpgradeRef.current = undefined;
        if (store.getState().isPro) onUpgrade?.();
      }),
    [navigation, store],
  );

  return (reason, onUpgrade) => {
    onUpgradeRef.current = onUpgrade;
    navigation.navigate('Pro', { reason });
  };
}
