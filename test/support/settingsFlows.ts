import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

export async function openSettings(options) {
  const app = await renderApp(options);
  await app.pressButton('Settings');
  return app;
}

export async function exportFile({ pressButton }) {
  await pressButton(/^Export a backup/);
  await pressButton('Choose where to save');
}

export async function pickFile({ pressButton, services }, fileText) {
  services.backupFiles.fileText = fileText;
  await pressButton('Import a backup');
}

export async function importFile(app, fileText) {
  await pickFile(app, fileText);
  await app.pressButton('Replace all data');
}

export async function importFileOnFirstRun(app, fileText) {
  await app.pressButton('Continue');
  await app.pressButton('Continue');
  await pickFile(app, fileText);
  await app.pressButton('Import');
}

export async function typeDeleteConfirmation({ pressButton }, text) {
  await pressButton('Delete all data');
  await fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
}

export async function confirmDeleteAllData(app) {
  await typeDeleteConfirmation(app, 'DELETE');
  await app.pressButton('Delete all data');
}
