import { useCallback } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import type { Store } from '../../store/createStore';
import { useStore } from '../../store/hooks';
import { useShowToast } from '../../ui/Toast';

type RunCommand = (command: (store: Store) => unknown, errorMessage?: string) => Promise<void>;

/**
 * Returns a function that runs `command` at once. If it throws or rejects, the user sees
 * `errorMessage`, by default that saving failed, and the screen stays as it is.
 */
export function useRunCommand(): RunCommand {
  const store = useStore();
  const showToast = useShowToast();
  const { t } = useI18n();

  return useCallback(
    async (command, errorMessage = t('common.saveFailed')) => {
      try {
        await command(store);
      } catch (error) {
        store.services.logError(error);
        showToast({ type: 'error', message: errorMessage });
      }
    },
    [showToast, store, t],
  );
}
