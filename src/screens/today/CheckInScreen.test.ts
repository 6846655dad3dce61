import { fireEvent, screen } from '@testing-library/react-native';
import { completeMission, fillCheckIn } from '../../../test/support/checkInFlows';
import { createDoneRecord, createMission, splitRecords } from '../../../test/support/factories';
import { renderApp } from '../../../test/support/renderApp';

async function openFilledCheckIn(note) {
  const app = await renderApp();
  await app.pressButton('Done');
  await fillCheckIn(app);
  await fireEvent.changeText(screen.getByLabelText('Note (optional)'), note);
  return app;
}

test('disables Save until both outcome and effort are chosen', async () => {
  const { pressButton, pressRole } = await renderApp();
  await pressButton('Done');

  await pressRole('radio', 'Mixed');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('stores the outcome, the effort and the note', async () => {
  const { pressButton, readData } = await openFilledCheckIn('I waited.');

  await pressButton('Save');

  expect(readData().checkIns).toMatchObject([{ outcome: 'well', effort: 4, note: 'I waited.' }]);
});

test('plays one haptic on saving', async () => {
  const app = await renderApp();

  await completeMission(app);

  expect(app.services.playHaptic).toHaveBeenCalledTimes(1);
});

test('accepts a note of 500 multi-code-point graphemes', async () => {
  await openFilledCheckIn('👩‍❤️‍👨'.repeat(500));

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('refuses a note over the limit and says by how much', async () => {
  await openFilledCheckIn('a'.repeat(502));

  expect(screen.getByText('2 characters too many')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('keeps the note when the user declines to discard it', async () => {
  const { pressButton } = await openFilledCheckIn('I waited.');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('I waited.')).toBeOnTheScreen();
});

test('closes without saving when the user confirms discarding', async () => {
  const { pressButton, readData } = await openFilledCheckIn('I waited.');

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.queryByText('How did it go?')).not.toBeOnTheScreen();
  expect(readData().checkIns).toEqual([]);
});

test('shows an error and keeps the note when the write fails', async () => {
  const { pressButton, services } = await openFilledCheckIn('I waited.');
  services.database.failWrites();

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  expect(screen.getByDisplayValue('I waited.')).toBeOnTheScreen();
});

test('saves on a second attempt after a failed write', async () => {
  const { pressButton, readData, services } = await openFilledCheckIn('I waited.');
  services.database.failWrites();
  await pressButton('Save');
  services.database.stopFailing();

  await pressButton('Save');

  expect(readData().checkIns).toMatchObject([{ note: 'I waited.' }]);
});

test('edits the saved check-in in place', async () => {
  const record = createDoneRecord({ note: 'I waited.' });
  const { pressButton, pressRole, readData } = await renderApp(splitRecords([record]));

  await pressButton('Edit check-in');
  await pressRole('radio', 'Mixed');
  await pressButton('Save');

  expect(readData().checkIns).toEqual([{ ...record.checkIn, outcome: 'mixed' }]);
});

test('checks in yesterday’s pending mission and leaves today’s pending', async () => {
  const app = await renderApp({ missions: [createMission({ date: '2027-01-08' })] });

  await app.pressButton(/Check in for yesterday/);
  await fillCheckIn(app);
  await app.pressButton('Save');

  expect(app.readData().missions).toMatchObject([
    { date: '2027-01-08', status: 'done' },
    { date: '2027-01-09', status: 'pending' },
  ]);
});

test('needs no effort rating for "Didn’t happen"', async () => {
  const { pressButton, pressRole } = await renderApp();
  await pressButton('Done');

  await pressRole('radio', 'Didn’t happen');

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
