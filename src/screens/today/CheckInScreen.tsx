import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { readDayRecord } from '../../database/dayRecords';
import { OUTCOMES, type Outcome } from '../../domain/enums';
import { CheckInInputSchema } from '../../domain/schemas';
import { MAX_CHECK_IN_NOTE_LENGTH } from '../../domain/textLength';
import { useI18n } from '../../i18n/I18nContext';
import type { RouteProps } from '../../navigation/routes';
import { saveCheckIn } from '../../store/commands/missions';
import { useAppState, useStore } from '../../store/hooks';
import { selectQuotedCareItem } from '../../store/selectors';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { SwitchRow } from '../../ui/ListRow';
import { ICON_BY_OUTCOME } from '../../ui/outcomes';
import { QuoteCard } from '../../ui/QuoteCard';
import { RadioTiles } from '../../ui/RadioTiles';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useOpenCareItemForm } from '../common/useOpenCareItemForm';
import { useRunCommand } from '../common/useRunCommand';
import { EffortScale } from './EffortScale';

export function CheckInScreen({ navigation, route }: RouteProps<'CheckIn'>): ReactElement {
  const { date } = route.params;
  const { t, formatDate } = useI18n();
  const store = useStore();
  const runCommand = useRunCommand();
  const openCareItemForm = useOpenCareItemForm();
  const isToday = useAppState((state) => state.today === date);

  const [record] = useState(() => readDayRecord(store.database, date));
  const careItem = useAppState((state) => record && selectQuotedCareItem(state, record.mission));
  const saved = record?.checkIn ?? { outcome: null, effort: null, note: '' };
  const [outcome, setOutcome] = useState(saved.outcome);
  const [effort, setEffort] = useState(saved.effort);
  const [note, setNote] = useState(saved.note);
  const [hasPartnerShared, setHasPartnerShared] = useState(false);
  const { discardDialog, submitForm } = useDiscardGuard(note.trim() !== saved.note.trim());

  const input = { outcome, effort, note: note.trim() };
  const isValid = v.is(CheckInInputSchema, input);

  function changeOutcome(nextOutcome: Outcome): void {
    setOutcome(nextOutcome);
    // An act that did not happen needs no rating.
    if (nextOutcome === 'not_done') setEffort(effort ?? 1);
  }

  function closeSavedSheet(): void {
    store.services.playHaptic();
    navigation.goBack();
    if (hasPartnerShared) openCareItemForm();
  }

  function submitCheckIn(): void {
    if (isValid) submitForm(() => saveCheckIn(store, date, input), closeSavedSheet);
  }

  return (
    <Sheet
      title={t('today.checkIn.title')}
      onRequestClose={() => navigation.goBack()}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!isValid}
          onPress={() => runCommand(submitCheckIn)}
        />
      }
    >
      {record && !isToday && (
        <Text variant="label" isSecondary>
          <Text variant="label" weight="600">
            {formatDate(date, 'weekdayAndDate')}
          </Text>
          {'\n'}
          {t(`prompts.${record.mission.promptId}.text`)}
        </Text>
      )}
      {careItem && !isToday && (
        <QuoteCard caption={t('today.theySaid')} text={careItem.partnerWords} />
      )}
      <RadioTiles
        label={t('today.checkIn.title')}
        options={OUTCOMES.map((value) => ({
          value,
          label: t(`common.outcomes.${value}`),
          icon: ICON_BY_OUTCOME[value],
        }))}
        value={outcome}
        onChange={changeOutcome}
      />
      <EffortScale value={effort} onChange={setEffort} />
      <TextField
        label={t('today.checkIn.note')}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_CHECK_IN_NOTE_LENGTH}
        multiline
      />
      <ListGroup>
        <SwitchRow
          title={t('today.checkIn.partnerShared')}
          description={t('today.checkIn.partnerSharedDescription')}
          isOn={hasPartnerShared}
          onChange={setHasPartnerShared}
        />
      </ListGroup>
      {discardDialog}
    </Sheet>
  );
}
