import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { createDatabase } from '@/lib/database/database';
import { DatabaseContext } from '@/lib/hooks/DatabaseContext';
import { useServices } from '@/lib/services/ServicesContext';

function createQueryClient(): QueryClient {
  // Only the app's own writes change the data, and each of them invalidates the cache.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
}

export function StorageProvider({ children }: PropsWithChildren): ReactElement {
  const { openConnection } = useServices();
  const [database] = useState(() => createDatabase(openConnection));
  const [queryClient] = useState(createQueryClient);

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}
