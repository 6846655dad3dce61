import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import type { CalendarDate } from '../../../domain/calendar';
import { listItemsHeardInWeek } from '../../../domain/progress/weeklyReview';
import { hasAnyTopic } from '../../../domain/selection/constraints';
import { useI18n } from '../../../i18n/I18nContext';
import { useAppState, useServices } from '../../../store/hooks';
import { selectConstraints } from '../../../store/selectors';
import { QuoteCard } from '../../../ui/QuoteCard';
import { Section } from '../../../ui/Section';

export function PartnerWordsSection({
  weekStart,
}: {
  weekStart: CalendarDate;
}): ReactElement | null {
  const { t, formatDate } = useI18n();
  const { clock } = useServices();
  const careItems = useAppState((state) => state.careItems);
  const { blockedTopics } = useAppState(selectConstraints);
  const items = listItemsHeardInWeek(careItems, weekStart, clock).filter(
    ({ category, topics }) => category === 'boundary' || !hasAnyTopic(topics, blockedTopics),
  );
  if (items.length === 0) return null;
  return (
    <Section title={t('progress.review.shared')} icon={Quote}>
      {items.map(({ id, heardOn, partnerWords }) => (
        <QuoteCard key={id} caption={formatDate(heardOn, 'weekdayAndDate')} text={partnerWords} />
      ))}
    </Section>
  );
}
