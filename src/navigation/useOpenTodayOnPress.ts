import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from '../store/hooks';
import type { RootParamList } from './routes';

/** Returns to Today when the user taps a widget or a notification. A cold start begins there. */
export function useOpenTodayOnPress(navigationRef: NavigationContainerRef<RootParamList>): void {
  const store = useStore();

  useEffect(() => {
    function openToday(): void {
      if (navigationRef.isReady() && store.getState().settings.disclaimerAccepted) {
        navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
      }
    }

    const unsubscribeFromWidget = store.services.widget.onPress(openToday);
    const unsubscribeFromNotifications = store.services.notifications.onPress(openToday);
    return () => {
      unsubscribeFromWidget();
      unsubscribeFromNotifications();
    };
  }, [navigationRef, store]);
}
