import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal as PaperModal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '../i18n/I18nContext';
import { Button } from './Button';
import { IsLockedContext } from './IsLockedContext';
import { Heading, Text } from './Text';
import { radius, spacing, useColors } from './theme/theme';
import { useAnnouncement } from './useAnnouncement';

/** Tells the enclosing route that a dialog is open, so it can hide itself from screen readers. */
export const DialogVisibilityContext = createContext<((isOpen: boolean) => void) | null>(null);

const MAX_WIDTH = 360;

interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm(): void;
  isDestructive?: boolean;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  /** Without it, the dialog is a notice with one button. */
  onCancel?(): void;
  children?: ReactNode;
}

/**
 * A dialog that is open for as long as it is mounted. It uses Paper's `Modal` directly, because
 * Paper's `Dialog` wrapper cannot translate the backdrop's accessibility label.
 */
export function Dialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  isDestructive = false,
  cancelLabel,
  onCancel,
  children,
}: DialogProps): ReactElement | null {
  const { t } = useI18n();
  const colors = useColors();
  const setIsDialogOpen = use(DialogVisibilityContext);
  const isLocked = use(IsLockedContext);
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // In points: on iOS, Paper spreads a style over two nested views, which breaks percentages.
  const width = Math.min(MAX_WIDTH, windowSize.width - 2 * spacing.lg);
  const maxHeight = windowSize.height - insets.top - insets.bottom - 2 * spacing.lg;
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
    setIsDialogOpen?.(true);
    return () => setIsDialogOpen?.(false);
  }, [setIsDialogOpen]);

  // Paper's modal would take Android's back press before the lock screen does.
  if (isLocked) return null;

  return (
    <Portal>
      <PaperModal
        visible
        onDismiss={onCancel ?? onConfirm}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.overlay}
        contentContainerStyle={[styles.dialog, { width, backgroundColor: colors.surface }]}
      >
        <View role="alertdialog" aria-label={title} style={{ maxHeight }}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <Heading>{title}</Heading>
            {message !== undefined && <Text isSecondary>{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={onConfirm}
            />
            {onCancel && (
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="secondary"
                onPress={onCancel}
              />
            )}
          </View>
        </View>
      </PaperModal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { padding: spacing.lg, alignItems: 'center' },
  dialog: { borderRadius: radius.hero },
  content: { padding: spacing.xl, paddingBottom: spacing.md, gap: spacing.md },
  actions: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.sm },
});
