import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Database } from '@/lib/database/database';

import { useDatabaseContext } from './DatabaseContext';

/** Returns a function that runs one transaction and then refreshes every query. */
export function useDatabaseWrite(): Database['write'] {
  const database = useDatabaseContext();
  const queryClient = useQueryClient();

  return useCallback(
    async (operation) => {
      const result = await database.write(operation);
      queryClient.removeQueries({ type: 'inactive' });
      void queryClient.invalidateQueries();
      return result;
    },
    [database, queryClient],
  );
}
