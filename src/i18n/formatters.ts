import type { CalendarDate, TimeOfDay } from '../domain/calendar';

const OPTIONS_BY_DATE_STYLE = {
  weekdayAndDate: { weekday: 'long', day: 'numeric', month: 'long' },
  dayAndMonth: { day: 'numeric', month: 'long' },
  dayAndShortMonth: { day: 'numeric', month: 'short' },
  fullDate: { day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof OPTIONS_BY_DATE_STYLE;

export interface Formatters {
  formatDate(date: CalendarDate, style: DateStyle): string;
  /** Formats day and month, and the year when it differs from that of `today`. */
  formatPastDate(date: CalendarDate, today: CalendarDate): string;
  formatTime(time: TimeOfDay): string;
  formatNumber(value: number): string;
}

export function createFormatters(formatTag: string, uses24HourClock: boolean): Formatters {
  // Constructing an Intl formatter is slow on Hermes, so each is created once, on first use.
  const dateFormats: Partial<Record<DateStyle | 'time', Intl.DateTimeFormat>> = {};
  let numberFormat: Intl.NumberFormat | undefined;

  // The inputs carry no zone, so they are parsed and formatted as UTC.
  function createDateFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    return new Intl.DateTimeFormat(`${formatTag}-u-ca-gregory`, { ...options, timeZone: 'UTC' });
  }

  function formatDate(date: CalendarDate, style: DateStyle): string {
    dateFormats[style] ??= createDateFormat(OPTIONS_BY_DATE_STYLE[style]);
    return dateFormats[style].format(new Date(date));
  }

  return {
    formatDate,
    formatPastDate(date, today) {
      const isSameYear = date.slice(0, 4) === today.slice(0, 4);
      return formatDate(date, isSameYear ? 'dayAndMonth' : 'fullDate');
    },
    formatTime(time) {
      dateFormats.time ??= createDateFormat({
        hour: 'numeric',
        minute: '2-digit',
        hourCycle: uses24HourClock ? 'h23' : 'h12',
      });
      return dateFormats.time.format(new Date(`1970-01-01T${time}:00Z`));
    },
    formatNumber(value) {
      numberFormat ??= new Intl.NumberFormat(formatTag);
      return numberFormat.format(value);
    },
  };
}
