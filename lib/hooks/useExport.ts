import { useRef } from 'react';

import { readAllData } from '@/lib/database/allData';
import { writeSettings } from '@/lib/database/settings';
import { createExportFile, type ExportFormat } from '@/lib/export/exportFile';
import type { ShareOutcome } from '@/lib/services/services';
import { useServices } from '@/lib/services/ServicesContext';

import { useDatabaseContext } from './DatabaseContext';
import { useToday } from './useClock';
import { useDatabaseWrite } from './useDatabaseWrite';
import { useToast } from './useToast';

/** A timer ends the double-tap lock, because the share sheet's promise may never settle on iOS. */
const REPEAT_LOCK_MS = 1500;

/** Returns a function that hands all data to the share sheet. It never rejects. */
export function useExport(): (format: ExportFormat) => Promise<void> {
  const { clock, fileService } = useServices();
  const database = useDatabaseContext();
  const writeDatabase = useDatabaseWrite();
  const displayToast = useToast();
  const today = useToday();
  const isLockedRef = useRef(false);

  async function shareData(format: ExportFormat, exportedAt: string): Promise<ShareOutcome> {
    const data = await database.read(readAllData);
    return fileService.shareFile(createExportFile(format, data, today, exportedAt));
  }

  return async (format) => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setTimeout(() => (isLockedRef.current = false), REPEAT_LOCK_MS);

    const exportedAt = clock.getInstant().toISOString();
    const outcome = await shareData(format, exportedAt).catch(() => 'failed' as const);
    if (outcome === 'failed' || outcome === 'cancelled')
      return displayToast('Export not completed');

    if (outcome === 'shared') displayToast('Export completed');
    if (format === 'json') {
      await writeDatabase((connection) =>
        writeSettings(connection, { lastExportedAt: exportedAt }),
      ).catch(() => displayToast('Could not save the date of this export'));
    }
  };
}
