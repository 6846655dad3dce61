import Calendar from 'lucide-react-native/icons/calendar';
import { useCallback, useEffect, type ReactElement } from 'react';
import { readDayRecords } from '../../database/dayRecords';
import { isCompletedAct } from '../../domain/progress/acts';
import { clampWeekStart, getWeekEnd } from '../../domain/progress/weeks';
import { useI18n } from '../../i18n/I18nContext';
import type { RouteProps } from '../../navigation/routes';
import { markWeekReviewed } from '../../store/commands/weeklyReview';
import { useAppState, useQuery } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../common/headers';
import { useRunCommand } from '../common/useRunCommand';
import { ActsSection } from './review/ActsSection';
import { EffortSection } from './review/EffortSection';
import { IdeaSection } from './review/IdeaSection';
import { NotesSection } from './review/NotesSection';
import { PartnerWordsSection } from './review/PartnerWordsSection';
import { ReviewHero } from './review/ReviewHero';
import { WentWellSection } from './review/WentWellSection';
import { useWeekRange } from './useWeekRange';

export function WeeklyReviewScreen({ route }: RouteProps<'WeeklyReview'>): ReactElement {
  const { t } = useI18n();
  const runCommand = useRunCommand();
  const today = useAppState((state) => state.today);
  const isPro = useAppState((state) => state.isPro);
  const range = useWeekRange(today, isPro);
  const weekStart = clampWeekStart(route.params.weekStart, range);
  const records = useQuery(
    useCallback(
      (database) => readDayRecords(database, weekStart, getWeekEnd(weekStart)),
      [weekStart],
    ),
  );
  const acts = records.filter(isCompletedAct);

  useEffect(() => {
    void runCommand((store) => markWeekReviewed(store, route.params.weekStart));
  }, [route.params.weekStart, runCommand]);

  return (
    <Screen header={<StackHeader title={t('progress.review.title')} />}>
      {!isPro && route.params.weekStart < range.earliestWeekStart && (
        <Banner icon={Calendar} type="info" message={t('progress.review.olderWeeks')} />
      )}
      <ReviewHero weekStart={weekStart} records={records} today={today} />
      {acts.length > 0 && (
        <>
          <ActsSection acts={acts} />
          <EffortSection acts={acts} />
          <WentWellSection acts={acts} />
        </>
      )}
      <NotesSection records={records} />
      <PartnerWordsSection weekStart={weekStart} />
      <IdeaSection weekStart={weekStart} acts={acts} />
    </Screen>
  );
}
