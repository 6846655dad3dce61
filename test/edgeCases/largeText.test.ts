import { screen } from '@testing-library/react-native';
import { setPhoneWindow } from '../setup/window';
import { BACKUP_V1_TEXT } from '../support/backupFixture';
import { startFlow } from '../support/helpFlows';
import { openProSheet } from '../support/proFlows';
import { renderApp } from '../support/renderApp';
import { openSettings, pickFile } from '../support/settingsFlows';

beforeEach(() => setPhoneWindow({ fontScale: 2 }));

test('Today keeps its Skip button', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});

test('a Help card shows the crisis link as an icon', async () => {
  await startFlow();

  expect(screen.getByRole('button', { name: 'Crisis or feeling unsafe' })).not.toHaveTextContent(
    /Crisis/,
  );
});

test('the Pro sheet keeps its Subscribe button', async () => {
  await openProSheet();

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

test('the import confirmation labels each record count', async () => {
  await pickFile(await openSettings(), BACKUP_V1_TEXT);

  expect(screen.getAllByText(/^In the backup: \d/)).toHaveLength(5);
});
