import { fireEvent, screen } from '@testing-library/react-native';
import { openSpecialDays, requestDeletion } from '../../../test/support/carePlanFlows';
import { createEntitlement, createSpecialDay } from '../../../test/support/factories';

const SAVED_DAY = createSpecialDay({ label: 'Anniversary', month: 6 });
const EMPTY_TITLE = 'Add a day that matters.';

async function typeNewLabel({ pressButton }) {
  await pressButton('Add a day');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Birthday');
}

async function addBirthday(app) {
  await typeNewLabel(app);
  await app.pressRole('radio', 'March');
  await app.pressButton('Save');
}

test('lists a new day in the order of what comes next', async () => {
  await addBirthday(await openSpecialDays({ specialDays: [SAVED_DAY] }));

  const cards = screen.getAllByRole('button', { name: /Heads-up on$/ });
  expect(cards.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Birthday, March, Sometime in the month, Heads-up on',
    'Anniversary, June, Middle of the month, Heads-up on',
  ]);
});

test('disables Save without a month and says why', async () => {
  await typeNewLabel(await openSpecialDays());

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('To save, choose a month.')).toBeOnTheScreen();
});

test('asks before discarding a typed label', async () => {
  const app = await openSpecialDays();
  await typeNewLabel(app);

  await app.pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows an error and keeps the label when the write fails', async () => {
  const app = await openSpecialDays();
  app.services.database.failWrites();

  await addBirthday(app);

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Birthday')).toBeOnTheScreen();
});

test('edits the window and the heads-up of a saved day', async () => {
  const { pressButton, pressRole, readData } = await openSpecialDays({ specialDays: [SAVED_DAY] });

  await pressButton(/^Anniversary/);
  await pressRole('radio', 'Late');
  await pressRole('switch', 'Heads-up');
  await pressButton('Save');

  expect(readData().specialDays).toEqual([{ ...SAVED_DAY, window: 'late', headsUp: false }]);
});

test('deletes a day from its form', async () => {
  const { pressButton } = await openSpecialDays({ specialDays: [SAVED_DAY] });
  await pressButton(/^Anniversary/);

  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
});

test('deletes a day through its accessibility action', async () => {
  const { pressButton, readData } = await openSpecialDays({ specialDays: [SAVED_DAY] });

  await requestDeletion(/^Anniversary/);
  await pressButton('Delete');

  expect(readData().specialDays).toEqual([]);
});

test('shows the permission banner after a Pro user denies notifications', async () => {
  const app = await openSpecialDays({ entitlement: createEntitlement() });
  app.services.notifications.isPermitted = false;

  await addBirthday(app);

  expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
});

test('offers the monthly heads-up to a free user', async () => {
  const { pressButton } = await openSpecialDays({ specialDays: [SAVED_DAY] });

  await pressButton(/^Monthly heads-up with Pro/);

  expect(screen.getByText(/when a month has a special day/)).toBeOnTheScreen();
});

test('makes no offer to a Pro user', async () => {
  await openSpecialDays({ specialDays: [SAVED_DAY], entitlement: createEntitlement() });

  expect(screen.queryByText('Monthly heads-up with Pro')).not.toBeOnTheScreen();
});
