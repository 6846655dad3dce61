import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { Kind } from '../domain/enums';
import { Illustration } from './illustrations/Illustration';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, radius, spacing, useColors } from './theme/theme';

const MIN_ARTWORK_HEIGHT = 72;
const SHORT_WINDOW_HEIGHT = 700;

interface HeroCardProps {
  kind: Kind;
  /** Replaces the kind's landscape. It must fill its parent with absolute positioning. */
  artwork?: ReactNode;
  /** Raise it on a long screen, which has no spare height. A short window ignores it. */
  minArtworkHeight?: number;
  children: ReactNode;
}

/** A screen's main card. It fills the spare height, which goes to the artwork first. */
export function HeroCard({
  kind,
  artwork,
  minArtworkHeight = MIN_ARTWORK_HEIGHT,
  children,
}: HeroCardProps): ReactElement {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const minHeight = height < SHORT_WINDOW_HEIGHT ? MIN_ARTWORK_HEIGHT : minArtworkHeight;
  // A landscape that is taller than it is wide loses its sides.
  const maxHeight = artwork ? undefined : Math.min(width, MAX_CONTENT_WIDTH) - 4 * spacing.xl;
  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={[styles.card, { backgroundColor: colors[kind].container }]}
    >
      <View style={[styles.artwork, { minHeight, maxHeight }]}>
        {artwork ?? <Illustration kind={kind} style={StyleSheet.absoluteFill} />}
      </View>
      <View style={styles.content}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radius.hero, overflow: 'hidden' },
  artwork: { flexGrow: 20 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.xl },
});
