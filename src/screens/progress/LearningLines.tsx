import type { LucideIcon } from 'lucide-react-native';
import Feather from 'lucide-react-native/icons/feather';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Kind } from '../../domain/enums';
import type { DayRecord } from '../../domain/history';
import { findBestOutcomeKind, findLowestEffortKind } from '../../domain/progress/learningLines';
import { MAX_EFFORT } from '../../domain/schemas';
import { useI18n } from '../../i18n/I18nContext';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing, useColors, useIsLargeText } from '../../ui/theme/theme';

interface LearningLineProps {
  icon: LucideIcon;
  kind: Kind;
  statement: string;
  evidence: string;
}

function LearningLine({ icon, kind, statement, evidence }: LearningLineProps): ReactElement {
  const { accent, container } = useColors()[kind];
  const isLargeText = useIsLargeText();
  return (
    <Card backgroundColor={container} contentStyle={!isLargeText && styles.row}>
      <Icon icon={icon} color={accent} />
      <View accessible style={styles.texts}>
        <Text variant="quote">{statement}</Text>
        <Text variant="caption" isSecondary>
          {evidence}
        </Text>
      </View>
    </Card>
  );
}

function LearningHint(): ReactElement {
  const { t } = useI18n();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <Card backgroundColor={colors.surfaceVariant} contentStyle={!isLargeText && styles.row}>
      <Icon icon={Lightbulb} />
      <Text variant="label" isSecondary>
        {t('progress.learning.hint')}
      </Text>
    </Card>
  );
}

export const LearningLines = memo(function LearningLines({
  history,
}: {
  history: readonly DayRecord[];
}): ReactElement {
  const { t } = useI18n();
  const bestOutcome = findBestOutcomeKind(history);
  const lowestEffort = findLowestEffortKind(history);
  if (!bestOutcome && !lowestEffort) return <LearningHint />;
  return (
    <>
      {bestOutcome && (
        <LearningLine
          icon={Lightbulb}
          kind={bestOutcome.kind}
          statement={t(`progress.learning.goesWell.${bestOutcome.kind}`)}
          evidence={t('progress.learning.goesWellCounts', {
            wellCount: bestOutcome.wellCount,
            count: bestOutcome.checkInCount,
          })}
        />
      )}
      {lowestEffort && (
        <LearningLine
          icon={Feather}
          kind={lowestEffort.kind}
          statement={t(`progress.learning.leastEffort.${lowestEffort.kind}`)}
          evidence={t('progress.meanEffort', {
            effort: lowestEffort.meanEffort,
            maxEffort: MAX_EFFORT,
            count: lowestEffort.actCount,
          })}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flexShrink: 1, gap: 2 },
});
