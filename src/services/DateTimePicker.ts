import type { ComponentType } from 'react';
import type { CalendarDate, TimeOfDay } from '../domain/calendar';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: CalendarDate | TimeOfDay;
  maximumDate?: CalendarDate;
  onConfirm(value: CalendarDate | TimeOfDay): void;
  onCancel(): void;
}

/** A modal picker that is open for as long as it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
