import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useI18n } from '../i18n/I18nContext';
import { Screen } from './Screen';
import { Heading } from './Text';
import {
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  radius,
  spacing,
  useColors,
} from './theme/theme';

interface SheetProps {
  title: string;
  footer: ReactNode;
  onRequestClose(): void;
  children: ReactNode;
}

const DISMISS_DISTANCE = 80;

/**
 * A bottom sheet for a route with `transparentModal` presentation. The native `formSheet` cannot
 * cancel a swipe on Android, so it would discard typed text without asking.
 */
export function Sheet({ title, footer, onRequestClose, children }: SheetProps): ReactElement {
  const { t } = useI18n();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY }) => {
      'worklet';
      dragOffset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onRequestClose);
    },
  });

  return (
    <View
      style={[styles.scrim, { backgroundColor: colors.scrim }]}
      onAccessibilityEscape={onRequestClose}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onRequestClose}
        style={{ minHeight: insets.top + MIN_TOUCH_SIZE, flexGrow: isKeyboardVisible ? 0 : 1 }}
      />
      <Animated.View
        entering={SlideInDown.duration(MOTION_DURATION_MS)}
        style={[styles.frame, isKeyboardVisible && styles.expanded]}
      >
        <Animated.View style={[styles.sheet, dragStyle]}>
          <Screen
            layout="sheet"
            footer={footer}
            header={
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} style={styles.header}>
                  <View style={[styles.handle, { backgroundColor: colors.divider }]} />
                  <Heading>{title}</Heading>
                </View>
              </GestureDetector>
            }
          >
            {children}
          </Screen>
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  frame: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  expanded: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
  header: { gap: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  handle: { width: 40, height: 5, borderRadius: radius.pill, alignSelf: 'center' },
});
