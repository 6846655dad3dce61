import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, spacing } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';

interface FlowLinkProps {
  icon: LucideIcon;
  label: string;
  color: string;
  backgroundColor?: string;
  onPress(): void;
}

/** A compact link. Its touch target extends into the gaps above and below it. */
export function FlowLink({
  icon,
  label,
  color,
  backgroundColor,
  onPress,
}: FlowLinkProps): ReactElement {
  return (
    <Touchable role="button" aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, { backgroundColor }]}>
        <Icon icon={icon} size={16} color={color} />
        <Text variant="label" weight="500" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.hero,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.hero,
  },
});
