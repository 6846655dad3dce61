import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../store/hooks';
import { LockScreen } from './LockScreen';

/** Covers `children` while the app is locked. They stay mounted, so a form keeps its text. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const isLocked = useAppState((state) => state.isLocked);
  return (
    <View style={styles.fill}>
      {/* A collapsable view would be created on locking, which reparents its native children. */}
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.fill, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: 'none'` would destroy the native views and lose their scroll positions.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
