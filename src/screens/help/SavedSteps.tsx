import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HELP_CARDS } from '../../catalog/help';
import { listSavedCards } from '../../domain/help/composeFlow';
import type { HelpMemory } from '../../domain/schemas';
import { useI18n } from '../../i18n/I18nContext';
import { useAppState } from '../../store/hooks';
import { selectConstraints } from '../../store/selectors';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { radius, spacing, useColors } from '../../ui/theme/theme';
import { TINT_BY_SITUATION } from './situations';

/** The cards of `memory` that may still be suggested. */
export function SavedSteps({ memory }: { memory: HelpMemory }): ReactElement {
  const { t, formatQuote } = useI18n();
  const { accent, container } = useColors()[TINT_BY_SITUATION[memory.situation]];
  const { blockedTopics } = useAppState(selectConstraints);
  const cards = listSavedCards({ cards: HELP_CARDS, memory, blockedTopics: [...blockedTopics] });

  return (
    <Section title={t('help.memory.steps')}>
      {cards.length < memory.stepIds.length && (
        <Text variant="label" isSecondary>
          {t('help.memory.hiddenSteps')}
        </Text>
      )}
      {cards.map(({ id, hasScript }, index) => (
        <Card key={id} contentStyle={styles.step}>
          <Text variant="caption" weight="600" color={accent}>
            {t('help.flow.step', { step: index + 1, stepCount: cards.length })}
          </Text>
          <Text variant="quote">{t(`helpCards.cards.${id}.title`)}</Text>
          <Text variant="label" isSecondary>
            {t(`helpCards.cards.${id}.body`)}
          </Text>
          {hasScript && (
            <View style={[styles.script, { backgroundColor: container }]}>
              <Text variant="label">{formatQuote(t(`helpCards.cards.${id}.say`))}</Text>
            </View>
          )}
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.xs },
  script: { marginTop: spacing.sm, padding: spacing.md, borderRadius: radius.field },
});
