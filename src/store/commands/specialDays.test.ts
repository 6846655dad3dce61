import { createTestStore } from '../../../test/support/createTestStore';
import { createEntitlement, createSpecialDay } from '../../../test/support/factories';
import { saveSpecialDay } from './specialDays';

const INPUT = { label: 'Birthday', month: 3, window: 'early', headsUp: true };

test('edits only the day with the given id', async () => {
  const [edited, other] = [createSpecialDay(), createSpecialDay()];
  const store = await createTestStore({ specialDays: [edited, other] });

  saveSpecialDay(store, INPUT, edited.id);

  expect(store.getState().specialDays).toEqual([{ ...INPUT, id: edited.id }, other]);
});

test('rejects a month outside 1 to 12', async () => {
  const store = await createTestStore();

  expect(() => saveSpecialDay(store, { ...INPUT, month: 13 })).toThrow('Invalid value');
});

test.each([
  { isPro: true, headsUp: true, expectedCount: 1 },
  { isPro: true, headsUp: false, expectedCount: 0 },
  { isPro: false, headsUp: true, expectedCount: 0 },
])(
  'requests permission $expectedCount times when isPro is $isPro and headsUp is $headsUp',
  async ({ isPro, headsUp, expectedCount }) => {
    const store = await createTestStore({ entitlement: createEntitlement({ isPro }) });

    saveSpecialDay(store, { ...INPUT, headsUp });

    expect(store.services.notifications.permissionRequestCount).toBe(expectedCount);
  },
);
