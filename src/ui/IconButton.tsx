import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { radius, useColors } from './theme/theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: 'filled' | 'plain';
  isDirectional?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  isDirectional,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'filled' && { backgroundColor: colors.surfaceVariant },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={colors.text} isDirectional={isDirectional} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.3 },
});
