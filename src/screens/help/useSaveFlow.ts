import type { Observation } from '../../domain/help/observations';
import { useI18n } from '../../i18n/I18nContext';
import {
  replaceHelpMemory,
  saveHelpMemory,
  type HelpMemoryInput,
} from '../../store/commands/helpMemories';
import type { HelpFlow } from '../../store/helpFlow';
import { useShowToast } from '../../ui/Toast';
import { useRunCommand } from '../common/useRunCommand';
import { useExitFlow } from './useExitFlow';

interface SaveFlowActions {
  saveMemory(): Promise<void>;
  replaceMemory(replacedId: string): Promise<void>;
}

/** Each action leaves the flow once its memory is stored. On failure, the step stays as it is. */
export function useSaveFlow(
  { id, situation, cards }: HelpFlow,
  noticed: Observation[],
  onLimitReached: () => void,
): SaveFlowActions {
  const { t } = useI18n();
  const runCommand = useRunCommand();
  const showToast = useShowToast();
  const exitFlow = useExitFlow();
  const input: HelpMemoryInput = { id, situation, stepIds: cards.map((card) => card.id), noticed };

  function exitSavedFlow(): void {
    showToast({ type: 'success', message: t('help.notice.saved') });
    exitFlow();
  }

  return {
    saveMemory: () =>
      runCommand((store) => {
        const { status } = saveHelpMemory(store, input);
        if (status === 'limitReached') onLimitReached();
        else exitSavedFlow();
      }),
    replaceMemory: (replacedId) =>
      runCommand((store) => {
        replaceHelpMemory(store, replacedId, input);
        exitSavedFlow();
      }),
  };
}
