import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPrompt } from '../../catalog/prompts';
import type { Mission } from '../../domain/schemas';
import { useI18n } from '../../i18n/I18nContext';
import { useAppState } from '../../store/hooks';
import { selectQuotedCareItem } from '../../store/selectors';
import { HeroCard } from '../../ui/HeroCard';
import { KindLabel } from '../../ui/kinds';
import { QuoteCard } from '../../ui/QuoteCard';
import { Heading, Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/theme';

const LONG_PROMPT_LENGTH = 95;

export function MissionCard({ mission }: { mission: Mission }): ReactElement {
  const { t } = useI18n();
  const { kind, promptId, selectionReason } = mission;
  const careItem = useAppState((state) => selectQuotedCareItem(state, mission));
  const text = t(`prompts.${promptId}.text`);
  const isLong = careItem !== undefined || text.length > LONG_PROMPT_LENGTH;
  const reason = t(`prompts.${promptId}.reason`);
  return (
    <HeroCard kind={kind} minArtworkHeight={careItem ? 96 : 128}>
      <View style={styles.metadata}>
        <KindLabel kind={kind} />
        <Text variant="caption" isSecondary>
          {t('today.duration', { minutes: getPrompt(promptId).durationMinutes })}
        </Text>
      </View>
      <Heading variant={isLong ? 'longPrompt' : 'prompt'} style={styles.prompt}>
        {text}
      </Heading>
      {careItem && <QuoteCard caption={t('today.theySaid')} text={careItem.partnerWords} />}
      <View>
        <Text variant="label" weight="600">
          {t('today.whyThis')}
        </Text>
        <Text variant="label" isSecondary>
          {selectionReason
            ? t('today.reasonAndCause', { reason, cause: t(`today.reasons.${selectionReason}`) })
            : reason}
        </Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  prompt: { flexGrow: 1 },
});
