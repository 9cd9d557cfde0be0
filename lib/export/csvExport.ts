import { unparse } from 'papaparse';

import { CHECK_IN_FIELDS, type CheckIn } from '@/lib/domain/checkIn';
import { MINUTES_PER_HOUR } from '@/lib/domain/clockTime';
import { computeSleepMinutes } from '@/lib/domain/sleep';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would evaluate. It gets a leading apostrophe. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;

export function serializeCsvExport(checkIns: CheckIn[]): string {
  const rows = checkIns.map((checkIn) => [
    ...CHECK_IN_FIELDS.map((field) => checkIn[field]),
    Number((computeSleepMinutes(checkIn) / MINUTES_PER_HOUR).toFixed(2)),
  ]);
  return (
    BYTE_ORDER_MARK +
    unparse([[...CHECK_IN_FIELDS, 'sleepHours'], ...rows], { escapeFormulae: FORMULA_PATTERN })
  );
}
