import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { SqlConnection } from '@/lib/database/connection';

import { useDatabaseContext } from './DatabaseContext';

/** Caches `read` under `queryKey` until the next write. `queryKey` must hold all of its inputs. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (connection: SqlConnection) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  const database = useDatabaseContext();
  return useQuery({ queryKey, queryFn: () => database.read(read), ...options });
}
