import type { CalendarDate } from '../domain/calendar';
import type { DayRecord } from '../domain/history';
import type { Database } from '../services/Database';
import { checkInsTable } from './checkIns';
import { missionsTable } from './missions';

/** Returns the records from `startDate` to `endDate` inclusive, in date order. */
export function readDayRecords(
  database: Database,
  startDate: CalendarDate,
  endDate: CalendarDate = '9999-12-31',
): DayRecord[] {
  const range = [startDate, endDate];
  const checkIns = checkInsTable.selectRows(
    database,
    'JOIN missions ON missions.id = missionId WHERE date BETWEEN ? AND ?',
    range,
  );
  const checkInByMissionId = new Map(checkIns.map((checkIn) => [checkIn.missionId, checkIn]));
  return missionsTable
    .selectRows(database, 'WHERE date BETWEEN ? AND ? ORDER BY date', range)
    .map((mission) => ({ mission, checkIn: checkInByMissionId.get(mission.id) ?? null }));
}

export function readDayRecord(database: Database, date: CalendarDate): DayRecord | undefined {
  return readDayRecords(database, date, date)[0];
}
