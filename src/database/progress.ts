import type { CalendarDate } from '../domain/calendar';
import type { Kind } from '../domain/enums';
import type { KindByDate } from '../domain/progress/acts';
import type { Database } from '../services/Database';

export function hasAnyCheckIn(database: Database): boolean {
  return database.execute('SELECT 1 FROM checkIns LIMIT 1').length > 0;
}

/** Returns the kinds of the completed acts from `startDate` on. */
export function readKindByDate(database: Database, startDate: CalendarDate): KindByDate {
  const [row] = database.execute(
    `SELECT json_group_object(date, kind) AS json
     FROM missions JOIN checkIns ON missionId = missions.id
     WHERE date >= ? AND outcome <> 'not_done'`,
    [startDate],
  );
  return new Map(Object.entries<Kind>(JSON.parse(String(row?.json))));
}
