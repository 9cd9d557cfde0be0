import { MAX_EXPORT_MEGABYTES } from '@/lib/export/parseExport';
import type { RecordProblem, RestoreProblem } from '@/lib/export/RestoreError';

interface ProblemText {
  title: string;
  message: string;
}

const FILE_PROBLEM_TEXTS: Record<
  Exclude<RestoreProblem['kind'], RecordProblem['kind'] | 'notAnExport'>,
  ProblemText
> = {
  tooLarge: {
    title: 'This file is too large',
    message: `It’s over ${MAX_EXPORT_MEGABYTES} MB, far more than any Daycrest export.`,
  },
  empty: {
    title: 'This file is empty',
    message: 'It may not have finished saving or downloading.',
  },
  notJson: {
    title: 'Not a Daycrest export',
    message: 'This isn’t a UTF-8 JSON file. Only a JSON export can be restored, not a CSV.',
  },
  malformedJson: {
    title: 'This file is cut off or damaged',
    message: 'It isn’t complete, valid JSON. Try another copy of the export.',
  },
  fileUnreadable: {
    title: 'Could not read this file',
    message: 'Check that it’s downloaded to this phone, then try again.',
  },
  databaseUnreadable: {
    title: 'Could not check this phone’s data',
    message: 'Choose the file again to retry.',
  },
  newerVersion: {
    title: 'Made by a newer Daycrest',
    message: 'Update the app, then restore this file again.',
  },
};

function describeRecord({ recordType, index, date }: RecordProblem): string {
  if (recordType === 'settings') return 'The settings entry';
  if (recordType === 'chronotypeResult') return `Quiz result number ${index + 1}`;
  return date ? `The check-in for ${date}` : `Check-in number ${index + 1}`;
}

/** Dates and fields are written as in the file, so that the user can search for them there. */
export function describeProblem(problem: RestoreProblem): ProblemText {
  switch (problem.kind) {
    case 'notAnExport':
      return {
        title: 'Not a Daycrest export',
        message: `It has no valid ${problem.key ? `“${problem.key}”` : 'content'}, so it may come from another app.`,
      };
    case 'invalidRecord':
      return {
        title: 'An entry is invalid',
        message: `${describeRecord(problem)} ${problem.field ? `has a missing or invalid “${problem.field}”` : 'has no fields'}.`,
      };
    case 'duplicateRecord':
      return {
        title: 'An entry appears twice',
        message: `${describeRecord(problem)} has the same “${problem.field}” as another one.`,
      };
    default:
      return FILE_PROBLEM_TEXTS[problem.kind];
  }
}
