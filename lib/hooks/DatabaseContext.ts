import type { Database } from '@/lib/database/database';
import { createRequiredContext } from '@/lib/utils/requiredContext';

export const [DatabaseContext, useDatabaseContext] =
  createRequiredContext<Database>('DatabaseContext');
