import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { IconCard } from './IconCard';
import { Text } from './Text';
import { spacing, useColors } from './theme/theme';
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
  const { accent, container } = type === 'warning' ? colors.boundary : colors.listen;
  useAnnouncement(title ?? message);
  return (
    <IconCard icon={icon} iconColor={accent} backgroundColor={container}>
      <View style={styles.texts}>
        {title !== undefined && <Text weight="600">{title}</Text>}
        <Text role="alert" variant="label">
          {message}
        </Text>
        {action && <Button {...action} variant="text" style={styles.action} />}
      </View>
    </IconCard>
  );
}

const styles = StyleSheet.create({
  texts: { flexShrink: 1 },
  action: { alignSelf: 'flex-start', marginHorizontal: -spacing.lg, marginBottom: -spacing.md },
});
