import { useState } from 'react';
import type { Store } from '../../store/createStore';
import { useRunCommand } from './useRunCommand';

interface BusyCommand {
  isBusy: boolean;
  runBusyCommand(command: (store: Store) => unknown, errorMessage?: string): Promise<void>;
}

/** An animation frame callback runs before its frame is drawn; a timer set from it runs after. */
function waitForDrawnFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/** Like `useRunCommand`, for a slow command. `isBusy` is drawn before it can block the thread. */
export function useBusyCommand(): BusyCommand {
  const runCommand = useRunCommand();
  const [isBusy, setIsBusy] = useState(false);
  return {
    isBusy,
    async runBusyCommand(command, errorMessage) {
      setIsBusy(true);
      await waitForDrawnFrame();
      await runCommand(command, errorMessage);
      setIsBusy(false);
    },
  };
}
