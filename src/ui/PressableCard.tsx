import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from './Card';
import { radius, spacing } from './theme/theme';
import { Touchable, type TouchableProps } from './Touchable';

interface PressableCardProps extends Omit<TouchableProps, 'role' | 'style'> {
  /** Read by screen readers instead of `children`. */
  label: string;
  backgroundColor?: string;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A card whose whole area is one button. */
export function PressableCard({
  label,
  backgroundColor,
  contentStyle,
  ...props
}: PressableCardProps): ReactElement {
  return (
    <Card backgroundColor={backgroundColor} contentStyle={styles.card}>
      <Touchable
        role="button"
        aria-label={label}
        style={[styles.content, contentStyle]}
        {...props}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { padding: spacing.lg, borderRadius: radius.card },
});
