import type { CalendarDate } from '../domain/calendar';
import type { Kind } from '../domain/enums';
import type { Database } from '../services/Database';

/** A check-in's note, with the date and kind of its mission. */
export type Note = { date: CalendarDate; kind: Kind; text: string };

/** Returns up to `maxCount` notes dated before `beforeDate`, newest first. */
export function readNotes(
  database: Database,
  maxCount: number,
  beforeDate: CalendarDate = '9999-12-31',
): Note[] {
  return database.execute(
    `SELECT date, kind, note AS text FROM missions JOIN checkIns ON missionId = missions.id
     WHERE date < ? AND note <> '' ORDER BY date DESC LIMIT ?`,
    [beforeDate, maxCount],
  ) as Note[];
}
