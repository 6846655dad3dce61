import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { radius } from './theme/theme';

export const DIVIDER_HEIGHT = 1;

/**
 * A card of `ListRow`s and `SwitchRow`s. Each row draws a divider above itself and the group clips
 * the first, so a child may render nothing without leaving a stray line.
 */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card contentStyle={styles.card}>
      <View style={styles.clip}>
        <View style={styles.rows}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  clip: { borderRadius: radius.card, overflow: 'hidden' },
  rows: { marginTop: -DIVIDER_HEIGHT },
});
