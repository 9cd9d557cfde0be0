import { readLatestCheckIns } from '@/lib/database/checkIns';
import type { SqlConnection } from '@/lib/database/connection';
import { addDays, type CalendarDate } from '@/lib/domain/calendarDate';
import type { CheckIn } from '@/lib/domain/checkIn';

const PAGE_SIZE = 30;

/** Returns check-ins newest first. The first page has no `endDate`. */
export function readHistoryPage(
  connection: SqlConnection,
  endDate?: CalendarDate,
): Promise<CheckIn[]> {
  return readLatestCheckIns(connection, PAGE_SIZE, endDate);
}

/** Returns undefined when `page` is the last one. */
export function getNextPageEndDate(page: CheckIn[]): CalendarDate | undefined {
  const lastCheckIn = page[PAGE_SIZE - 1];
  return lastCheckIn && addDays(lastCheckIn.date, -1);
}
