import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LockGate } from '../screens/lock/LockGate';
import { DialogVisibilityContext } from '../ui/Dialog';
import { ToastOutlet } from '../ui/Toast';

/**
 * Gives each route its own lock screen, dialog host and toast, because iOS draws a native modal
 * above every view outside it.
 */
export function RouteLayout({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <LockGate>
      <Portal.Host>
        <View aria-hidden={isDialogOpen} style={styles.content}>
          <DialogVisibilityContext value={setIsDialogOpen}>{children}</DialogVisibilityContext>
        </View>
      </Portal.Host>
      {isFocused && <ToastOutlet />}
    </LockGate>
  );
}

/** An iOS page sheet starts below the status bar, so it measures its own safe area. */
export function ModalRouteLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <SafeAreaProvider>
      <RouteLayout>{children}</RouteLayout>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
