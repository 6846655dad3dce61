import type { ReactElement } from 'react';
import { getWeekStart } from '../../domain/calendar';
import { listWeekDays } from '../../domain/progress/weeks';
import { useI18n } from '../../i18n/I18nContext';
import { useAppState } from '../../store/hooks';
import { Card } from '../../ui/Card';
import { Heading } from '../../ui/Text';
import { WeekStrip } from './week/WeekStrip';

export function ThisWeekCard(): ReactElement {
  const { t, weekStartsOn } = useI18n();
  const today = useAppState((state) => state.today);
  const history = useAppState((state) => state.history);
  const days = listWeekDays(history, getWeekStart(today, weekStartsOn));
  return (
    <Card>
      <Heading variant="label" weight="600">
        {t('progress.thisWeek')}
      </Heading>
      <WeekStrip days={days} today={today} markerSize={36} />
    </Card>
  );
}
