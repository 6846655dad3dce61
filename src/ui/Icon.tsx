import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Kind } from '../domain/enums';
import { useI18n } from '../i18n/I18nContext';
import { radius, useColors } from './theme/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: string;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
}

/** Decorative: the control around it carries the accessibility label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 22,
  color,
  isDirectional,
}: IconProps): ReactElement {
  const colors = useColors();
  const { direction } = useI18n();
  return (
    <View aria-hidden style={isDirectional && direction === 'rtl' && styles.mirrored}>
      <Glyph size={size} color={color ?? colors.textSecondary} strokeWidth={1.8} />
    </View>
  );
});

interface IconBadgeProps extends IconProps {
  backgroundColor?: string;
}

/** An icon in a circle of diameter `size`. */
export function IconBadge({
  size = 36,
  color,
  backgroundColor,
  ...props
}: IconBadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: backgroundColor ?? colors.primaryContainer },
      ]}
    >
      <Icon {...props} size={Math.round(size * 0.54)} color={color ?? colors.primary} />
    </View>
  );
}

interface TintedBadgeProps extends Pick<IconProps, 'icon' | 'size'> {
  tint: Kind;
}

/** An `IconBadge` in the colors of the kind `tint`. */
export function TintedBadge({ tint, ...props }: TintedBadgeProps): ReactElement {
  const { accent, container } = useColors()[tint];
  return <IconBadge {...props} color={accent} backgroundColor={container} />;
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  badge: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
