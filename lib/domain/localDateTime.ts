import { addDays, type CalendarDate } from './calendarDate';
import type { ClockTime } from './clockTime';

export interface LocalDateTime {
  date: CalendarDate;
  time: ClockTime;
}

// Constructing a formatter is slow on Hermes, so each time zone keeps one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/**
 * Returns the wall-clock date and time of `instant` in the IANA zone `timeZone`. The local getters
 * of `Date` are unsuitable: Hermes keeps a stale UTC offset after the device changes zone.
 */
export function toLocalDateTime(instant: Date, timeZone: string): LocalDateTime {
  const parts = getFormatter(timeZone).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

function toWallClockMs({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/**
 * Returns the instant at which clocks in `timeZone` show `localDateTime`. Around a clock change, a
 * repeated time resolves to its first occurrence, and a skipped time moves forward by the change.
 */
export function toInstant({ date, time }: LocalDateTime, timeZone: string): Date {
  const wallClockMs = toWallClockMs({ date, time });
  const getOffsetMs = (instantMs: number): number =>
    toWallClockMs(toLocalDateTime(new Date(instantMs), timeZone)) - instantMs;

  const earlierOffsetMs = getOffsetMs(toWallClockMs({ date: addDays(date, -1), time }));
  const laterOffsetMs = getOffsetMs(toWallClockMs({ date: addDays(date, 1), time }));
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs) === offsetMs,
  );
  return new Date(wallClockMs - (validOffsetMs ?? earlierOffsetMs));
}
