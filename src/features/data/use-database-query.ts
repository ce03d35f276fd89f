import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database } from '@/database/database';

import { useDatabase } from './database-context';

/**
 * queryKey must contain every value that read depends on. The previous data stays on screen while
 * a new key loads. Pass staleTime: 'static' for a form's initial values, which must not reload.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (database: Database) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'staleTime'>,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey,
    queryFn: () => read(database),
    placeholderData: keepPreviousData,
    ...options,
  });
}
