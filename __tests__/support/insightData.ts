import { createSampleId } from '@/dev/sample-data/generateCheckIns';
import { addDays } from '@/lib/domain/calendarDate';
import type { CheckIn } from '@/lib/domain/checkIn';
import type { ChronotypeResult } from '@/lib/domain/chronotypeResult';

import { createCheckIn } from './checkIns';

/** A Wednesday, the same as the rendered app's. Domain tests import it without the renderer. */
export const END_DATE = '2026-06-03';

export const WOLF_RESULT: ChronotypeResult = {
  id: createSampleId(1),
  type: 'wolf',
  answers: [2, 2, 2, 2, 2],
  takenAt: '2026-05-01T10:00:00.000Z',
};

export function repeat<Value>(count: number, value: Value): Value[] {
  return Array.from({ length: count }, () => value);
}

/** Returns a check-in for each of `days` on consecutive dates, newest first from `endDate`. */
export function createNewestFirst(days: Partial<CheckIn>[], endDate = END_DATE) {
  return days.map((overrides, index) => createCheckIn(addDays(endDate, -index), overrides));
}
