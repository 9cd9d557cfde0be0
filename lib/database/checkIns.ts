import * as v from 'valibot';

import type { CalendarDate } from '@/lib/domain/calendarDate';
import { CHECK_IN_FIELDS, checkInSchema, type CheckIn } from '@/lib/domain/checkIn';

import {
  readScalar,
  toSqlValue,
  type SqlConnection,
  type SqlRow,
  type SqlValue,
} from './connection';

const MAX_DATE: CalendarDate = '9999-12-31';

/** An edit keeps the stored `id` and `createdAt`. */
const EDITABLE_FIELDS = CHECK_IN_FIELDS.filter((field) => field !== 'id' && field !== 'createdAt');

async function selectCheckIns(
  connection: SqlConnection,
  clauses: string,
  parameters: SqlValue[],
): Promise<CheckIn[]> {
  const rows = await connection.getAllAsync<SqlRow>(
    `SELECT * FROM check_ins ${clauses}`,
    parameters,
  );
  return rows.map((row) =>
    v.parse(checkInSchema, {
      ...row,
      morningLight: row.morningLight === null ? null : row.morningLight === 1,
    }),
  );
}

async function insertOrUpdateCheckIns(
  connection: SqlConnection,
  checkIns: CheckIn[],
  updatedFields: (keyof CheckIn)[],
): Promise<void> {
  const rowPlaceholder = `(${CHECK_IN_FIELDS.map(() => '?').join()})`;
  await connection.runAsync(
    `INSERT INTO check_ins (${CHECK_IN_FIELDS.join()})
     VALUES ${checkIns.map(() => rowPlaceholder).join()}
     ON CONFLICT (date) DO UPDATE
     SET ${updatedFields.map((field) => `${field} = excluded.${field}`).join()}`,
    checkIns.flatMap((checkIn) => CHECK_IN_FIELDS.map((field) => toSqlValue(checkIn[field]))),
  );
}

export async function readCheckInByDate(
  connection: SqlConnection,
  date: CalendarDate,
): Promise<CheckIn | null> {
  const [checkIn] = await selectCheckIns(connection, 'WHERE date = ?', [date]);
  return checkIn ?? null;
}

/** Returns the check-ins from `startDate` through `endDate`, oldest first. */
export function readCheckInsInRange(
  connection: SqlConnection,
  startDate: CalendarDate,
  endDate: CalendarDate,
): Promise<CheckIn[]> {
  return selectCheckIns(connection, 'WHERE date BETWEEN ? AND ? ORDER BY date', [
    startDate,
    endDate,
  ]);
}

/** Returns up to `limit` check-ins dated `endDate` or earlier, newest first. */
export function readLatestCheckIns(
  connection: SqlConnection,
  limit: number,
  endDate: CalendarDate = MAX_DATE,
): Promise<CheckIn[]> {
  return selectCheckIns(connection, 'WHERE date <= ? ORDER BY date DESC LIMIT ?', [endDate, limit]);
}

/** Returns every check-in, oldest first. Only export and restore may read the whole table. */
export function readAllCheckIns(connection: SqlConnection): Promise<CheckIn[]> {
  return selectCheckIns(connection, 'ORDER BY date', []);
}

/** Returns every date, ascending. One JSON value crosses the native bridge faster than N rows. */
export async function readCheckInDates(connection: SqlConnection): Promise<CalendarDate[]> {
  const datesJson = await readScalar<string>(
    connection,
    'SELECT json_group_array(date) FROM (SELECT date FROM check_ins ORDER BY date)',
  );
  return JSON.parse(datesJson) as CalendarDate[];
}

export function readCheckInCount(connection: SqlConnection): Promise<number> {
  return readScalar<number>(connection, 'SELECT count(*) FROM check_ins');
}

/** Counts the check-ins created after `timestamp`, or all for null, stopping at `limit`. */
export function readCountCreatedAfter(
  connection: SqlConnection,
  timestamp: string | null,
  limit: number,
): Promise<number> {
  return readScalar<number>(
    connection,
    'SELECT count(*) FROM (SELECT 1 FROM check_ins WHERE createdAt > ? LIMIT ?)',
    [timestamp ?? '', limit],
  );
}

/** Inserts `checkIn`, or edits the check-in of its date and keeps that `id` and `createdAt`. */
export function upsertCheckIn(connection: SqlConnection, checkIn: CheckIn): Promise<void> {
  return insertOrUpdateCheckIns(connection, [checkIn], EDITABLE_FIELDS);
}

/** 200 rows bind 4,600 parameters, below SQLite's limit of 32,766. */
const REPLACE_BATCH_SIZE = 200;

/** Stores every field of `checkIns`, replacing the check-ins that have the same dates. */
export async function replaceCheckIns(
  connection: SqlConnection,
  checkIns: CheckIn[],
  onProgress?: (writtenCount: number) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < checkIns.length; startIndex += REPLACE_BATCH_SIZE) {
    const batch = checkIns.slice(startIndex, startIndex + REPLACE_BATCH_SIZE);
    await insertOrUpdateCheckIns(connection, batch, CHECK_IN_FIELDS);
    onProgress?.(startIndex + batch.length);
  }
}

export async function deleteCheckInByDate(
  connection: SqlConnection,
  date: CalendarDate,
): Promise<void> {
  await connection.runAsync('DELETE FROM check_ins WHERE date = ?', [date]);
}
