import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactElement } from 'react';
import { validateCareItemDraft } from '../../domain/careItemDraft';
import { CARE_CATEGORIES } from '../../domain/enums';
import { MAX_CARE_NOTE_LENGTH, MAX_PARTNER_WORDS_LENGTH } from '../../domain/textLength';
import { useI18n } from '../../i18n/I18nContext';
import type { RouteProps } from '../../navigation/routes';
import { addCareItem, updateCareItem } from '../../store/commands/careItems';
import { useStore } from '../../store/hooks';
import { selectCareItem } from '../../store/selectors';
import { ICON_BY_CATEGORY } from '../../ui/careCategories';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { RadioTiles } from '../../ui/RadioTiles';
import { TextField } from '../../ui/TextField';
import { useShowToast } from '../../ui/Toast';
import { EditorScreen } from '../common/EditorScreen';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useOpenProSheet } from '../common/useOpenProSheet';
import { useRunCommand } from '../common/useRunCommand';
import { DeleteCareItemDialog } from './DeleteCareItemDialog';
import { HeardOnRow } from './HeardOnRow';
import { TopicPicker } from './TopicPicker';
import { useCareItemDraft } from './useCareItemDraft';

export function CareItemFormScreen({ route }: RouteProps<'CareItemForm'>): ReactElement {
  const { t } = useI18n();
  const store = useStore();
  const runCommand = useRunCommand();
  const openProSheet = useOpenProSheet();
  const showToast = useShowToast();

  const [savedItem] = useState(() => selectCareItem(store.getState(), route.params?.careItemId));
  const controls = useCareItemDraft(savedItem);
  const { draft, hasChanges, updateDraft, changeWords } = controls;
  const [isNoteVisible, setIsNoteVisible] = useState(draft.note !== '');
  const { discardDialog, submitForm, closeForm } = useDiscardGuard(hasChanges);
  const { input, errorCode } = validateCareItemDraft(draft);

  /** Returns whether the item was stored. Pro can lapse while the form is open. */
  function writeCareItem(): boolean {
    if (!input) return false;
    if (savedItem) {
      updateCareItem(store, savedItem.id, input);
    } else if (addCareItem(store, input).status === 'limitReached') {
      openProSheet('careItems', submitCareItem);
      return false;
    }
    showToast({ type: 'success', message: t('carePlan.form.saved') });
    return true;
  }

  function submitCareItem(): Promise<void> {
    return runCommand(() => submitForm(writeCareItem));
  }

  return (
    <EditorScreen
      title={t('carePlan.form.title')}
      errorMessage={errorCode && t(`carePlan.form.problems.${errorCode}`)}
      onSave={submitCareItem}
      renderDeleteDialog={
        savedItem &&
        ((onCancel) => (
          <DeleteCareItemDialog careItem={savedItem} onCancel={onCancel} onDeleted={closeForm} />
        ))
      }
    >
      <RadioTiles
        label={t('carePlan.form.category')}
        isSizedByLabel
        options={CARE_CATEGORIES.map((value) => ({
          value,
          label: t(`carePlan.categories.${value}`),
          icon: ICON_BY_CATEGORY[value],
        }))}
        value={draft.category}
        onChange={(category) => updateDraft({ category })}
      />
      <TextField
        label={t('carePlan.form.words')}
        placeholder={t('carePlan.form.wordsPlaceholder')}
        variant="quote"
        value={draft.partnerWords}
        onChangeText={changeWords}
        maxLength={MAX_PARTNER_WORDS_LENGTH}
        multiline
      />
      <TopicPicker controls={controls} />
      <ListGroup>
        <HeardOnRow heardOn={draft.heardOn} onChange={(heardOn) => updateDraft({ heardOn })} />
        {!isNoteVisible && (
          <ListRow
            icon={PencilLine}
            title={t('carePlan.form.addNote')}
            onPress={() => setIsNoteVisible(true)}
          />
        )}
      </ListGroup>
      {isNoteVisible && (
        <TextField
          label={t('carePlan.form.note')}
          value={draft.note}
          onChangeText={(note) => updateDraft({ note })}
          maxLength={MAX_CARE_NOTE_LENGTH}
          autoFocus={!savedItem?.note}
          multiline
        />
      )}
      {discardDialog}
    </EditorScreen>
  );
}
