import Feather from 'lucide-react-native/icons/feather';
import type { ReactElement } from 'react';
import { getMeanEffort, type CompletedAct } from '../../../domain/progress/acts';
import { getEffortBand } from '../../../domain/progress/weeklyReview';
import { MAX_EFFORT } from '../../../domain/schemas';
import { useI18n } from '../../../i18n/I18nContext';
import { Card } from '../../../ui/Card';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { EffortMeter } from '../EffortMeter';

export function EffortSection({ acts }: { acts: readonly CompletedAct[] }): ReactElement {
  const { t } = useI18n();
  const effort = getMeanEffort(acts);
  return (
    <Section title={t('progress.review.effort')} icon={Feather}>
      <Card>
        <Text variant="quote">{t(`progress.review.effortBands.${getEffortBand(effort)}`)}</Text>
        <EffortMeter
          effort={effort}
          caption={t('progress.meanEffort', { effort, maxEffort: MAX_EFFORT, count: acts.length })}
        />
      </Card>
    </Section>
  );
}
