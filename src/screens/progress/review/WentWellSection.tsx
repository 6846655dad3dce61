import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasGoneWell, type CompletedAct } from '../../../domain/progress/acts';
import { useI18n } from '../../../i18n/I18nContext';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { ICON_BY_KIND } from '../../../ui/kinds';
import { ICON_BY_OUTCOME } from '../../../ui/outcomes';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { radius, spacing, useColors } from '../../../ui/theme/theme';

export function WentWellSection({ acts }: { acts: readonly CompletedAct[] }): ReactElement {
  const { t } = useI18n();
  const colors = useColors();
  const missions = acts.filter(hasGoneWell).map(({ mission }) => mission);
  return (
    <Section title={t('progress.review.wentWell')} icon={ICON_BY_OUTCOME.well}>
      <Card>
        <Text variant="quote">
          {missions.length > 0
            ? t('progress.review.wentWellCount', { count: missions.length })
            : t('progress.review.onlyMixed')}
        </Text>
        {missions.map(({ id, kind, promptId }) => (
          <View key={id} style={[styles.act, { backgroundColor: colors[kind].container }]}>
            <Icon icon={ICON_BY_KIND[kind]} size={18} color={colors[kind].accent} />
            <Text variant="label" weight="500" color={colors[kind].accent}>
              {t(`prompts.${promptId}.widgetText`)}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  act: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
});
