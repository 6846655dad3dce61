import CircleAlert from 'lucide-react-native/icons/circle-exclamation-point';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import { IsLockedContext } from './IsLockedContext';
import { screenStyles } from './Screen';
import { Text } from './Text';
import { radius, spacing, useColors } from './theme/theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface Toast {
  type: 'success' | 'error';
  message: string;
}

type SetToast = (toast: Toast | null) => void;

const DURATION_MS_BY_TYPE = { success: 4000, error: 10_000 };

const HEADER_CLEARANCE = 84;

const ToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<SetToast | null>(null);

/** Returns a function that shows a brief result above whichever screen is in front. */
export function useShowToast(): SetToast {
  const setToast = use(SetToastContext);
  if (!setToast) throw new Error('useShowToast was called outside ToastProvider');
  return setToast;
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const isLocked = use(IsLockedContext);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast || isLocked) return undefined;
    const timer = setTimeout(() => setToast(null), DURATION_MS_BY_TYPE[toast.type]);
    return () => clearTimeout(timer);
  }, [isLocked, toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

/** Draws the current toast below the header, where neither the keyboard nor an action covers it. */
export function ToastOutlet(): ReactElement | null {
  const toast = use(ToastContext);
  const showToast = useShowToast();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  if (!toast) return null;

  const isError = toast.type === 'error';
  return (
    <Animated.View
      entering={FadeIn}
      style={[styles.outlet, { top: insets.top + HEADER_CLEARANCE }]}
    >
      <View style={screenStyles.column}>
        <Touchable
          role="alert"
          onPress={() => showToast(null)}
          style={[styles.toast, { backgroundColor: isError ? colors.error : colors.text }]}
        >
          <Icon icon={isError ? CircleAlert : CircleCheck} color={colors.background} />
          <Text variant="label" weight="500" color={colors.background}>
            {toast.message}
          </Text>
        </Touchable>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  outlet: { position: 'absolute', left: 0, right: 0 },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
});
