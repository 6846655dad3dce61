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

test('a date after maximumDate is clamped to it', () => {
  expect(formatPickedValue('date', new Date('2027-01-10T12:00Z'), '2027-01-09')).toBe('2027-01-09');
});
