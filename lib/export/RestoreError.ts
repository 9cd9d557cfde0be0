type RecordType = 'checkIn' | 'chronotypeResult' | 'settings';

export interface RecordProblem {
  kind: 'invalidRecord' | 'duplicateRecord';
  recordType: RecordType;
  /** The record's index in its array. */
  index: number;
  /** Set for a check-in whose date is valid. */
  date?: string;
  /** Unset when the record is not an object. */
  field?: string;
}

export type RestoreProblem =
  | {
      kind:
        | 'tooLarge'
        | 'empty'
        | 'notJson'
        | 'malformedJson'
        | 'newerVersion'
        | 'fileUnreadable'
        | 'databaseUnreadable';
    }
  /** `key` is the first missing or invalid top-level key. Unset when the JSON is not an object. */
  | { kind: 'notAnExport'; key?: string }
  | RecordProblem;

/** The picked file cannot be restored, and nothing has been written. */
export class RestoreError extends Error {
  constructor(readonly problem: RestoreProblem) {
    super(`Export file rejected: ${JSON.stringify(problem)}`);
  }
}
