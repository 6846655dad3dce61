import { screen } from '@testing-library/react-native';
import { completeMission } from '../../../test/support/checkInFlows';
import { createTestServices } from '../../../test/support/createTestServices';
import { createMission } from '../../../test/support/factories';
import { launchApp, renderApp } from '../../../test/support/renderApp';
import { getPrompt, PROMPTS } from '../../catalog/prompts';
import prompts from '../../i18n/locales/en/prompts.json';

test('shows the mission’s kind, duration and reason', async () => {
  const mission = createMission({ kind: 'repair' });

  await renderApp({ missions: [mission] });

  expect(screen.getByText('Repair')).toBeOnTheScreen();
  expect(
    screen.getByText(`About ${getPrompt(mission.promptId).durationMinutes} min`),
  ).toBeOnTheScreen();
  expect(screen.getByText(prompts[mission.promptId].reason)).toBeOnTheScreen();
});

test('replaces the prompt on "Another choice"', async () => {
  const mission = createMission();
  const { pressButton } = await renderApp({ missions: [mission] });

  await pressButton('Another choice');

  expect(screen.queryByText(prompts[mission.promptId].text)).not.toBeOnTheScreen();
});

test('keeps the count of alternates after a restart', async () => {
  const { pressButton, relaunchApp } = await renderApp();
  await pressButton('Another choice');

  await relaunchApp();

  expect(screen.getByText('1 left')).toBeOnTheScreen();
});

test('shows the skipped state after Skip', async () => {
  const { pressButton } = await renderApp();

  await pressButton('Skip');

  expect(screen.getByText('Skipped today')).toBeOnTheScreen();
});

test('restores the same mission on Undo', async () => {
  const mission = createMission();
  const { pressButton, readData } = await renderApp({ missions: [mission] });
  await pressButton('Skip');

  await pressButton('Undo');

  expect(readData().missions).toEqual([mission]);
});

test('ends the day after "Didn’t happen"', async () => {
  await completeMission(await renderApp(), { outcome: 'Didn’t happen' });

  expect(screen.getByText('Done for today')).toBeOnTheScreen();
});

test('does not offer yesterday’s mission once its topic is blocked', async () => {
  const { id: promptId, kind } = PROMPTS.find(({ topics }) => topics.includes('touch'));

  await renderApp({
    missions: [createMission({ date: '2027-01-08', promptId, kind })],
    settings: { blockedTopics: ['touch'] },
  });

  expect(screen.queryByText('Check in for yesterday')).not.toBeOnTheScreen();
});

test('creates the mission from the empty state once storage accepts writes', async () => {
  const services = await createTestServices();
  services.database.failWrites();
  const { pressButton } = await launchApp(services);
  services.database.stopFailing();

  await pressButton('Show today’s act');

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

test('a double tap on "Another choice" spends one alternate', async () => {
  const { user } = await renderApp();
  const button = screen.getByRole('button', { name: 'Another choice' });

  await user.press(button);
  await user.press(button);

  expect(screen.getByText('1 left')).toBeOnTheScreen();
});
