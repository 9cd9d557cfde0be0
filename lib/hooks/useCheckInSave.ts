import { useRef, useState } from 'react';
import * as v from 'valibot';

import { SAVE_ERROR_MESSAGE } from '@/lib/constants/labels';
import { upsertCheckIn } from '@/lib/database/checkIns';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import { checkInSchema, type CheckIn, type CheckInFormValues } from '@/lib/domain/checkIn';
import { computeSleepMinutes, isPlausibleSleep } from '@/lib/domain/sleep';
import { useServices } from '@/lib/services/ServicesContext';
import { formatDuration } from '@/lib/utils/numberFormat';

import { useConfirmation } from './useConfirmation';
import { useDatabaseWrite } from './useDatabaseWrite';
import { useTimeFormat } from './useTimeFormat';
import { useToast } from './useToast';

interface CheckInSave {
  /** `values` must have passed `validateFormValues`. A call during another save is ignored. */
  saveCheckIn: (values: CheckInFormValues) => Promise<void>;
  isSaved: boolean;
}

export function useCheckInSave(date: CalendarDate): CheckInSave {
  const { clock, generateId, playHaptic } = useServices();
  const writeDatabase = useDatabaseWrite();
  const requestConfirmation = useConfirmation();
  const displayToast = useToast();
  const timeFormat = useTimeFormat();
  const isSavingRef = useRef(false);
  const [isSaved, setIsSaved] = useState(false);

  async function confirmSleepLength(checkIn: CheckIn): Promise<boolean> {
    const sleepMinutes = computeSleepMinutes(checkIn);
    if (isPlausibleSleep(sleepMinutes)) return true;
    return requestConfirmation({
      title: `${formatDuration(sleepMinutes)} of sleep?`,
      message: `You entered bedtime ${timeFormat.format(checkIn.bedTime)} and wake time ${timeFormat.format(checkIn.wakeTime)}. Is that right?`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Fix times',
    });
  }

  async function saveCheckIn(values: CheckInFormValues): Promise<void> {
    if (isSavingRef.current || isSaved) return;
    isSavingRef.current = true;
    try {
      const timestamp = clock.getInstant().toISOString();
      const checkIn = v.parse(checkInSchema, {
        ...values,
        id: generateId(),
        date,
        createdAt: timestamp,
        updatedAt: timestamp,
      });
      if (!(await confirmSleepLength(checkIn))) return;
      await writeDatabase((connection) => upsertCheckIn(connection, checkIn));
      setIsSaved(true);
      playHaptic();
      displayToast('Check-in saved');
    } catch {
      displayToast(SAVE_ERROR_MESSAGE);
    } finally {
      isSavingRef.current = false;
    }
  }

  return { saveCheckIn, isSaved };
}
