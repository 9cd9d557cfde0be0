import { readCheckInsInRange } from '@/lib/database/checkIns';
import type { SqlConnection } from '@/lib/database/connection';
import { getMonthEnd, type CalendarMonth } from '@/lib/domain/calendarMonth';
import type { CheckIn } from '@/lib/domain/checkIn';

export interface MonthCheckIns {
  month: CalendarMonth;
  checkIns: CheckIn[];
}

export async function readMonthCheckIns(
  connection: SqlConnection,
  month: CalendarMonth,
): Promise<MonthCheckIns> {
  return { month, checkIns: await readCheckInsInRange(connection, month, getMonthEnd(month)) };
}
