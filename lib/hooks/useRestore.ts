import { useState } from 'react';

import { readExportFile, type ParsedExport } from '@/lib/export/parseExport';
import { applyRestorePlan, hasChanges, planRestore, type RestorePlan } from '@/lib/export/restore';
import { RestoreError, type RestoreProblem } from '@/lib/export/RestoreError';
import { useServices } from '@/lib/services/ServicesContext';

import { useDatabaseContext } from './DatabaseContext';
import { useDatabaseWrite } from './useDatabaseWrite';
import { useToast } from './useToast';

export type RestoreState =
  | { step: 'start' | 'reading' | 'upToDate' }
  | { step: 'rejected'; problem: RestoreProblem }
  | { step: 'preview' | 'done'; plan: RestorePlan }
  | { step: 'writing'; plan: RestorePlan; writtenCount: number };

interface Restore {
  state: RestoreState;
  chooseFile: () => Promise<void>;
  confirmRestore: (plan: RestorePlan) => Promise<void>;
}

export function useRestore(): Restore {
  const { fileService } = useServices();
  const database = useDatabaseContext();
  const writeDatabase = useDatabaseWrite();
  const displayToast = useToast();
  const [state, setState] = useState<RestoreState>({ step: 'start' });

  function rejectFile(
    error: unknown,
    unexpectedErrorKind: 'fileUnreadable' | 'databaseUnreadable',
  ): void {
    const problem = error instanceof RestoreError ? error.problem : { kind: unexpectedErrorKind };
    setState({ step: 'rejected', problem });
  }

  async function previewExport(parsedExport: ParsedExport): Promise<void> {
    try {
      const plan = await database.read((connection) => planRestore(connection, parsedExport));
      setState(hasChanges(plan) ? { step: 'preview', plan } : { step: 'upToDate' });
    } catch (error) {
      rejectFile(error, 'databaseUnreadable');
    }
  }

  async function chooseFile(): Promise<void> {
    try {
      const pickedFile = await fileService.pickJsonFile();
      if (!pickedFile) return;
      setState({ step: 'reading' });
      await previewExport(await readExportFile(pickedFile));
    } catch (error) {
      rejectFile(error, 'fileUnreadable');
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
      displayToast('Nothing was restored, try again');
    }
  }

  return { state, chooseFile, confirmRestore };
}
