import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Observation } from '../../domain/help/observations';
import { useI18n } from '../../i18n/I18nContext';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing, useColors } from '../../ui/theme/theme';

interface NoticedCardProps {
  caption: string;
  noticed: readonly Observation[];
}

/** Lists saved observations inside a `HeroCard`. Renders nothing if `noticed` is empty. */
export function NoticedCard({ caption, noticed }: NoticedCardProps): ReactElement | null {
  const { t } = useI18n();
  const colors = useColors();
  if (noticed.length === 0) return null;

  return (
    <Card backgroundColor={colors.surface} contentStyle={styles.content}>
      <Text variant="caption" isSecondary>
        {caption}
      </Text>
      {noticed.map((observation, index) => (
        <View key={index} style={styles.row}>
          <Icon icon={Check} size={16} color={colors.primary} />
          <Text variant="label" weight="500">
            {t(`helpCards.observations.${observation}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
