import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, spacing, useIsLargeText } from './theme/theme';
import { useSelectionColors } from './theme/useSelectionColors';
import { Touchable } from './Touchable';

interface RadioOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
}

interface RadioTileProps {
  option: RadioOption<unknown>;
  isSelected: boolean;
  minWidth: `${number}%`;
  onPress(): void;
}

function RadioTile({ option, isSelected, minWidth, onPress }: RadioTileProps): ReactElement {
  const { color, ...containerColors } = useSelectionColors(isSelected);
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="radio"
      aria-label={option.accessibilityLabel ?? option.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        containerColors,
        { minWidth, flexBasis: isLargeText ? 'auto' : minWidth },
      ]}
    >
      {option.icon && <Icon icon={option.icon} size={26} color={color} />}
      <Text variant="label" weight={isSelected ? '600' : '500'} align="center" color={color}>
        {option.label}
      </Text>
    </Touchable>
  );
}

interface RadioTilesProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
  /** Defaults to one row. With large text, tiles wrap as their labels require. */
  columnCount?: number;
}

const GAP_PERCENTAGE = 3;

export function RadioTiles<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  columnCount = options.length,
}: RadioTilesProps<Value>): ReactElement {
  const minWidthPercentage = (100 - GAP_PERCENTAGE * (columnCount - 1)) / columnCount;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <RadioTile
          key={option.value}
          option={option}
          isSelected={option.value === value}
          minWidth={`${minWidthPercentage}%`}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1.5,
  },
});
