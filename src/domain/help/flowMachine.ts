import { assign, setup } from 'xstate';
import { toggleValue } from '../toggleValue';
import { OBSERVATIONS, type Observation } from './observations';

interface FlowContext {
  cardCount: number;
  /** Stays at the last card while the state is past the cards. */
  cardIndex: number;
  /** In `OBSERVATIONS` order. */
  noticed: Observation[];
  replacedMemoryId: string | null;
}

type FlowEvent =
  | { type: 'next' }
  | { type: 'back' }
  | { type: 'toggleObservation'; observation: Observation }
  | { type: 'reachLimit' }
  | { type: 'selectMemory'; memoryId: string };

/** The cards, then "What did you notice?", then, at the free limit, the memory to replace. */
export const flowMachine = setup({
  types: {
    input: {} as { cardCount: number },
    context: {} as FlowContext,
    events: {} as FlowEvent,
  },
  guards: {
    hasNextCard: ({ context }) => context.cardIndex < context.cardCount - 1,
    hasPreviousCard: ({ context }) => context.cardIndex > 0,
  },
  actions: {
    incrementCardIndex: assign({ cardIndex: ({ context }) => context.cardIndex + 1 }),
    decrementCardIndex: assign({ cardIndex: ({ context }) => context.cardIndex - 1 }),
  },
}).createMachine({
  id: 'helpFlow',
  context: ({ input }) => ({ ...input, cardIndex: 0, noticed: [], replacedMemoryId: null }),
  initial: 'reading',
  states: {
    reading: {
      on: {
        next: [{ guard: 'hasNextCard', actions: 'incrementCardIndex' }, { target: 'noticing' }],
        back: { guard: 'hasPreviousCard', actions: 'decrementCardIndex' },
      },
    },
    noticing: {
      on: {
        toggleObservation: {
          actions: assign({
            noticed: ({ context, event }) =>
              toggleValue(context.noticed, event.observation, OBSERVATIONS),
          }),
        },
        reachLimit: 'replacing',
        back: 'reading',
      },
    },
    replacing: {
      // Replace takes the position of Save, so a kept selection would let a double tap delete it.
      exit: assign({ replacedMemoryId: null }),
      on: {
        selectMemory: { actions: assign({ replacedMemoryId: ({ event }) => event.memoryId }) },
        back: 'noticing',
      },
    },
  },
});
