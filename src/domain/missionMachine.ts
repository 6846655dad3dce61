import { setup, transition } from 'xstate';
import type { MissionStatus } from './enums';

export type MissionEventType = 'checkIn' | 'skip' | 'undoSkip' | 'replacePrompt';

const missionMachine = setup({
  types: { events: {} as { type: MissionEventType } },
}).createMachine({
  id: 'mission',
  initial: 'pending',
  states: {
    pending: { on: { checkIn: 'done', skip: 'skipped', replacePrompt: 'pending' } },
    done: { on: { checkIn: 'done' } },
    skipped: { on: { undoSkip: 'pending' } },
  },
});

/** Returns the status after an event of `type`, or null when `status` does not accept it. */
export function getNextStatus(status: MissionStatus, type: MissionEventType): MissionStatus | null {
  const snapshot = missionMachine.resolveState({ value: status, context: {} });
  if (!snapshot.can({ type })) return null;
  const [nextSnapshot] = transition(missionMachine, snapshot, { type });
  return nextSnapshot.value;
}
