import { useCallback, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { readDayRecords } from '../../database/dayRecords';
import { hasAnyCheckIn } from '../../database/progress';
import { getWeekStart, type CalendarDate } from '../../domain/calendar';
import { isCompletedAct } from '../../domain/progress/acts';
import { clampWeekStart, getWeekEnd } from '../../domain/progress/weeks';
import { useI18n } from '../../i18n/I18nContext';
import { IllustratedMessage } from '../../ui/IllustratedMessage';
import { Screen, screenStyles } from '../../ui/Screen';
import { TabHeader } from '../common/headers';
import { DeferredContent } from './DeferredContent';
import { useFocusedQuery, useFocusedState } from './focusedState';
import { formatWeekDates } from './labels';
import { EffortLine, OutcomeLine } from './LearningLines';
import { OpenTodayButton } from './OpenTodayButton';
import { ProgressLinks } from './ProgressLinks';
import { useWeekRange } from './useWeekRange';
import { KindCounts } from './week/KindCounts';
import { WeekCard } from './week/WeekCard';
import { YearCard } from './year/YearCard';

export function ProgressScreen(): ReactElement {
  const i18n = useI18n();
  const { t, weekStartsOn } = i18n;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { today, isPro, history } = useFocusedState();
  const range = useWeekRange(today, isPro);

  // Null follows the current week when a new one begins.
  const [pastWeekStart, setPastWeekStart] = useState<CalendarDate | null>(null);
  const weekStart = clampWeekStart(getWeekStart(pastWeekStart ?? today, weekStartsOn), range);
  const hasCheckIns = useFocusedQuery(hasAnyCheckIn);
  const records = useFocusedQuery(
    useCallback(
      (database) => readDayRecords(database, weekStart, getWeekEnd(weekStart)),
      [weekStart],
    ),
  );

  const selectWeek = useCallback(
    (selectedWeekStart: CalendarDate) => {
      setPastWeekStart(selectedWeekStart < range.currentWeekStart ? selectedWeekStart : null);
      scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
      AccessibilityInfo.announceForAccessibility(formatWeekDates(i18n, selectedWeekStart));
    },
    [i18n, isMotionReduced, range],
  );

  return (
    <Screen layout="tab" isScrollable={false}>
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        contentContainerStyle={screenStyles.content}
      >
        <TabHeader title={t('common.tabs.progress')} subtitle={t('progress.subtitle')} />
        <WeekCard weekStart={weekStart} records={records} onSelectWeek={selectWeek} />
        {hasCheckIns ? (
          <DeferredContent>
            <OutcomeLine history={history} />
            <KindCounts acts={records.filter(isCompletedAct)} />
            <ProgressLinks weekStart={weekStart} isPro={isPro} />
            <EffortLine history={history} />
            {isPro && (
              <DeferredContent>
                <YearCard today={today} range={range} onSelectWeek={selectWeek} />
              </DeferredContent>
            )}
          </DeferredContent>
        ) : (
          <IllustratedMessage
            illustration="appreciate"
            title={t('progress.empty.title')}
            message={t('progress.empty.message')}
          >
            <OpenTodayButton />
          </IllustratedMessage>
        )}
      </ScrollView>
    </Screen>
  );
}
