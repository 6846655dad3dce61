import { screen } from '@testing-library/react-native';
import { createDoneRecord, splitRecords, TODAY } from '../../../test/support/factories';
import { renderApp } from '../../../test/support/renderApp';
import { addCalendarDays } from '../../domain/calendar';

/** Renders `recordCount` done days that end today and are `intervalDays` apart. */
function renderDoneDays({ recordCount, intervalDays = 1, lastBackupAt = null }) {
  const records = Array.from({ length: recordCount }, (_, index) =>
    createDoneRecord({ date: addCalendarDays(TODAY, -index * intervalDays) }),
  );
  return renderApp({ ...splitRecords(records), settings: { lastBackupAt } });
}

function queryOffer() {
  return screen.queryByRole('button', { name: /^Save a backup/ });
}

test.each([
  ['14 records and no backup', { recordCount: 14 }],
  ['14 records spread over a year', { recordCount: 14, intervalDays: 28 }],
  ['14 records since the last backup', { recordCount: 30, lastBackupAt: '2026-12-26T12:00:00Z' }],
])('is shown with %s', async (_name, options) => {
  await renderDoneDays(options);

  expect(queryOffer()).toBeOnTheScreen();
});

test.each([
  ['13 records and no backup', { recordCount: 13, intervalDays: 3 }],
  ['13 records since the last backup', { recordCount: 30, lastBackupAt: '2026-12-27T12:00:00Z' }],
])('is hidden with %s', async (_name, options) => {
  await renderDoneDays(options);

  expect(queryOffer()).not.toBeOnTheScreen();
});

test('exports with one tap', async () => {
  const { pressButton, services } = await renderDoneDays({ recordCount: 14 });

  await pressButton(/^Save a backup/);

  expect(JSON.parse(services.backupFiles.fileText).checkIns).toHaveLength(14);
});

test('is hidden after an export', async () => {
  const { pressButton } = await renderDoneDays({ recordCount: 14 });

  await pressButton(/^Save a backup/);

  expect(queryOffer()).not.toBeOnTheScreen();
});
