import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './DoubleTapGuard';
import { MAX_CONTENT_WIDTH, spacing, useColors } from './theme/theme';

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /**
   * A `tab` leaves the bottom inset to the tab bar. A `sheet` has no top inset and is as tall as
   * its content. A `fullBleed` screen draws under the status bar.
   */
  layout?: 'stack' | 'tab' | 'sheet' | 'fullBleed';
  /** False when `children` is a list that scrolls itself. Give that list `screenStyles.content`. */
  isScrollable?: boolean;
  /** When it changes, the content scrolls to the top and the footer briefly ignores touches. */
  contentKey?: string;
  children: ReactNode;
}

/** Handles safe areas, the keyboard, scrolling and the centered column of every screen. */
export function Screen({
  header,
  footer,
  layout = 'stack',
  isScrollable = true,
  contentKey,
  children,
}: ScreenProps): ReactElement {
  const { background: backgroundColor } = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingTop = layout === 'stack' || layout === 'tab' ? insets.top : 0;
  const paddingBottom = layout === 'tab' ? 0 : insets.bottom;
  const paddingHorizontal = Math.max(insets.left, insets.right);

  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  useEffect(() => {
    if (contentKey !== undefined) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);

  return (
    <View
      style={[
        layout === 'sheet' ? styles.fitContent : styles.fill,
        { backgroundColor, paddingTop, paddingBottom, paddingHorizontal },
      ]}
    >
      {header && <View style={screenStyles.column}>{header}</View>}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={screenStyles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: paddingBottom }} style={{ backgroundColor }}>
          <DoubleTapGuard
            contentKey={contentKey}
            style={[screenStyles.column, styles.footer]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </DoubleTapGuard>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const column = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: spacing.xl,
} as const;

export const screenStyles = StyleSheet.create({
  column,
  content: {
    ...column,
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fitContent: { flexGrow: 1, flexShrink: 1 },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
