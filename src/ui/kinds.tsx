import type { LucideIcon } from 'lucide-react-native';
import Bird from 'lucide-react-native/icons/bird';
import Coffee from 'lucide-react-native/icons/coffee';
import Ear from 'lucide-react-native/icons/ear';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Kind } from '../domain/enums';
import { useI18n } from '../i18n/I18nContext';
import { Icon, TintedBadge } from './Icon';
import { Text } from './Text';
import { spacing, useColors } from './theme/theme';

export const ICON_BY_KIND: Record<Kind, LucideIcon> = {
  listen: Ear,
  appreciate: Sun,
  reconnect: Bird,
  care: Coffee,
  repair: Sprout,
};

export function KindBadge({ kind, size }: { kind: Kind; size?: number }): ReactElement {
  return <TintedBadge icon={ICON_BY_KIND[kind]} tint={kind} size={size} />;
}

export function KindLabel({ kind }: { kind: Kind }): ReactElement {
  const { t } = useI18n();
  const { accent } = useColors()[kind];
  return (
    <View style={styles.label}>
      <Icon icon={ICON_BY_KIND[kind]} size={18} color={accent} />
      <Text variant="label" weight="600" color={accent}>
        {t(`common.kinds.${kind}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
});
