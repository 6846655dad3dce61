import { createTestStore } from '../../../test/support/createTestStore';
import { refreshToday } from '../commands/missions';
import { updateSettings } from '../commands/settings';
import { syncOutput } from './syncOutput';

async function startSync(applyOutput) {
  const store = await createTestStore();
  jest.useFakeTimers();
  syncOutput(store, ({ settings }) => settings.reminderTime, applyOutput);
  await jest.runAllTimersAsync();
  return store;
}

test('skips an output that has not changed', async () => {
  const applyOutput = jest.fn();
  const store = await startSync(applyOutput);

  refreshToday(store);
  await jest.runAllTimersAsync();

  expect(applyOutput).toHaveBeenCalledTimes(1);
});

test('applies an unchanged output again on resume', async () => {
  const applyOutput = jest.fn();
  const { services } = await startSync(applyOutput);
  services.appLifecycle.setForeground(false);

  services.appLifecycle.setForeground(true);
  await jest.runAllTimersAsync();

  expect(applyOutput).toHaveBeenCalledTimes(2);
});

test('retries a failed output with the next state change', async () => {
  const applyOutput = jest.fn().mockRejectedValueOnce(new Error('Injected failure'));
  const store = await startSync(applyOutput);

  refreshToday(store);
  await jest.runAllTimersAsync();

  expect(applyOutput).toHaveBeenCalledTimes(2);
});

test('applies only the latest output after a slow call ends', async () => {
  const applyOutput = jest.fn();
  const store = await startSync(applyOutput);
  applyOutput.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000)));

  for (const reminderTime of ['07:00', '08:00', '09:00']) {
    updateSettings(store, { reminderTime });
    await jest.advanceTimersByTimeAsync(10);
  }
  await jest.runAllTimersAsync();

  expect(applyOutput.mock.calls.flat()).toEqual(['18:00', '07:00', '09:00']);
});
