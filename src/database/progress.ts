import type { CalendarDate } from '../domain/calendar';
import type { Kind } from '../domain/enums';
import type { KindByDate } from '../domain/progress/acts';
import type { Database } from '../services/Database';

export function hasAnyCheckIn(database: Database): boolean {
  return database.execute('SELECT 1 FROM checkIns LIMIT 1').length > 0;
}

/** Returns the kinds of the completed acts from `startDate` on. */
export function readKindByDate(database: Database, startDate: CalendarDate): KindByDate {
  const rows = database.execute(
    `SELECT date, kind FROM missions JOIN checkIns ON missionId = missions.id
     WHERE date >= ? AND outcome <> 'not_done' ORDER BY date`,
    [startDate],
  );
  return new Map(rows.map(({ date, kind }) => [date as CalendarDate, kind as Kind]));
}
