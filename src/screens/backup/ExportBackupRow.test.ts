import { fireEvent, screen } from '@testing-library/react-native';
import { exportFile, openSettings } from '../../../test/support/settingsFlows';

test('says that anyone who has the file can read it', async () => {
  const { pressButton } = await openSettings();

  await pressButton('Export a backup, Not saved yet');

  expect(screen.getByText(/Anyone who has the file can read it/)).toBeOnTheScreen();
});

test('is busy before it reads the database', async () => {
  const { pressButton, services } = await openSettings();
  await pressButton(/^Export a backup/);
  const execute = jest.spyOn(services.database, 'execute');

  await fireEvent.press(screen.getByRole('button', { name: 'Choose where to save' }));

  expect(screen.getByRole('button', { name: 'Export a backup, Saving…' })).toBeBusy();
  expect(execute).not.toHaveBeenCalled();
});

test('confirms a saved backup', async () => {
  await exportFile(await openSettings());

  expect(screen.getByRole('alert')).toHaveTextContent('Your backup was saved.');
});

test('shows the last backup’s date in the device’s zone', async () => {
  await openSettings({
    timeZone: 'Asia/Tokyo',
    settings: { lastBackupAt: '2027-01-02T18:30:00.000Z' },
  });

  expect(screen.getByText('Last saved January 3')).toBeOnTheScreen();
});
