import { fireEvent, screen } from '@testing-library/react-native';
import arabic from '../../src/i18n/locales/ar/ui.json';
import { formatPickedValue } from '../../src/platform/dateTimePicker/pickerValue';
import { exportBackup, pickBackup } from '../../src/store/commands/backup';
import { createStore } from '../../src/store/createStore';
import { renderApp } from '../support/renderApp';

async function pickTimeInArabic() {
  const app = await renderApp({ languageTags: ['ar-EG'], settings: { reminderOn: true } });
  await app.pressButton(arabic.common.settings);
  await app.pressButton(/١٨:٠٠/);
  const pickedTime = formatPickedValue('time', new Date('2000-01-01T20:30Z'));
  await fireEvent.changeText(screen.getByLabelText('time picker'), pickedTime);
  return app;
}

test('a reminder shown as ٢٠:٣٠ is stored as 20:30', async () => {
  const { readData } = await pickTimeInArabic();

  expect(screen.getByText('٢٠:٣٠')).toBeOnTheScreen();
  expect(readData().settings.reminderTime).toBe('20:30');
});

test('a backup made after picking that time is valid for import', async () => {
  const store = createStore((await pickTimeInArabic()).services);

  await exportBackup(store);

  expect((await pickBackup(store)).status).toBe('valid');
});
