import * as v from 'valibot';

import { upsertCheckIn } from '@/lib/database/checkIns';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import { checkInSchema, type CheckIn, type CheckInFormValues } from '@/lib/domain/checkIn';
import { computeSleepMinutes, isPlausibleSleep } from '@/lib/domain/sleep';
import { useServices } from '@/lib/services/ServicesContext';
import { formatDuration } from '@/lib/utils/numberFormat';

import { useConfirmation } from './useConfirmation';
import { useDatabaseWrite } from './useDatabaseWrite';
import { useSubmission, type Submission } from './useSubmission';
import { useTimeFormat } from './useTimeFormat';
import { useToast } from './useToast';

/** The submitted values must have passed `validateFormValues`. */
export function useCheckInSave(
  date: CalendarDate,
  onFixSleepTimes: () => void,
): Submission<CheckInFormValues> {
  const { clock, generateId, playHaptic } = useServices();
  const writeDatabase = useDatabaseWrite();
  const requestConfirmation = useConfirmation();
  const displayToast = useToast();
  const timeFormat = useTimeFormat();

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

  return useSubmission(async (values) => {
    const timestamp = clock.getInstant().toISOString();
    const checkIn = v.parse(checkInSchema, {
      ...values,
      id: generateId(),
      date,
      createdAt: timestamp,
      updatedAt: timestamp,
    });
    if (!(await confirmSleepLength(checkIn))) {
      onFixSleepTimes();
      return false;
    }
    await writeDatabase((connection) => upsertCheckIn(connection, checkIn));
    playHaptic();
    displayToast('Check-in saved');
    return true;
  });
}
