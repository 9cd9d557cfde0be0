import type { ClockTime } from '@/lib/domain/clockTime';
import { useServices } from '@/lib/services/ServicesContext';

import { useReminderPermission } from './useReminderPermission';
import { useSettings, useSettingsChange } from './useSettings';
import { useToast } from './useToast';

interface ReminderControls {
  isOn: boolean;
  /** The system settings prevent notifications. */
  isBlocked: boolean;
  /** Resolves to the answer to the permission request, or null if the request failed. */
  enableReminder: (time: ClockTime) => Promise<'granted' | 'denied' | null>;
  disableReminder: () => Promise<void>;
}

export function useReminderControls(): ReminderControls {
  const { reminderScheduler } = useServices();
  const { reminderEnabled } = useSettings();
  const { data: permission } = useReminderPermission();
  const changeSettings = useSettingsChange();
  const displayToast = useToast();

  return {
    isOn: reminderEnabled && permission === 'granted',
    // After the first refusal on Android, the permission is `undetermined` again.
    isBlocked: permission === 'denied' || (reminderEnabled && permission === 'undetermined'),
    async enableReminder(reminderTime) {
      try {
        const answer = await reminderScheduler.requestPermission();
        // Stored even when denied, so the reminder starts once it is allowed in system settings.
        await changeSettings({ reminderEnabled: true, reminderTime });
        return answer;
      } catch {
        displayToast('Could not set the reminder, try again');
        return null;
      }
    },
    disableReminder: () => changeSettings({ reminderEnabled: false }),
  };
}
