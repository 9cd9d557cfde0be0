import { NOTIFICATIONS_OFF_MESSAGE } from '@/lib/constants/labels';
import { insertChronotypeResult } from '@/lib/database/chronotypeResults';
import { computeChronotype } from '@/lib/domain/chronotypeQuiz';
import { getChronotypeSchedule } from '@/lib/domain/chronotypeSchedule';
import type { ClockTime } from '@/lib/domain/clockTime';
import { useServices } from '@/lib/services/ServicesContext';

import { useConfirmation } from './useConfirmation';
import { useDatabaseWrite } from './useDatabaseWrite';
import { useReminderControls } from './useReminderControls';
import { useSettings } from './useSettings';
import { useSubmission, type Submission } from './useSubmission';
import { useTimeFormat } from './useTimeFormat';
import { useToast } from './useToast';

/** Saves the submitted answers, then offers the chronotype's reminder time. */
export function useQuizSave(): Submission<number[]> {
  const { clock, generateId, playHaptic } = useServices();
  const writeDatabase = useDatabaseWrite();
  const requestConfirmation = useConfirmation();
  const displayToast = useToast();
  const { format } = useTimeFormat();
  const { reminderTime } = useSettings();
  const reminder = useReminderControls();

  async function offerReminderTime(suggestedTime: ClockTime): Promise<void> {
    if (reminder.isOn && reminderTime === suggestedTime) return;
    const isAccepted = await requestConfirmation({
      title: `Remind you at ${format(suggestedTime)}?`,
      message: 'That’s an hour before you wind down: a good time to check in.',
      confirmLabel: `Use ${format(suggestedTime)}`,
      cancelLabel: reminder.isOn ? `Keep ${format(reminderTime)}` : 'Not now',
    });
    if (!isAccepted) return;
    const permission = await reminder.enableReminder(suggestedTime);
    if (permission === 'denied') displayToast(NOTIFICATIONS_OFF_MESSAGE);
  }

  return useSubmission(async (answers) => {
    const type = computeChronotype(answers);
    const result = { id: generateId(), type, answers, takenAt: clock.getInstant().toISOString() };
    await writeDatabase((connection) => insertChronotypeResult(connection, result));
    playHaptic();
    await offerReminderTime(getChronotypeSchedule(type).suggestedReminderTime);
    return true;
  });
}
