import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { Icon } from './Icon';
import { MAX_FONT_SCALE } from './theme/fontScale';
import { radius } from './theme/theme';
import { useSelectionColors } from './theme/useSelectionColors';
import { useTextStyle } from './theme/useTextStyle';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

/** A one-line toggle in a multiple-choice group. */
export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  const { color, ...containerColors } = useSelectionColors(isSelected);
  const textStyle = useTextStyle('label');
  const renderCheck = (): ReactElement => <Icon icon={Check} size={18} color={color} />;
  return (
    <PaperChip
      accessibilityLabel={label}
      selected={isSelected}
      icon={isSelected ? renderCheck : undefined}
      onPress={() => onPress()}
      maxFontSizeMultiplier={MAX_FONT_SCALE.chip}
      style={[styles.chip, containerColors]}
      textStyle={[textStyle, styles.label, { color }]}
    >
      {label}
    </PaperChip>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: radius.hero, borderWidth: 1.5, maxWidth: '100%' },
  label: { marginVertical: 14, letterSpacing: 0 },
});
