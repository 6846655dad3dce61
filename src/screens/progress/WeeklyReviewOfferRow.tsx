import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { findUnreviewedWeekStart } from '../../domain/progress/weeklyReview';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { useAppState } from '../../store/hooks';
import { ListRow } from '../../ui/ListRow';
import { formatWeekDates } from './labels';
import { useWeekRange } from './useWeekRange';

/** Offers the review of an ended week until the user opens it. */
export function WeeklyReviewOfferRow(): ReactElement | null {
  const i18n = useI18n();
  const navigation = useRootNavigation();
  const today = useAppState((state) => state.today);
  const isPro = useAppState((state) => state.isPro);
  const range = useWeekRange(today, isPro);
  const weekStart = useAppState(({ history, settings }) =>
    findUnreviewedWeekStart(history, range, settings.lastReviewedWeekStart),
  );
  if (!weekStart) return null;
  return (
    <ListRow
      icon={BookOpen}
      title={i18n.t('progress.review.title')}
      description={formatWeekDates(i18n, weekStart)}
      onPress={() => navigation.navigate('WeeklyReview', { weekStart })}
    />
  );
}
