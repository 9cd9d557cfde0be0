import { deleteAllData } from '@/lib/database/allData';
import { useServices } from '@/lib/services/ServicesContext';
import { returnToToday } from '@/lib/utils/navigation';

import { useDatabaseWrite } from './useDatabaseWrite';
import { useToast } from './useToast';

/** Returns a function that deletes all data. `useReminderSync` then cancels the reminder. */
export function useDataDeletion(): () => Promise<void> {
  const { fileService } = useServices();
  const writeDatabase = useDatabaseWrite();
  const displayToast = useToast();

  return async () => {
    try {
      await writeDatabase(deleteAllData);
    } catch {
      return displayToast('Could not delete, try again');
    }
    try {
      await fileService.deleteSharedFiles();
      displayToast('All data deleted');
    } catch {
      displayToast('Data deleted, but a copy of your last export is left until Daycrest restarts');
    }
    returnToToday();
  };
}
