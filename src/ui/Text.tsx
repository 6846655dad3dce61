import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE } from './theme/fontScale';
import { useColors } from './theme/theme';
import { useTextStyle, type TextVariant } from './theme/useTextStyle';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** For the system-font variants only: the serif is bundled in one weight. */
  weight?: '500' | '600';
  align?: 'start' | 'center' | 'end';
  color?: string;
  isSecondary?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  align = 'start',
  color,
  isSecondary = false,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const textStyle = useTextStyle(variant);
  const textColor = color ?? (isSecondary ? colors.textSecondary : colors.text);
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      style={[
        textStyle,
        { color: textColor, textAlign: align, flexShrink: 1, maxWidth: '100%' },
        weight && { fontWeight: weight },
        style,
      ]}
      {...props}
    />
  );
}

/** Text that screen readers list as a heading. */
export function Heading(props: TextProps): ReactElement {
  return (
    <Text
      role="heading"
      variant="prompt"
      maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
      {...props}
    />
  );
}
