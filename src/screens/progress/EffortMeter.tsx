import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_EFFORT } from '../../domain/schemas';
import { Text } from '../../ui/Text';
import { radius, spacing, useColors } from '../../ui/theme/theme';

interface EffortMeterProps {
  /** A fraction fills part of a segment. */
  effort: number;
  /** States `effort` in words: screen readers skip the segments. */
  caption: string;
}

export function EffortMeter({ effort, caption }: EffortMeterProps): ReactElement {
  const colors = useColors();
  const fillRatios = Array.from({ length: MAX_EFFORT }, (_, index) =>
    Math.min(1, Math.max(0, effort - index)),
  );
  return (
    <View style={styles.meter}>
      <View aria-hidden style={styles.segments}>
        {fillRatios.map((fillRatio, index) => (
          <View key={index} style={[styles.segment, { backgroundColor: colors.divider }]}>
            <View style={{ width: `${100 * fillRatio}%`, backgroundColor: colors.primary }} />
          </View>
        ))}
      </View>
      <Text variant="caption" isSecondary>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm, paddingTop: spacing.xs },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    flexDirection: 'row',
    height: 8,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
