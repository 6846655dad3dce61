import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { Dialog } from '../../ui/Dialog';

interface DiscardGuard {
  /** Render it anywhere in the form. */
  discardDialog: ReactElement | null;
  /**
   * Runs `write`, then `exit` (by default, going back) without asking. If `write` throws or returns
   * false, the form stays open and guarded. Once it has succeeded, further calls do nothing, so a
   * double tap saves once.
   */
  submitForm(write: () => boolean | void, exit?: () => void): void;
  /** Goes back without asking, as after deleting the form's record. */
  closeForm(): void;
}

/** Asks before any navigation, gesture or system back removes a form with `hasUnsavedChanges`. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSubmittedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isSubmittedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function submitForm(write: () => boolean | void, exit: () => void = navigation.goBack): void {
    if (isSubmittedRef.current) return;
    if (write() === false) return;
    isSubmittedRef.current = true;
    exit();
  }

  return {
    discardDialog: blockedAction && (
      <Dialog
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    ),
    submitForm,
    closeForm: () => submitForm(() => true),
  };
}
