import type { ReactElement } from 'react';
import { Text } from '../../ui/Text';
import { MAX_FONT_SCALE } from '../../ui/theme/fontScale';

interface ChartLabelProps {
  text: string;
  /** Marks the current day or month. */
  isCurrent: boolean;
}

export function ChartLabel({ text, isCurrent }: ChartLabelProps): ReactElement {
  return (
    <Text
      variant="caption"
      weight={isCurrent ? '600' : undefined}
      isSecondary={!isCurrent}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE.chartLabel}
    >
      {text}
    </Text>
  );
}
