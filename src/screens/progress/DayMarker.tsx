import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Kind } from '../../domain/enums';
import { KindBadge } from '../../ui/kinds';
import { radius, useColors } from '../../ui/theme/theme';

interface DayMarkerProps {
  /** The kind of the day's completed act. Without one, the marker is a dot. */
  kind: Kind | undefined;
  size: number;
}

export function DayMarker({ kind, size }: DayMarkerProps): ReactElement {
  const colors = useColors();
  if (kind) return <KindBadge kind={kind} size={size} />;
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <View style={[styles.dot, { backgroundColor: colors.divider }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
});
