import type { UseQueryResult } from '@tanstack/react-query';

import { SAVE_ERROR_MESSAGE } from '@/lib/constants/labels';
import { readSettings, writeSettings, type SettingsChanges } from '@/lib/database/settings';
import type { Settings } from '@/lib/domain/settings';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useDatabaseWrite } from './useDatabaseWrite';
import { useToast } from './useToast';

export function useSettingsQuery(): UseQueryResult<Settings> {
  return useDatabaseQuery(['settings'], readSettings);
}

/** For routes, which `RootNavigator` renders only after the settings have loaded. */
export function useSettings(): Settings {
  const { data: settings } = useSettingsQuery();
  if (!settings) throw new Error('useSettings was called before the settings query loaded');
  return settings;
}

/** Returns a function that stores `changes` and reports a failure to the user. It never rejects. */
export function useSettingsChange(): (changes: SettingsChanges) => Promise<void> {
  const writeDatabase = useDatabaseWrite();
  const displayToast = useToast();
  return (changes) =>
    writeDatabase((connection) => writeSettings(connection, changes)).catch(() =>
      displayToast(SAVE_ERROR_MESSAGE),
    );
}
