import type { DateTimePickerProps } from '../../services/DateTimePicker';

type Mode = DateTimePickerProps['mode'];

interface PickerOptions {
  mode: Mode;
  value: Date;
  maximumDate: Date | undefined;
  timeZoneName: 'UTC';
}

/** The pickers run in UTC, so values depend on neither the zone, the calendar nor the digits. */
export function getPickerOptions(mode: Mode, value: string, maximumDate?: string): PickerOptions {
  return {
    mode,
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    maximumDate: maximumDate ? new Date(`${maximumDate}T12:00:00Z`) : undefined,
    timeZoneName: 'UTC',
  };
}

/**
 * Returns the picked `date` as `YYYY-MM-DD` or `HH:mm`. A date is clamped to `maximumDate`, because
 * Android applies that limit in the device's zone, which east of UTC enables one more day.
 */
export function formatPickedValue(mode: Mode, date: Date, maximumDate?: string): string {
  const timestamp = date.toISOString();
  if (mode === 'time') return timestamp.slice(11, 16);
  const pickedDate = timestamp.slice(0, 10);
  return maximumDate && pickedDate > maximumDate ? maximumDate : pickedDate;
}
