import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { OBSERVATIONS_BY_SITUATION } from '../../catalog/help';
import type { Situation } from '../../domain/enums';
import type { Observation } from '../../domain/help/observations';
import { useI18n } from '../../i18n/I18nContext';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/HeroCard';
import { screenStyles } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ChoiceRow } from './ChoiceRow';
import { TINT_BY_SITUATION } from './situations';
import { useExitFlow } from './useExitFlow';

interface NoticeStepProps {
  situation: Situation;
  noticed: readonly Observation[];
  onToggle(observation: Observation): void;
}

export function NoticeStep({ situation, noticed, onToggle }: NoticeStepProps): ReactElement {
  const { t } = useI18n();
  const exitFlow = useExitFlow();
  const title = t('help.notice.title');
  useAnnouncement(title);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[screenStyles.content, styles.content]}
    >
      <HeroCard kind={TINT_BY_SITUATION[situation]}>
        <View>
          <Heading>{title}</Heading>
          <Text variant="label" isSecondary>
            {t('help.notice.message')}
          </Text>
        </View>
        <View role="group" aria-label={title} style={styles.choices}>
          {OBSERVATIONS_BY_SITUATION[situation].map((observation) => (
            <ChoiceRow
              key={observation}
              role="checkbox"
              title={t(`helpCards.observations.${observation}`)}
              isSelected={noticed.includes(observation)}
              onPress={() => onToggle(observation)}
            />
          ))}
        </View>
      </HeroCard>
      <Button label={t('help.notice.finish')} variant="text" onPress={exitFlow} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingBottom: 0 },
  choices: { gap: 6 },
});
