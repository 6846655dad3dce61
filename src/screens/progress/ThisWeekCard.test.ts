import { screen } from '@testing-library/react-native';
import { completeMission } from '../../../test/support/checkInFlows';
import { createDoneRecord, splitRecords } from '../../../test/support/factories';
import { renderApp } from '../../../test/support/renderApp';

test('shows the week so far once today is done', async () => {
  const app = await renderApp(splitRecords([createDoneRecord({ date: '2027-01-04' })]));

  await completeMission(app);

  expect(screen.getByRole('img', { name: /^Monday, 1 small act, Listening/ })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^Saturday, 1 small act/ })).toBeOnTheScreen();
});
