import type { UseQueryResult } from '@tanstack/react-query';

import { readSettings } from '@/lib/database/settings';
import type { Settings } from '@/lib/domain/settings';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useSettings(): UseQueryResult<Settings> {
  return useDatabaseQuery(['settings'], readSettings);
}
