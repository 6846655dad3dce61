import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';
import { radius, spacing, useColors } from './theme/theme';

interface CardProps {
  /** Defaults to the surface color, which alone has a shadow. */
  backgroundColor?: string;
  /** Applies to the content box: padding, gap and direction. */
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ backgroundColor, contentStyle, children }: CardProps): ReactElement {
  const colors = useColors();
  const boxShadow = backgroundColor ? undefined : `0 2px 8px ${colors.shadow}`;
  return (
    <PaperCard
      mode="contained"
      style={[styles.card, { backgroundColor: backgroundColor ?? colors.surface }]}
    >
      <View style={[styles.card, styles.content, { boxShadow }, contentStyle]}>{children}</View>
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
  content: { padding: spacing.lg, gap: spacing.sm },
});
