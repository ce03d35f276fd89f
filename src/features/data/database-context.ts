import { createContext } from 'react';

import type { Database } from '@/database/database';
import { useRequiredContext } from '@/services/use-required-context';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}
