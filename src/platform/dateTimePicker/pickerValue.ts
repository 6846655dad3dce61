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

/** Returns the picked `date` as `YYYY-MM-DD` or `HH:mm`. */
export function formatPickedValue(mode: Mode, date: Date): string {
  const timestamp = date.toISOString();
  return mode === 'date' ? timestamp.slice(0, 10) : timestamp.slice(11, 16);
}
