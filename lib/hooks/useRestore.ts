import { useState } from 'react';

import { readExportFile } from '@/lib/export/parseExport';
import { applyRestorePlan, hasChanges, planRestore, type RestorePlan } from '@/lib/export/restore';
import { RestoreError, type RestoreProblem } from '@/lib/export/RestoreError';
import { useServices } from '@/lib/services/ServicesContext';

import { useDatabaseQueue } from './DatabaseContext';
import { useDatabaseWrite } from './useDatabaseWrite';
import { useToast } from './useToast';

export type RestoreState =
  | { step: 'start' | 'reading' | 'upToDate' }
  /** `problem` is null when the file or the database could not be read. */
  | { step: 'rejected'; problem: RestoreProblem | null }
  | { step: 'preview' | 'done'; plan: RestorePlan }
  | { step: 'writing'; plan: RestorePlan; writtenCount: number };

interface Restore {
  state: RestoreState;
  chooseFile: () => Promise<void>;
  confirmRestore: (plan: RestorePlan) => Promise<void>;
}

export function useRestore(): Restore {
  const { fileService } = useServices();
  const database = useDatabaseQueue();
  const writeDatabase = useDatabaseWrite();
  const displayToast = useToast();
  const [state, setState] = useState<RestoreState>({ step: 'start' });

  async function chooseFile(): Promise<void> {
    try {
      const pickedFile = await fileService.pickJsonFile();
      if (!pickedFile) return;
      setState({ step: 'reading' });
      const parsedExport = await readExportFile(pickedFile);
      const plan = await database.read((connection) => planRestore(connection, parsedExport));
      setState(hasChanges(plan) ? { step: 'preview', plan } : { step: 'upToDate' });
    } catch (error) {
      setState({ step: 'rejected', problem: error instanceof RestoreError ? error.problem : null });
    }
  }

  async function confirmRestore(plan: RestorePlan): Promise<void> {
    const reportProgress = (writtenCount: number): void =>
      setState({ step: 'writing', plan, writtenCount });
    reportProgress(0);
    try {
      await writeDatabase((connection) => applyRestorePlan(connection, plan, reportProgress));
      setState({ step: 'done', plan });
    } catch {
      setState({ step: 'preview', plan });
      displayToast('Could not restore, try again. Nothing was changed.');
    }
  }

  return { state, chooseFile, confirmRestore };
}
