import Check from 'lucide-react-native/icons/check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useCallback, type ReactElement } from 'react';
import { readDayRecord } from '../../database/dayRecords';
import { useI18n } from '../../i18n/I18nContext';
import type { RouteProps } from '../../navigation/routes';
import { useAppState, useQuery } from '../../store/hooks';
import { selectPendingYesterdayMission } from '../../store/selectors';
import { Button } from '../../ui/Button';
import { IllustratedMessage } from '../../ui/IllustratedMessage';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../common/headers';
import { MissionCard } from '../today/MissionCard';
import { DayResultCard } from './DayResultCard';

export function DayDetailScreen({ navigation, route }: RouteProps<'DayDetail'>): ReactElement {
  const { date } = route.params;
  const { t, formatDate } = useI18n();
  const record = useQuery(useCallback((database) => readDayRecord(database, date), [date]));
  const isCheckInDate = useAppState(
    (state) => date === state.today || date === selectPendingYesterdayMission(state)?.date,
  );
  const header = <StackHeader title={formatDate(date, 'fullDate')} />;

  if (!record) {
    return (
      <Screen header={header}>
        <IllustratedMessage
          illustration="listen"
          title={t('progress.results.empty')}
          message={t('progress.day.messages.empty')}
        />
      </Screen>
    );
  }

  const canEdit = record.checkIn !== null;
  const canCheckIn = record.mission.status === 'pending' && isCheckInDate;
  return (
    <Screen
      header={header}
      footer={
        (canEdit || canCheckIn) && (
          <Button
            label={t(canEdit ? 'today.done.edit' : 'progress.day.checkIn')}
            icon={canEdit ? PencilLine : Check}
            variant={canEdit ? 'secondary' : 'primary'}
            onPress={() => navigation.navigate('CheckIn', { date })}
          />
        )
      }
    >
      <MissionCard mission={record.mission} />
      <DayResultCard record={record} canCheckIn={canCheckIn} />
    </Screen>
  );
}
