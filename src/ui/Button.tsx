import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, spacing, useColors, type Colors } from './theme/theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive' | 'destructiveText';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Small text after the label, such as a remaining count. */
  detail?: string;
  /** For a row of minor links. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(colors: Colors): Record<ButtonVariant, { fill?: string; text: string }> {
  return {
    primary: { fill: colors.primary, text: colors.onPrimary },
    secondary: { fill: colors.surfaceVariant, text: colors.text },
    destructive: { fill: colors.error, text: colors.background },
    text: { text: colors.primary },
    destructiveText: { text: colors.error },
  };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  detail,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, text } = getVariantColors(colors)[variant];
  const textColor = isDisabled ? colors.textSecondary : text;
  const backgroundColor = isDisabled ? colors.divider : fill;
  return (
    <Touchable
      role="button"
      aria-label={label}
      accessibilityHint={detail}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill !== undefined && [styles.filled, { backgroundColor }],
        isCompact && styles.compact,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={textColor} />}
      {!isBusy && icon && <Icon icon={icon} size={20} color={textColor} />}
      <View style={styles.labels}>
        <Text
          variant={isCompact ? 'label' : 'body'}
          weight={variant === 'secondary' ? '500' : '600'}
          align="center"
          color={textColor}
        >
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" isSecondary>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.hero,
  },
  compact: { paddingHorizontal: spacing.sm },
  filled: { minHeight: 52 },
  labels: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
