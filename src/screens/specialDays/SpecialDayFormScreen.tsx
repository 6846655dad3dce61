import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import { DAY_WINDOWS } from '../../domain/enums';
import { validateSpecialDayDraft, type SpecialDayDraft } from '../../domain/specialDayDraft';
import { getDateInMonth, MONTH_NUMBERS } from '../../domain/specialDays';
import { MAX_SPECIAL_DAY_LABEL_LENGTH } from '../../domain/textLength';
import { useI18n } from '../../i18n/I18nContext';
import type { RouteProps } from '../../navigation/routes';
import { saveSpecialDay } from '../../store/commands/specialDays';
import { useAppState, useStore } from '../../store/hooks';
import { ListGroup } from '../../ui/ListGroup';
import { SwitchRow } from '../../ui/ListRow';
import { RadioTiles } from '../../ui/RadioTiles';
import { Heading } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { spacing } from '../../ui/theme/theme';
import { useShowToast } from '../../ui/Toast';
import { EditorScreen } from '../common/EditorScreen';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useRunCommand } from '../common/useRunCommand';
import { DeleteSpecialDayDialog } from './DeleteSpecialDayDialog';

const EMPTY_DRAFT: SpecialDayDraft = { label: '', month: null, window: 'unknown', headsUp: true };

export function SpecialDayFormScreen({ route }: RouteProps<'SpecialDayForm'>): ReactElement {
  const { t, formatDate } = useI18n();
  const store = useStore();
  const runCommand = useRunCommand();
  const showToast = useShowToast();
  const isPro = useAppState((state) => state.isPro);

  const [savedDay] = useState(() =>
    store.getState().specialDays.find(({ id }) => id === route.params?.specialDayId),
  );
  const initialDraft = savedDay ?? EMPTY_DRAFT;
  const [draft, setDraft] = useState(initialDraft);
  const { discardDialog, submitForm, closeForm } = useDiscardGuard(!shallow(draft, initialDraft));
  const { input, errorCode } = validateSpecialDayDraft(draft);

  function updateDraft(changes: Partial<SpecialDayDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  function submitSpecialDay(): void {
    if (!input) return;
    submitForm(() => saveSpecialDay(store, input, savedDay?.id));
    showToast({ type: 'success', message: t('specialDays.form.saved') });
  }

  return (
    <EditorScreen
      title={t('specialDays.form.title')}
      errorMessage={errorCode && t(`specialDays.form.problems.${errorCode}`)}
      onSave={() => runCommand(submitSpecialDay)}
      renderDeleteDialog={
        savedDay &&
        ((onCancel) => (
          <DeleteSpecialDayDialog specialDay={savedDay} onCancel={onCancel} onDeleted={closeForm} />
        ))
      }
    >
      <TextField
        label={t('specialDays.form.label')}
        placeholder={t('specialDays.form.labelPlaceholder')}
        variant="quote"
        value={draft.label}
        onChangeText={(label) => updateDraft({ label })}
        maxLength={MAX_SPECIAL_DAY_LABEL_LENGTH}
        enterKeyHint="done"
      />
      <Heading variant="body" weight="600" style={styles.question}>
        {t('specialDays.form.month')}
      </Heading>
      <RadioTiles
        label={t('specialDays.form.month')}
        columnCount={4}
        options={MONTH_NUMBERS.map((value) => ({
          value,
          label: formatDate(getDateInMonth(value), 'shortMonth'),
          accessibilityLabel: formatDate(getDateInMonth(value), 'month'),
        }))}
        value={draft.month}
        onChange={(month) => updateDraft({ month })}
      />
      <Heading variant="body" weight="600" style={styles.question}>
        {t('specialDays.form.window')}
      </Heading>
      <RadioTiles
        label={t('specialDays.form.window')}
        isSizedByLabel
        options={DAY_WINDOWS.map((value) => ({
          value,
          label: t(`specialDays.form.windows.${value}`),
        }))}
        value={draft.window}
        onChange={(window) => updateDraft({ window })}
      />
      <View style={styles.question}>
        <ListGroup>
          <SwitchRow
            icon={Bell}
            title={t('specialDays.form.headsUp')}
            description={t(
              isPro
                ? 'specialDays.form.headsUpProDescription'
                : 'specialDays.form.headsUpDescription',
            )}
            isOn={draft.headsUp}
            onChange={(headsUp) => updateDraft({ headsUp })}
          />
        </ListGroup>
      </View>
      {discardDialog}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ question: { marginTop: spacing.sm } });
