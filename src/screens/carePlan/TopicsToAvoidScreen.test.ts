import { screen } from '@testing-library/react-native';
import { createCareItem } from '../../../test/support/factories';
import { openSettings } from '../../../test/support/settingsFlows';

async function openTopicsToAvoid(options) {
  const app = await openSettings(options);
  await app.pressButton(/^Topics to avoid/);
  return app;
}

test('blocks a topic for a free user', async () => {
  const { pressRole, readData } = await openTopicsToAvoid();

  await pressRole('switch', 'Money');

  expect(readData().settings.blockedTopics).toEqual(['money']);
});

test('unblocks one topic and keeps the others', async () => {
  const { pressRole, readData } = await openTopicsToAvoid({
    settings: { blockedTopics: ['money', 'food'] },
  });

  await pressRole('switch', 'Money');

  expect(readData().settings.blockedTopics).toEqual(['food']);
});

test('shows the boundary that blocks a topic in place of its switch', async () => {
  const boundary = createCareItem({
    category: 'boundary',
    partnerWords: 'No selfies',
    topics: ['photos'],
  });
  await openTopicsToAvoid({ careItems: [boundary] });

  expect(screen.getByText('“No selfies”')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Photos' })).not.toBeOnTheScreen();
});

test('leaves the switch off when the write fails', async () => {
  const { pressRole, services } = await openTopicsToAvoid();
  services.database.failWrites();

  await pressRole('switch', 'Money');

  expect(screen.getByRole('switch', { name: 'Money' })).not.toBeChecked();
});
