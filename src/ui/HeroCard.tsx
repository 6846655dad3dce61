import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { Kind } from '../domain/enums';
import { Illustration } from './illustrations/Illustration';
import { MOTION_DURATION_MS, radius, spacing, useColors } from './theme/theme';

interface HeroCardProps {
  kind: Kind;
  /** Replaces the kind's landscape. It must fill its parent with absolute positioning. */
  artwork?: ReactNode;
  /** Raise it on a long screen, which has no spare height. */
  minArtworkHeight?: number;
  children: ReactNode;
}

/** A screen's main card. It fills the spare height, which goes to the artwork first. */
export function HeroCard({
  kind,
  artwork,
  minArtworkHeight = 72,
  children,
}: HeroCardProps): ReactElement {
  const colors = useColors();
  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={[styles.card, { backgroundColor: colors[kind].container }]}
    >
      <View style={[styles.artwork, { minHeight: minArtworkHeight }]}>
        {artwork ?? <Illustration kind={kind} style={StyleSheet.absoluteFill} />}
      </View>
      <View style={styles.content}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radius.hero, overflow: 'hidden' },
  artwork: { flexGrow: 20, maxHeight: 300 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.xl },
});
