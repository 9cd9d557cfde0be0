import { addDays, getWeekdayIndex, listDatesEndingOn } from '@/lib/domain/calendarDate';
import { toInstant, toLocalDateTime } from '@/lib/domain/localDateTime';
import { planTriggers } from '@/lib/notifications/planTriggers';

const timeZone = 'Europe/Berlin';
const time = '20:00';

/** Returns the local firing times on each of the 91 days that start with `today`. */
function expandTriggers(today: string, saveTime: string, skipToday = true) {
  const now = toInstant({ date: today, time: saveTime }, timeZone);
  const triggers = planTriggers({ time, skipToday, now, timeZone });

  return listDatesEndingOn(addDays(today, 90), 91).map((date) =>
    triggers.flatMap((trigger) => {
      if (trigger.kind === 'date') {
        const firing = toLocalDateTime(trigger.instant, timeZone);
        return firing.date === date ? [firing.time] : [];
      }
      const matchesDate =
        trigger.kind === 'daily' || trigger.weekdayIndex === getWeekdayIndex(date);
      return matchesDate && (date > today || time > saveTime) ? [time] : [];
    }),
  );
}

// One date for each weekday, in the weeks before the spring and the autumn clock change.
describe.each([...listDatesEndingOn('2026-03-15', 7), ...listDatesEndingOn('2026-10-11', 7)])(
  'a save on %s',
  (today) => {
    describe.each(['12:00', '20:00', '21:00'])('at %s', (saveTime) => {
      const firingsByDay = expandTriggers(today, saveTime);

      test('fires no more today', () => {
        expect(firingsByDay[0]).toEqual([]);
      });

      test('fires once a day at 20:00 for eight weeks', () => {
        expect(firingsByDay.slice(1, 57)).toEqual(Array(56).fill(['20:00']));
      });

      test('fires at least six days a week after that', () => {
        const weeklyCounts = Array.from(
          { length: 28 },
          (_, index) => firingsByDay.slice(57 + index, 64 + index).flat().length,
        );

        expect(Math.min(...weeklyCounts)).toBeGreaterThanOrEqual(6);
      });
    });
  },
);

test('fires every day from today without a save', () => {
  expect(expandTriggers('2026-03-15', '12:00', false)).toEqual(Array(91).fill(['20:00']));
});
