import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { spacing, useIsLargeText } from './theme/theme';

interface IconCardProps {
  icon: LucideIcon;
  iconColor?: string;
  backgroundColor: string;
  children: ReactNode;
}

/** A card with `icon` beside `children` or, with large text, above them. */
export function IconCard({
  icon,
  iconColor,
  backgroundColor,
  children,
}: IconCardProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <Card backgroundColor={backgroundColor} contentStyle={!isLargeText && styles.row}>
      <Icon icon={icon} color={iconColor} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.md } });
