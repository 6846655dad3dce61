import type { ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { refreshToday } from '../../store/commands/missions';
import { useAppState } from '../../store/hooks';
import { selectTodayRecord } from '../../store/selectors';
import { Button } from '../../ui/Button';
import { IllustratedMessage } from '../../ui/IllustratedMessage';
import { Screen } from '../../ui/Screen';
import { useIsLargeText } from '../../ui/theme/theme';
import { ThisWeekCard } from '../progress/ThisWeekCard';
import { TabHeader } from '../common/headers';
import { useRunCommand } from '../common/useRunCommand';
import { FinishedCard } from './FinishedCard';
import { FollowUpRows } from './FollowUpRows';
import { DoneButton, SecondaryActions } from './MissionActions';
import { MissionAnnouncer } from './MissionAnnouncer';
import { MissionCard } from './MissionCard';

function TodayContent(): ReactElement {
  const { t, formatDate } = useI18n();
  const runCommand = useRunCommand();
  const isLargeText = useIsLargeText();
  const today = useAppState((state) => state.today);
  const record = useAppState(selectTodayRecord);

  const header = (
    <TabHeader title={t('common.tabs.today')} subtitle={formatDate(today, 'weekdayAndDate')} />
  );

  if (!record) {
    return (
      <Screen
        layout="tab"
        footer={<Button label={t('today.empty.action')} onPress={() => runCommand(refreshToday)} />}
      >
        {header}
        <IllustratedMessage
          illustration="appreciate"
          title={t('today.empty.title')}
          message={t('today.empty.message')}
        />
      </Screen>
    );
  }

  const { mission } = record;
  if (mission.status !== 'pending') {
    return (
      <Screen layout="tab" contentKey={mission.status}>
        {header}
        <FinishedCard record={record} />
        <ThisWeekCard />
        <FollowUpRows status={mission.status} />
      </Screen>
    );
  }

  // With large text, three fixed buttons would leave no room for the prompt.
  return (
    <Screen
      layout="tab"
      contentKey={mission.promptId}
      footer={
        <>
          <DoneButton date={mission.date} />
          {!isLargeText && <SecondaryActions />}
        </>
      }
    >
      {header}
      <MissionCard key={mission.promptId} mission={mission} />
      {isLargeText && <SecondaryActions />}
      <FollowUpRows status={mission.status} />
    </Screen>
  );
}

export function TodayScreen(): ReactElement {
  return (
    <>
      <MissionAnnouncer />
      <TodayContent />
    </>
  );
}
