import type { ReactNode } from 'react';

import { ErrorState } from './error-state';
import { ScreenScrollView } from './screen-scroll-view';
import { Skeleton } from './skeleton';

interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

export interface QueryContentProps<Data> {
  query: QueryState<Data>;
  errorTitle: string;
  skeletonHeights: readonly number[];
  /** Shown above the loading and error states, for content that renders its own header. */
  fallbackHeader?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A screen's body: a skeleton, an error with a retry, or children once the query has data. */
export function QueryContent<Data>({
  query,
  errorTitle,
  skeletonHeights,
  fallbackHeader,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined && !query.isError) return children(query.data);
  return (
    <>
      {fallbackHeader}
      <ScreenScrollView>
        {query.isError ? (
          <ErrorState title={errorTitle} onRetry={query.refetch} />
        ) : (
          <Skeleton heights={skeletonHeights} />
        )}
      </ScreenScrollView>
    </>
  );
}
