import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Heading } from './Text';
import { spacing } from './theme/theme';

interface SectionHeaderProps {
  title: string;
  icon?: LucideIcon;
}

export function SectionHeader({ title, icon }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {icon && <Icon icon={icon} size={18} />}
      <Heading variant="label" weight="600" isSecondary>
        {title}
      </Heading>
    </View>
  );
}

export function Section({
  children,
  ...header
}: PropsWithChildren<SectionHeaderProps>): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader {...header} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  section: { gap: spacing.sm },
});
