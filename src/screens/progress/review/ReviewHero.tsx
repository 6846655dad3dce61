import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarDate } from '../../../domain/calendar';
import type { DayRecord } from '../../../domain/history';
import { findMostFrequentKind, isCompletedAct } from '../../../domain/progress/acts';
import { getWeekEnd, listWeekDays } from '../../../domain/progress/weeks';
import { useI18n } from '../../../i18n/I18nContext';
import { Card } from '../../../ui/Card';
import { HeroCard } from '../../../ui/HeroCard';
import { Heading, Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme/theme';
import { formatWeekDates } from '../labels';
import { WeekStrip } from '../week/WeekStrip';

interface ReviewHeroProps {
  weekStart: CalendarDate;
  records: readonly DayRecord[];
  today: CalendarDate;
}

/** The week in one sentence, under the landscape of its most frequent kind. */
export function ReviewHero({ weekStart, records, today }: ReviewHeroProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const acts = records.filter(isCompletedAct);
  const hasEnded = getWeekEnd(weekStart) < today;
  const emptyTitle = t(hasEnded ? 'progress.week.quiet' : 'progress.review.openTitle');
  return (
    <HeroCard kind={findMostFrequentKind(acts) ?? 'listen'} minArtworkHeight={160}>
      <View style={styles.titles}>
        <Text variant="label" weight="500" isSecondary>
          {formatWeekDates(i18n, weekStart)}
        </Text>
        <Heading>
          {acts.length > 0 ? t('progress.review.summary', { count: acts.length }) : emptyTitle}
        </Heading>
      </View>
      {acts.length > 0 ? (
        <Card contentStyle={styles.strip}>
          <WeekStrip days={listWeekDays(records, weekStart)} today={today} markerSize={31} />
        </Card>
      ) : (
        <Text isSecondary>
          {t(hasEnded ? 'progress.review.quietMessage' : 'progress.review.openMessage')}
        </Text>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
  strip: { padding: spacing.md },
});
