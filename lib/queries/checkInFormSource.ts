import { readCheckInByDate, readLatestCheckIns } from '@/lib/database/checkIns';
import type { SqlConnection } from '@/lib/database/connection';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import type { CheckIn } from '@/lib/domain/checkIn';

const RECENT_CHECK_IN_COUNT = 14;

export interface CheckInFormSource {
  date: CalendarDate;
  storedCheckIn: CheckIn | null;
  /** Newest first. They supply "Same as last time", the meal count and the pickers' start values. */
  recentCheckIns: CheckIn[];
}

export async function readCheckInFormSource(
  connection: SqlConnection,
  date: CalendarDate,
): Promise<CheckInFormSource> {
  return {
    date,
    storedCheckIn: await readCheckInByDate(connection, date),
    recentCheckIns: await readLatestCheckIns(connection, RECENT_CHECK_IN_COUNT),
  };
}
