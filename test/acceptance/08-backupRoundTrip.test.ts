import { V1_USER_DATA } from '../support/backupFixture';
import { completeMission } from '../support/checkInFlows';
import { renderApp } from '../support/renderApp';
import { confirmDeleteAllData, exportFile, importFileOnFirstRun } from '../support/settingsFlows';

test('all records come back identical after export, deletion and import', async () => {
  const app = await renderApp(V1_USER_DATA);
  await completeMission(app);
  await app.pressButton('Settings');
  await exportFile(app);
  const expectedData = app.readData();
  await confirmDeleteAllData(app);
  expect(app.readData().missions).toEqual([]);

  await importFileOnFirstRun(app, app.services.backupFiles.fileText);

  expect(app.readData()).toEqual(expectedData);
});
