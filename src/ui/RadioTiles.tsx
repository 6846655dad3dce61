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
  isSizedByLabel: boolean;
  onPress(): void;
}

function RadioTile({
  option,
  isSelected,
  minWidth,
  isSizedByLabel,
  onPress,
}: RadioTileProps): ReactElement {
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
        { minWidth, flexBasis: isSizedByLabel || isLargeText ? 'auto' : minWidth },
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
  /** Gives a longer label a wider tile, where equal widths would break a word. */
  isSizedByLabel?: boolean;
}

const GAP_PERCENTAGE = 3;
const LABEL_SIZED_MIN_WIDTH = '20%';

export function RadioTiles<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  columnCount = options.length,
  isSizedByLabel = false,
}: RadioTilesProps<Value>): ReactElement {
  const minWidthPercentage = (100 - GAP_PERCENTAGE * (columnCount - 1)) / columnCount;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <RadioTile
          key={option.value}
          option={option}
          isSelected={option.value === value}
          minWidth={isSizedByLabel ? LABEL_SIZED_MIN_WIDTH : `${minWidthPercentage}%`}
          isSizedByLabel={isSizedByLabel}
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
