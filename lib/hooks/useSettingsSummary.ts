import type { UseQueryResult } from '@tanstack/react-query';

import { readSettingsSummary, type SettingsSummary } from '@/lib/queries/settingsSummary';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useSettingsSummary(): UseQueryResult<SettingsSummary> {
  return useDatabaseQuery(['settingsSummary'], readSettingsSummary);
}
