import fc from 'fast-check';
import { createTestStore } from '../../../test/support/createTestStore';
import {
  PRIVATE_TEXT_MARKER,
  storedDataArbitrary,
} from '../../../test/support/storedDataArbitrary';
import prompts from '../../i18n/locales/en/prompts.json';
import { refreshToday, skipMission } from '../commands/missions';
import { selectTodayRecord } from '../selectors';
import { createWidgetSnapshot } from './syncWidget';

function getSnapshot(store) {
  return createWidgetSnapshot(store.getState(), store.services.clock);
}

test('there is no snapshot before the first run is complete', async () => {
  expect(getSnapshot(await createTestStore({ isFreshInstall: true }))).toBeNull();
});

test('a skipped mission shows "Skipped today"', async () => {
  const store = await createTestStore();

  skipMission(store);

  expect(getSnapshot(store)).toMatchObject({ status: 'skipped', promptShort: 'Skipped today' });
});

test('no snapshot contains text that the user entered', async () => {
  const property = fc.asyncProperty(storedDataArbitrary, async (data) => {
    expect(JSON.stringify(getSnapshot(await createTestStore(data)))).not.toContain(
      PRIVATE_TEXT_MARKER,
    );
  });
  await fc.assert(property, { seed: 1 });
});

test('the entry for a coming date is the mission created when the app next opens on it', async () => {
  const property = fc.asyncProperty(
    storedDataArbitrary,
    fc.nat(6),
    fc.constantFrom('00:01', '23:59'),
    async (data, entryIndex, time) => {
      const store = await createTestStore(data);
      const entry = getSnapshot(store).upcomingEntries[entryIndex];

      store.services.clock.setTime(`${entry.date}T${time}Z`);
      refreshToday(store);

      const { date, kind, promptId } = selectTodayRecord(store.getState()).mission;
      expect(entry).toMatchObject({ date, kind, promptShort: prompts[promptId].widgetText });
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
