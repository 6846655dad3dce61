import { screen } from '@testing-library/react-native';
import prompts from '../../src/i18n/locales/en/prompts.json';
import { completeMission } from '../support/checkInFlows';
import { renderApp } from '../support/renderApp';

test('after midnight with the app closed, the widget shows the mission that the app then creates', async () => {
  const app = await renderApp();
  await completeMission(app);
  const entry = app.services.widget.snapshot.upcomingEntries.find(
    ({ date }) => date === '2027-01-10',
  );

  app.services.clock.setTime('2027-01-10T00:01Z');
  await app.relaunchApp();

  const { kind, promptId } = app.readData().missions[1];
  expect(entry).toMatchObject({ kind, promptShort: prompts[promptId].widgetText, done: false });
});

test.each(['widget', 'notifications'])(
  'a press reported by the %s service opens Today',
  async (serviceName) => {
    const { emitPress, openTab, pressButton } = await renderApp();
    await openTab('Help');
    await pressButton('Settings');

    await emitPress(serviceName);

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  },
);
