import { useLayoutEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createI18n, type I18n } from './i18n/createI18n';
import { I18nContext } from './i18n/I18nContext';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorScreen } from './screens/error/ErrorScreen';
import type { Services } from './services/Services';
import { createStore, type Store } from './store/createStore';
import { StoreContext, useAppState } from './store/hooks';
import { startSubscribers } from './store/subscribers/startSubscribers';
import { IsLockedContext } from './ui/IsLockedContext';
import { ThemeProvider } from './ui/theme/ThemeProvider';
import { ToastProvider } from './ui/Toast';

interface AppProps {
  services: Services;
}

/** Keeps the database open and the subscribers running while it is mounted. */
function StoreProvider({ services, children }: PropsWithChildren<AppProps>): ReactElement | null {
  const [store, setStore] = useState<Store | null>(null);

  useLayoutEffect(() => {
    const openedStore = createStore(services);
    const stopSubscribers = startSubscribers(openedStore);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The store is an external resource.
    setStore(openedStore);
    return () => {
      stopSubscribers();
      openedStore.database.close();
    };
  }, [services]);

  return store && <StoreContext value={store}>{children}</StoreContext>;
}

function UiProviders({ i18n, children }: PropsWithChildren<{ i18n: I18n }>): ReactElement {
  return (
    <I18nContext value={i18n}>
      <ThemeProvider>
        <ToastProvider>{children}</ToastProvider>
      </ThemeProvider>
    </I18nContext>
  );
}

function AppContent(): ReactElement {
  const i18n = useAppState((state) => state.i18n);
  const isLocked = useAppState((state) => state.isLocked);
  return (
    <IsLockedContext value={isLocked}>
      <UiProviders i18n={i18n}>
        <RootNavigator />
      </UiProviders>
    </IsLockedContext>
  );
}

export function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
              <UiProviders i18n={createI18n(services.localization.getPreferences())}>
                <ErrorScreen onRetry={resetErrorBoundary} />
              </UiProviders>
            )}
          >
            <StoreProvider services={services}>
              <AppContent />
            </StoreProvider>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
