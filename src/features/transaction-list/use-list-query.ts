import { keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Database } from '@/database/database';
import type { PageCursor } from '@/database/transaction-pages';
import type { ListSummary } from '@/database/transaction-totals';
import { useDatabase } from '@/features/data/database-context';

import { createListItems, type ListItem } from './list-items';
import type { ListPage } from './load-list-page';

export interface ListQuery {
  status: 'pending' | 'error' | 'success';
  /** Empty unless status is 'success'. */
  items: ListItem[];
  /** null unless status is 'success'. */
  summary: ListSummary | null;
  canLoadNextPage: boolean;
  isNextPageError: boolean;
  loadNextPage: () => void;
  reloadPages: () => void;
}

/**
 * The paged counterpart of useDatabaseQuery. queryKey must contain every value that loadPage
 * depends on.
 */
export function useListQuery(
  queryKey: QueryKey,
  loadPage: (database: Database, cursor: PageCursor | null) => Promise<ListPage>,
): ListQuery {
  const database = useDatabase();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(database, pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    placeholderData: keepPreviousData,
  });

  // A failed next page leaves the loaded rows valid. After a failed reload they may be stale.
  const status = query.isFetchNextPageError ? 'success' : query.status;
  const pages = status === 'success' ? query.data?.pages : undefined;
  const items = useMemo(() => createListItems(pages ?? []), [pages]);

  return {
    status,
    items,
    summary: pages?.[0]?.summary ?? null,
    canLoadNextPage: query.hasNextPage && !query.isFetching && !query.isError,
    isNextPageError: query.isFetchNextPageError,
    loadNextPage: () => void query.fetchNextPage({ cancelRefetch: false }),
    reloadPages: () => void query.refetch(),
  };
}
