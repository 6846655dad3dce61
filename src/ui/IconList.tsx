import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Kind } from '../domain/enums';
import { TintedBadge } from './Icon';
import { Text } from './Text';
import { spacing, useIsLargeText } from './theme/theme';

interface IconListItem {
  icon: LucideIcon;
  /** The kind whose colors the icon uses. */
  tint: Kind;
  text: string;
}

/** A list of statements, each with a colored icon. */
export function IconList({ items }: { items: readonly IconListItem[] }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.list}>
      {items.map(({ icon, tint, text }) => (
        <View key={text} style={!isLargeText && styles.row}>
          <TintedBadge icon={icon} tint={tint} />
          <Text>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
