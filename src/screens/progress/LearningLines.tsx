import type { LucideIcon } from 'lucide-react-native';
import Feather from 'lucide-react-native/icons/feather';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Kind } from '../../domain/enums';
import type { DayRecord } from '../../domain/history';
import { findBestOutcomeKind, findLowestEffortKind } from '../../domain/progress/learningLines';
import { MAX_EFFORT } from '../../domain/schemas';
import { useI18n } from '../../i18n/I18nContext';
import { IconCard } from '../../ui/IconCard';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/theme';

interface LearningLineProps {
  icon: LucideIcon;
  kind: Kind;
  statement: string;
  evidence: string;
}

function LearningLine({ icon, kind, statement, evidence }: LearningLineProps): ReactElement {
  const { accent, container } = useColors()[kind];
  return (
    <IconCard icon={icon} iconColor={accent} backgroundColor={container}>
      <View accessible style={styles.texts}>
        <Text variant="quote">{statement}</Text>
        <Text variant="caption" isSecondary>
          {evidence}
        </Text>
      </View>
    </IconCard>
  );
}

function LearningHint(): ReactElement {
  const { t } = useI18n();
  const colors = useColors();
  return (
    <IconCard icon={Lightbulb} backgroundColor={colors.surfaceVariant}>
      <Text variant="label" isSecondary>
        {t('progress.learning.hint')}
      </Text>
    </IconCard>
  );
}

interface HistoryProps {
  history: readonly DayRecord[];
}

/** The kind that most often goes well, or a hint while the counts single out none. */
export function OutcomeLine({ history }: HistoryProps): ReactElement {
  const { t } = useI18n();
  const counts = findBestOutcomeKind(history);
  if (!counts) return <LearningHint />;
  const { kind, wellCount, checkInCount } = counts;
  return (
    <LearningLine
      icon={Lightbulb}
      kind={kind}
      statement={t(`progress.learning.goesWell.${kind}`)}
      evidence={t('progress.learning.goesWellCounts', { wellCount, count: checkInCount })}
    />
  );
}

export function EffortLine({ history }: HistoryProps): ReactElement | null {
  const { t } = useI18n();
  const counts = findLowestEffortKind(history);
  if (!counts) return null;
  const { kind, meanEffort, actCount } = counts;
  return (
    <LearningLine
      icon={Feather}
      kind={kind}
      statement={t(`progress.learning.leastEffort.${kind}`)}
      evidence={t('progress.meanEffort', {
        effort: meanEffort,
        maxEffort: MAX_EFFORT,
        count: actCount,
      })}
    />
  );
}

const styles = StyleSheet.create({
  texts: { flexShrink: 1, gap: 2 },
});
