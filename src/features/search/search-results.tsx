import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/empty-state';
import { TransactionList } from '@/features/transaction-list/transaction-list';
import { useListQuery } from '@/features/transaction-list/use-list-query';
import { parseSearchTerms } from '@/lib/search/search-terms';
import { useRegion } from '@/services/region-provider';

import { loadSearchPage } from './load-search-page';
import { SearchSummary } from './search-summary';
import { useDebouncedValue } from './use-debounced-value';

// A running statement cannot be cancelled, so fast typing must not queue one for every letter.
const DEBOUNCE_DELAY_MS = 120;

/** searchText must not be blank. */
export function SearchResults({ searchText }: { searchText: string }): ReactNode {
  const debouncedText = useDebouncedValue(searchText, DEBOUNCE_DELAY_MS);
  return <ResultList searchText={debouncedText} />;
}

const ResultList = memo(function ResultList({ searchText }: { searchText: string }): ReactNode {
  const insets = useSafeAreaInsets();
  const terms = parseSearchTerms(searchText, useRegion());
  const query = useListQuery(['search', terms], (database, cursor) =>
    loadSearchPage(database, terms, cursor),
  );
  const { summary } = query;

  return (
    <TransactionList
      query={query}
      resetKey={searchText}
      header={
        <View className="px-gutter pt-1.5">
          {summary && summary.transactionCount > 0 && <SearchSummary summary={summary} />}
        </View>
      }
      emptyState={
        <EmptyState
          icon={SearchX}
          title="No entries found"
          message="Check the spelling, or try fewer words."
        />
      }
      errorTitle="Couldn't search your entries"
      bottomPadding={insets.bottom + 24}
    />
  );
});
