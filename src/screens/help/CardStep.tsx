import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import type { HelpFlow } from '../../store/helpFlow';
import { HeroCard } from '../../ui/HeroCard';
import { QuoteCard } from '../../ui/QuoteCard';
import { screenStyles } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { spacing, useColors } from '../../ui/theme/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { BreathingArtwork } from './BreathingArtwork';
import { FlowLink } from './FlowLink';
import { NoticedCard } from './NoticedCard';
import { TINT_BY_SITUATION } from './situations';
import { usePartnerWords } from './usePartnerWords';

function PartnerWordsLink({ color }: { color: string }): ReactElement | null {
  const { t } = useI18n();
  const colors = useColors();
  const navigation = useRootNavigation();
  const { boundaries, asks } = usePartnerWords();
  if (boundaries.length === 0 && asks.length === 0) return null;

  return (
    <FlowLink
      icon={Quote}
      label={t('help.partnerWords.title')}
      color={color}
      backgroundColor={colors.surface}
      onPress={() => navigation.navigate('PartnerWords')}
    />
  );
}

export function CardStep({ flow, cardIndex }: { flow: HelpFlow; cardIndex: number }): ReactElement {
  const { t } = useI18n();
  const tint = TINT_BY_SITUATION[flow.situation];
  const { accent } = useColors()[tint];
  const { id, stage, hasScript } = flow.cards[cardIndex]!;
  const isSettleCard = stage === 'settle';

  const stepLabel = t('help.flow.step', { step: cardIndex + 1, stepCount: flow.cards.length });
  const title = t(`helpCards.cards.${id}.title`);
  const body = t(`helpCards.cards.${id}.body`);
  const quote = hasScript
    ? { caption: t('help.flow.youCouldSay'), text: t(`helpCards.cards.${id}.say`) }
    : undefined;
  useAnnouncement([stepLabel, title, body, quote?.caption, quote?.text].filter(Boolean).join('\n'));

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={screenStyles.content}>
      <HeroCard kind={tint} artwork={isSettleCard ? <BreathingArtwork tint={tint} /> : undefined}>
        <View style={styles.metadata}>
          <Text variant="label" weight="600" color={accent}>
            {stepLabel}
          </Text>
          <PartnerWordsLink color={accent} />
        </View>
        <View style={styles.instruction}>
          <Heading>{title}</Heading>
          <Text isSecondary>{body}</Text>
        </View>
        {quote && <QuoteCard {...quote} />}
        {isSettleCard && (
          <NoticedCard caption={t('help.flow.lastTime')} noticed={flow.lastNoticed} />
        )}
      </HeroCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  instruction: { flexGrow: 1, gap: spacing.sm },
});
