import fc from 'fast-check';
import { createActor } from 'xstate';
import { flowMachine } from './flowMachine';

const CARD_COUNT = 3;
const NEXT = { type: 'next' };
const BACK = { type: 'back' };
const REACH_LIMIT = { type: 'reachLimit' };
const PAST_LAST_CARD = Array(CARD_COUNT).fill(NEXT);

function createToggle(observation) {
  return { type: 'toggleObservation', observation };
}

function runEvents(events) {
  const actor = createActor(flowMachine, { input: { cardCount: CARD_COUNT } }).start();
  for (const event of events) actor.send(event);
  return actor.getSnapshot();
}

test('does not accept back on the first card', () => {
  expect(runEvents([]).can(BACK)).toBe(false);
});

test('asks what was noticed after the last card', () => {
  expect(runEvents(PAST_LAST_CARD).value).toBe('noticing');
});

test('returns from the question to the last card', () => {
  const { value, context } = runEvents([...PAST_LAST_CARD, BACK]);

  expect([value, context.cardIndex]).toEqual(['reading', CARD_COUNT - 1]);
});

test('removes an observation that is toggled twice', () => {
  const toggle = createToggle('gaveSpace');

  expect(runEvents([...PAST_LAST_CARD, toggle, toggle]).context.noticed).toEqual([]);
});

test('orders observations independently of the toggle order', () => {
  const toggles = ['hardToWait', 'gaveSpace'].map(createToggle);

  const { context } = runEvents([...PAST_LAST_CARD, ...toggles]);

  expect(context.noticed).toEqual(['gaveSpace', 'hardToWait']);
});

test('keeps the observations while a card is reread', () => {
  const { context } = runEvents([...PAST_LAST_CARD, createToggle('gaveSpace'), BACK, NEXT]);

  expect(context.noticed).toEqual(['gaveSpace']);
});

test('clears the selected memory on leaving the limit step', () => {
  const selection = { type: 'selectMemory', memoryId: 'memory-1' };

  const { context } = runEvents([...PAST_LAST_CARD, REACH_LIMIT, selection, BACK]);

  expect(context.replacedMemoryId).toBeNull();
});

test('keeps cardIndex in range for any event sequence', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(NEXT, BACK, REACH_LIMIT)), (events) => {
      expect([0, 1, 2]).toContain(runEvents(events).context.cardIndex);
    }),
    { seed: 1 },
  );
});
