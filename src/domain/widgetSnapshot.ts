import type { CalendarDate } from './calendar';
import type { Kind, MissionStatus } from './enums';

/** What the widget draws on one date. All text is translated and contains no user input. */
export interface WidgetEntry {
  date: CalendarDate;
  kind: Kind;
  /** The main line: the prompt's widget text, or the done or skipped message. */
  promptShort: string;
  done: boolean;
  status: MissionStatus;
  kindLabel: string;
  accessibilityLabel: string;
}

/** The JSON document that both native widgets read. The top-level entry is today's. */
export interface WidgetSnapshot extends WidgetEntry {
  upcomingEntries: WidgetEntry[];
  /** Shown when no entry has the device's date. */
  invitation: string;
  isRightToLeft: boolean;
}
