import { createEntitlement, createSpecialDay } from '../support/factories';
import { renderApp } from '../support/renderApp';

const specialDays = [createSpecialDay({ label: 'Our anniversary', month: 2 })];

/** Closes the app, advances the clock to `timestamp` and returns the notifications due by then. */
async function advanceClock({ services, setForeground }, timestamp) {
  await setForeground(false);
  services.clock.setTime(timestamp);
  return services.notifications.schedule.filter(
    ({ epochMs }) => epochMs <= services.clock.getEpochMs(),
  );
}

test('a Pro user gets one notification without the label on the 1st of the special day’s month', async () => {
  const app = await renderApp({ specialDays, entitlement: createEntitlement() });

  const notifications = await advanceClock(app, '2027-02-01T23:59Z');

  expect(notifications).toMatchObject([
    { title: 'Care Habit', body: 'A special day this month. Check in with them.' },
  ]);
  expect(JSON.stringify(notifications)).not.toContain('anniversary');
});

test('nothing arrives before the 1st', async () => {
  const app = await renderApp({ specialDays, entitlement: createEntitlement() });

  expect(await advanceClock(app, '2027-01-31T23:59Z')).toEqual([]);
});

test('a free user gets no heads-up', async () => {
  const app = await renderApp({ specialDays });

  expect(await advanceClock(app, '2027-02-01T23:59Z')).toEqual([]);
});
