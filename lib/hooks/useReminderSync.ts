import { useEffect, useEffectEvent, useState } from 'react';

import { readReminderInputs, syncReminder } from '@/lib/notifications/syncReminder';
import { useServices } from '@/lib/services/ServicesContext';
import { createTaskQueue } from '@/lib/utils/taskQueue';

import { useDatabaseContext } from './DatabaseContext';
import { useCalendarPreferences, useToday } from './useClock';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useDatabaseWrite } from './useDatabaseWrite';
import { useForegroundListener } from './useForegroundListener';
import { useReminderPermission } from './useReminderPermission';
import { useToast } from './useToast';

const FAILURE_MESSAGES = {
  permissionFailed: 'Could not check whether notifications are allowed',
  scheduleFailed: 'Could not set the reminder, so it’s now off',
  cancelFailed: 'Could not clear the reminder. It may still appear.',
};

/**
 * Runs `syncReminder`, one call at a time: at launch, on foreground, and when a save, delete,
 * restore or setting changes its inputs. No feature waits for it, so its errors never fail a save.
 */
export function useReminderSync(): void {
  const { reminderScheduler, clock } = useServices();
  const { read } = useDatabaseContext();
  const write = useDatabaseWrite();
  const displayToast = useToast();
  const today = useToday();
  const { timeZone } = useCalendarPreferences();
  const permissionQuery = useReminderPermission();
  const { data: inputs } = useDatabaseQuery(['reminderInputs', today], (connection) =>
    readReminderInputs(connection, today),
  );
  const [enqueueTask] = useState(createTaskQueue);

  function requestSync(): void {
    // After a database error the current schedule stays until the next run.
    void enqueueTask(async () => {
      const outcome = await syncReminder({ read, write }, reminderScheduler, clock);
      if (outcome !== 'synced') displayToast(FAILURE_MESSAGES[outcome]);
    });
  }

  const onInputsChange = useEffectEvent(requestSync);
  useEffect(() => {
    if (inputs) onInputsChange();
  }, [inputs, permissionQuery.data, timeZone]);

  useForegroundListener(() => {
    void permissionQuery.refetch();
    requestSync();
  });
}
