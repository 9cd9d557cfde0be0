import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import type { Services } from '../services';
import { AndroidPicker } from './AndroidPicker';
import { deviceClock } from './deviceClock';
import { deviceFileService } from './deviceFileService';
import { createDeviceReminderScheduler } from './deviceReminderScheduler';
import { IosPicker } from './IosPicker';
import { openSqliteConnection } from './sqliteConnection';

export function createDeviceServices(): Services {
  return {
    openConnection: openSqliteConnection,
    clock: deviceClock,
    generateId: randomUUID,
    reminderScheduler: createDeviceReminderScheduler(deviceClock),
    fileService: deviceFileService,
    openSystemSettings: openSettings,
    Picker: Platform.OS === 'ios' ? IosPicker : AndroidPicker,
    playHaptic() {
      void Promise.allSettled([impactAsync(ImpactFeedbackStyle.Light)]);
    },
    applyNativeAppearance(appearance, backgroundColor) {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
      void Promise.allSettled([setBackgroundColorAsync(backgroundColor)]);
    },
  };
}
