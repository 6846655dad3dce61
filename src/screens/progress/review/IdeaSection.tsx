import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { PROMPTS } from '../../../catalog/prompts';
import type { CalendarDate } from '../../../domain/calendar';
import type { CompletedAct } from '../../../domain/progress/acts';
import { selectWeeklyIdea } from '../../../domain/progress/selectWeeklyIdea';
import { useI18n } from '../../../i18n/I18nContext';
import { useAppState } from '../../../store/hooks';
import { selectConstraints } from '../../../store/selectors';
import { Card } from '../../../ui/Card';
import { KindLabel } from '../../../ui/kinds';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme/theme';

interface IdeaSectionProps {
  weekStart: CalendarDate;
  acts: readonly CompletedAct[];
}

export function IdeaSection({ weekStart, acts }: IdeaSectionProps): ReactElement {
  const { t } = useI18n();
  const colors = useColors();
  const constraints = useAppState(selectConstraints);
  const randomSeed = useAppState((state) => state.settings.randomSeed);
  const prompt = selectWeeklyIdea({ weekStart, acts, prompts: PROMPTS, constraints, randomSeed });
  return (
    <Section title={t('progress.review.idea')} icon={Lightbulb}>
      <Card backgroundColor={colors[prompt.kind].container}>
        <KindLabel kind={prompt.kind} />
        <Text variant="quote">{t(`prompts.${prompt.id}.text`)}</Text>
        <Text variant="label" isSecondary>
          {t(`prompts.${prompt.id}.reason`)}
        </Text>
      </Card>
    </Section>
  );
}
