import { screen } from '@testing-library/react-native';
import { createSpecialDay } from '../../../test/support/factories';
import { renderApp } from '../../../test/support/renderApp';

const specialDays = [createSpecialDay({ label: 'Anniversary', month: 1, window: 'mid' })];

test.each(['Today', 'Care Plan'])('%s gives the timing without the label', async (tabName) => {
  const { openTab } = await renderApp({ specialDays });

  await openTab(tabName);

  expect(screen.getByText('Later this month. Check in with them.')).toBeOnTheScreen();
  expect(screen.queryByText(/Anniversary/)).not.toBeOnTheScreen();
});

test('disappears once the window has passed', async () => {
  const { resumeApp } = await renderApp({ specialDays });

  await resumeApp('2027-01-21T09:00:00Z');

  expect(screen.queryByText('A special day is near')).not.toBeOnTheScreen();
});

test('opens the list', async () => {
  const { pressButton } = await renderApp({ specialDays });

  await pressButton(/^A special day is near/);

  expect(screen.getByText('Anniversary')).toBeOnTheScreen();
});
