import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { Icon } from './Icon';
import { MAX_FONT_SCALE } from './theme/fontScale';
import { radius, spacing } from './theme/theme';
import { useSelectionColors } from './theme/useSelectionColors';
import { useTextStyle } from './theme/useTextStyle';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

/** A one-line checkbox. Paper's chip only draws it, because it cannot report a checked state. */
export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  const { color, ...containerColors } = useSelectionColors(isSelected);
  const textStyle = useTextStyle('label');
  const renderCheck = (): ReactElement => <Icon icon={Check} size={18} color={color} />;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View aria-hidden style={styles.drawing}>
        <PaperChip
          accessibilityRole="none"
          selected={isSelected}
          icon={isSelected ? renderCheck : undefined}
          maxFontSizeMultiplier={MAX_FONT_SCALE.chip}
          style={[styles.chip, containerColors]}
          textStyle={[textStyle, styles.label, { color }]}
        >
          {label}
        </PaperChip>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.hero, maxWidth: '100%' },
  drawing: { pointerEvents: 'none' },
  chip: { borderRadius: radius.hero, borderWidth: 1.5, paddingHorizontal: spacing.sm },
  label: {
    marginVertical: 13,
    marginLeft: 6,
    marginRight: 6,
    letterSpacing: 0,
    fontFamily: 'System',
  },
});
