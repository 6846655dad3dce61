import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE, useColors } from './theme/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  role: Role;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a required role, the minimum touch size and pressed feedback. */
export function Touchable({ style, children, ...props }: TouchableProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable style={[styles.touchable, style]} {...props}>
      {({ pressed }) => (
        <>
          {children}
          {pressed && (
            <View
              style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: colors.pressed }]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchable: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, overflow: 'hidden' },
  overlay: { pointerEvents: 'none' },
});
