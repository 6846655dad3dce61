import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { spacing, useColors, useIsLargeText } from './theme/theme';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  icon: LucideIcon;
  type: 'info' | 'warning';
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** A lasting condition, such as denied permission or an unreachable store, with its remedy. */
export function Banner({ icon, type, title, message, action }: BannerProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { accent, container } = type === 'warning' ? colors.boundary : colors.listen;
  useAnnouncement(title ?? message);
  return (
    <Card backgroundColor={container} contentStyle={!isLargeText && styles.row}>
      <Icon icon={icon} color={accent} />
      <View style={styles.texts}>
        {title !== undefined && <Text weight="600">{title}</Text>}
        <Text role="alert" variant="label">
          {message}
        </Text>
        {action && <Button {...action} variant="text" style={styles.action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flexShrink: 1 },
  action: { alignSelf: 'flex-start', marginHorizontal: -spacing.lg, marginBottom: -spacing.md },
});
