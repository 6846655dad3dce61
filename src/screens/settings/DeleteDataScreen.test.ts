import { screen } from '@testing-library/react-native';
import { V1_USER_DATA } from '../../../test/support/backupFixture';
import {
  confirmDeleteAllData,
  openSettings,
  typeDeleteConfirmation,
} from '../../../test/support/settingsFlows';

test.each(['', 'DELET', 'do not delete'])('disables deletion for the text “%s”', async (text) => {
  await typeDeleteConfirmation(await openSettings(), text);

  expect(screen.getByRole('button', { name: 'Delete all data' })).toBeDisabled();
});

test.each(['delete', 'Delete ', 'ＤＥＬＥＴＥ'])(
  'enables deletion for the text “%s”',
  async (text) => {
    await typeDeleteConfirmation(await openSettings(), text);

    expect(screen.getByRole('button', { name: 'Delete all data' })).toBeEnabled();
  },
);

test('says that a subscription is not cancelled', async () => {
  const { pressButton } = await openSettings();

  await pressButton('Delete all data');

  expect(screen.getByText(/doesn’t cancel a Pro subscription/)).toBeOnTheScreen();
});

test('returns to the first run', async () => {
  await confirmDeleteAllData(await openSettings(V1_USER_DATA));

  expect(screen.getByText('One small act of care, every day')).toBeOnTheScreen();
});

test('clears the widget', async () => {
  const app = await openSettings(V1_USER_DATA);
  expect(app.services.widget.snapshot).not.toBeNull();

  await confirmDeleteAllData(app);

  expect(app.services.widget.snapshot).toBeNull();
});

test('cancels the notifications', async () => {
  const app = await openSettings(V1_USER_DATA);
  expect(app.services.notifications.schedule).not.toEqual([]);

  await confirmDeleteAllData(app);

  expect(app.services.notifications.schedule).toEqual([]);
});

test('shows an error when the write fails', async () => {
  const app = await openSettings(V1_USER_DATA);
  app.services.database.failWrites();

  await confirmDeleteAllData(app);

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be deleted/);
});
