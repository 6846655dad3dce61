import { useColors } from './theme';

interface SelectionColors {
  color: string;
  backgroundColor: string;
  borderColor: string;
}

/** Returns the colors of a selectable control. */
export function useSelectionColors(isSelected: boolean): SelectionColors {
  const { primary, primaryContainer, surfaceVariant, text } = useColors();
  return isSelected
    ? { color: primary, backgroundColor: primaryContainer, borderColor: primary }
    : { color: text, backgroundColor: surfaceVariant, borderColor: surfaceVariant };
}
