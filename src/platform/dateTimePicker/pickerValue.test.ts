import { createFormatters } from '../../i18n/formatters';
import { formatPickedValue, getPickerOptions } from './pickerValue';

test.each([
  ['date', '2027-01-09'],
  ['time', '00:05'],
])('an unchanged %s picker returns %s', (mode, value) => {
  expect(formatPickedValue(mode, getPickerOptions(mode, value).value)).toBe(value);
});

test('a time that is displayed with Arabic digits is returned with ASCII digits', () => {
  const time = formatPickedValue('time', new Date('2000-01-01T20:30Z'));

  expect(createFormatters('ar-EG', true).formatTime(time)).toBe('٢٠:٣٠');
  expect(time).toBe('20:30');
});
