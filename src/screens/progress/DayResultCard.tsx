import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayRecord } from '../../domain/history';
import { MAX_EFFORT } from '../../domain/schemas';
import { useI18n } from '../../i18n/I18nContext';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/Icon';
import { ICON_BY_OUTCOME } from '../../ui/outcomes';
import { Heading, Text } from '../../ui/Text';
import { spacing, useColors } from '../../ui/theme/theme';
import { EffortMeter } from './EffortMeter';

interface ResultHeaderProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

function ResultHeader({ icon, title, message }: ResultHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconBadge icon={icon} size={44} />
      <View style={styles.texts}>
        <Heading variant="quote">{title}</Heading>
        <Text variant="caption" isSecondary>
          {message}
        </Text>
      </View>
    </View>
  );
}

interface DayResultCardProps {
  record: DayRecord;
  canCheckIn: boolean;
}

/** The day's check-in, or why it has none. */
export function DayResultCard({ record, canCheckIn }: DayResultCardProps): ReactElement {
  const { t } = useI18n();
  const colors = useColors();

  if (!record.checkIn) {
    const status = record.mission.status === 'skipped' ? 'skipped' : 'pending';
    return (
      <Card>
        <ResultHeader
          icon={canCheckIn ? Hourglass : Moon}
          title={t(`progress.results.${status}`)}
          message={t(canCheckIn ? 'progress.day.messages.open' : `progress.day.messages.${status}`)}
        />
      </Card>
    );
  }

  const { outcome, effort, note } = record.checkIn;
  return (
    <Card contentStyle={styles.card}>
      <ResultHeader
        icon={ICON_BY_OUTCOME[outcome]}
        title={t(`common.outcomes.${outcome}`)}
        message={t(`today.done.messages.${outcome}`)}
      />
      <EffortMeter
        effort={effort}
        caption={t('today.checkIn.effortValue', { effort, maxEffort: MAX_EFFORT })}
      />
      {note !== '' && (
        <View style={[styles.note, { borderTopColor: colors.divider }]}>
          <Text variant="caption" isSecondary>
            {t('progress.day.note')}
          </Text>
          <Text variant="quote" selectable>
            {note}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  note: { gap: 2, paddingTop: spacing.md, borderTopWidth: 1 },
});
