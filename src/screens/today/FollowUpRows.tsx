import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import type { MissionStatus } from '../../domain/enums';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { useAppState } from '../../store/hooks';
import { selectPendingYesterdayMission } from '../../store/selectors';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { BackupOfferRow } from '../backup/BackupOfferRow';
import { WeeklyReviewOfferRow } from '../progress/WeeklyReviewOfferRow';
import { useOpenCareItemForm } from '../common/useOpenCareItemForm';
import { SpecialDayHintRow } from '../specialDays/SpecialDayHintRow';

function YesterdayRow(): ReactElement | null {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const mission = useAppState(selectPendingYesterdayMission);
  if (!mission) return null;
  return (
    <ListRow
      icon={History}
      title={t('today.yesterday')}
      description={t(`prompts.${mission.promptId}.widgetText`)}
      onPress={() => navigation.navigate('CheckIn', { date: mission.date })}
    />
  );
}

function AddCareItemRow(): ReactElement {
  const { t } = useI18n();
  const openCareItemForm = useOpenCareItemForm();
  return (
    <ListRow
      icon={Quote}
      title={t('today.addCareItem.title')}
      description={t('today.addCareItem.description')}
      onPress={openCareItemForm}
    />
  );
}

/** The optional actions below today's card. Each row renders only while it applies. */
export function FollowUpRows({ status }: { status: MissionStatus }): ReactElement {
  return (
    <ListGroup>
      <SpecialDayHintRow />
      <YesterdayRow />
      <WeeklyReviewOfferRow />
      {status !== 'pending' && <AddCareItemRow />}
      {status === 'done' && <BackupOfferRow />}
    </ListGroup>
  );
}
