import { screen } from '@testing-library/react-native';
import { BACKUP_V1_TEXT, V1_USER_DATA } from '../support/backupFixture';
import { pickFile, openSettings } from '../support/settingsFlows';

test('a corrupted file shows an error and leaves the data unchanged', async () => {
  const app = await openSettings(V1_USER_DATA);
  const expectedData = app.readData();

  await pickFile(app, BACKUP_V1_TEXT.slice(0, 2000));

  expect(screen.getByRole('heading', { name: 'This file can’t be imported' })).toBeOnTheScreen();
  expect(app.readData()).toEqual(expectedData);
});
