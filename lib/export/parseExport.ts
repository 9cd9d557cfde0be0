import * as v from 'valibot';

import { SCHEMA_VERSION } from '@/lib/database/migrations';
import { checkInSchema, type CheckIn } from '@/lib/domain/checkIn';
import { chronotypeResultSchema, type ChronotypeResult } from '@/lib/domain/chronotypeResult';
import { settingsSchema } from '@/lib/domain/settings';
import { calendarDateSchema } from '@/lib/domain/valueSchemas';
import type { PickedFile } from '@/lib/services/services';

import { RestoreError, type RecordProblem } from './RestoreError';

export const MAX_EXPORT_MEGABYTES = 25;

/** The parts of an export that a restore uses. */
export interface ParsedExport {
  checkIns: CheckIn[];
  chronotypeResults: ChronotypeResult[];
  celebratedAt: string | null;
}

/** The keys that identify an export of any version. */
const headerSchema = v.object({
  exportedAt: v.string(),
  schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
  checkIns: v.unknown(),
});

const bodySchema = v.object({
  settings: v.looseObject({}),
  chronotype: v.array(v.unknown()),
  checkIns: v.array(v.unknown()),
});

const datedRecordSchema = v.object({ date: calendarDateSchema });

function parseJson(text: string): unknown {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') throw new RestoreError({ kind: 'empty' });
  try {
    return JSON.parse(json);
  } catch {
    throw new RestoreError({ kind: json.startsWith('{') ? 'malformedJson' : 'notJson' });
  }
}

function getIssueKey([issue]: [v.BaseIssue<unknown>, ...unknown[]]): string | undefined {
  return issue.path?.[0].key as string | undefined;
}

function parseTopLevel<Output>(schema: v.GenericSchema<unknown, Output>, json: unknown): Output {
  const result = v.safeParse(schema, json);
  if (!result.success)
    throw new RestoreError({ kind: 'notAnExport', key: getIssueKey(result.issues) });
  return result.output;
}

/** Throws for the first record that fails `schema` or repeats a value of `uniqueFields`. */
function parseRecords<Output>(
  recordType: RecordProblem['recordType'],
  records: unknown[],
  schema: v.GenericSchema<unknown, Output>,
  uniqueFields: (keyof Output & string)[],
): Output[] {
  const seenKeys = new Set<string>();
  return records.map((record, index) => {
    const createError = (kind: RecordProblem['kind'], field?: string): RestoreError => {
      const date = v.is(datedRecordSchema, record) ? record.date : undefined;
      return new RestoreError({ kind, recordType, index, date, field });
    };

    const result = v.safeParse(schema, record, { abortEarly: true });
    if (!result.success) throw createError('invalidRecord', getIssueKey(result.issues));
    for (const field of uniqueFields) {
      const key = `${field}=${result.output[field]}`;
      if (seenKeys.has(key)) throw createError('duplicateRecord', field);
      seenKeys.add(key);
    }
    return result.output;
  });
}

/** Ignores unknown keys and reads absent optional keys as null. Throws `RestoreError`. */
export function parseExport(text: string): ParsedExport {
  const json = parseJson(text);
  const { schemaVersion } = parseTopLevel(headerSchema, json);
  if (schemaVersion > SCHEMA_VERSION) throw new RestoreError({ kind: 'newerVersion' });
  const document = parseTopLevel(bodySchema, json);

  const [settings] = parseRecords(
    'settings',
    [document.settings],
    v.pick(settingsSchema, ['celebratedAt']),
    [],
  );
  return {
    checkIns: parseRecords('checkIn', document.checkIns, checkInSchema, ['date', 'id']),
    chronotypeResults: parseRecords(
      'chronotypeResult',
      document.chronotype,
      chronotypeResultSchema,
      ['id'],
    ),
    celebratedAt: settings?.celebratedAt ?? null,
  };
}

/** Checks the size of `file` before reading it, and releases it in every case. */
export async function readExportFile(file: PickedFile): Promise<ParsedExport> {
  try {
    if (file.sizeBytes > MAX_EXPORT_MEGABYTES * 1_000_000)
      throw new RestoreError({ kind: 'tooLarge' });
    return parseExport(await file.readText());
  } finally {
    await Promise.allSettled([file.release()]);
  }
}
