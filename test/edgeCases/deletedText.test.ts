import fc from 'fast-check';
import { listDates } from '../../src/domain/calendar';
import { addCareItem, deleteCareItem, updateCareItem } from '../../src/store/commands/careItems';
import { saveCheckIn } from '../../src/store/commands/missions';
import { deleteSpecialDay, saveSpecialDay } from '../../src/store/commands/specialDays';
import { readUserData } from '../../src/database/userData';
import { createTestStore } from '../support/createTestStore';
import { createEntitlement, createMission } from '../support/factories';

// Some older SQLite releases leave copies of rebalanced cells in a page despite `secure_delete`.

const OPERATION_COUNT = 500;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 8, endOnFailure: true };
const MISSION_DATES = listDates('2025-01-01', 200);

/** Each operation's text repeats a marker that is unique to it, so a fragment is detected too. */
function createOperationsArbitrary(maxTextLength) {
  const operation = fc.record({
    type: fc.constantFrom('add', 'add', 'edit', 'delete'),
    targetIndex: fc.nat(),
    textLength: fc.integer({ min: 10, max: maxTextLength }),
  });
  return fc
    .array(fc.noBias(operation), { minLength: OPERATION_COUNT, maxLength: OPERATION_COUNT })
    .map((operations) =>
      operations.map((each, index) => ({
        ...each,
        text: ''.padEnd(each.textLength, `<m${index}m>`),
      })),
    );
}

function applyCareItemOperation(store, { type, targetIndex, text }) {
  const { careItems } = store.getState();
  const target = careItems[targetIndex % careItems.length];
  const input = { category: 'like', partnerWords: text, topics: [], heardOn: null, note: text };
  if (!target || type === 'add') addCareItem(store, input);
  else if (type === 'edit') updateCareItem(store, target.id, input);
  else deleteCareItem(store, target.id);
}

function applySpecialDayOperation(store, { type, targetIndex, text }) {
  const { specialDays } = store.getState();
  const target = specialDays[targetIndex % specialDays.length];
  const input = { label: text, month: 1, window: 'mid', headsUp: false };
  if (!target || type === 'add') saveSpecialDay(store, input);
  else if (type === 'edit') saveSpecialDay(store, input, target.id);
  else deleteSpecialDay(store, target.id);
}

function applyNoteOperation(store, { type, targetIndex, text }) {
  const date = MISSION_DATES[targetIndex % MISSION_DATES.length];
  saveCheckIn(store, date, { outcome: 'mixed', effort: 1, note: type === 'delete' ? '' : text });
}

function createProStore() {
  const missions = MISSION_DATES.map((date) => createMission({ date }));
  return createTestStore({ entitlement: createEntitlement(), missions });
}

/** Returns the markers that are in the database's bytes but in none of its records. */
function listStaleMarkers({ database, services }) {
  const recordsJson = JSON.stringify(readUserData(database));
  const markers = new Set(
    services.database
      .exportBytes()
      .toString('latin1')
      .match(/<m\d+m>/g),
  );
  return [...markers].filter((marker) => !recordsJson.includes(marker));
}

describe.each([
  ['Care Items', applyCareItemOperation, 280],
  ['Special Days', applySpecialDayOperation, 60],
  ['check-in notes', applyNoteOperation, 500],
])('%s', (_name, applyOperation, maxTextLength) => {
  const operationsArbitrary = createOperationsArbitrary(maxTextLength);

  test('leave no edited or deleted text in the database’s bytes', () =>
    fc.assert(
      fc.asyncProperty(operationsArbitrary, async (operations) => {
        const store = await createProStore();

        for (const operation of operations) applyOperation(store, operation);

        expect(listStaleMarkers(store)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    ));

  test('leave detectable text when secure_delete is off', async () => {
    const [operations] = fc.sample(operationsArbitrary, { seed: 1, numRuns: 1 });
    const store = await createProStore();
    store.database.execute('PRAGMA secure_delete = OFF');

    for (const operation of operations) applyOperation(store, operation);

    expect(listStaleMarkers(store)).not.toEqual([]);
  });
});
