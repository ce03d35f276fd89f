import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_ACTIONS_CLEARANCE } from '@/components/floating-actions';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { TabHeader } from '@/components/tab-header';
import { useIsShortScreen } from '@/components/use-is-short-screen';
import { useSettings } from '@/features/data/settings-context';
import { AddTransactionActions } from '@/features/transactions/add-transaction-actions';
import { getPeriodRange } from '@/lib/dates/periods';
import { useToday } from '@/services/today-provider';

import { ArchivedLine } from './archived-line';
import { EmptyPeriod } from './empty-period';
import { FilterChips } from './filter-chips';
import { type FilterScope, FilterSheet } from './filter-sheet';
import { HeaderActions } from './header-actions';
import { hasFilters, type ListParams, parseListParams, serializeListParams } from './list-params';
import { loadListPage } from './load-list-page';
import { PeriodControls } from './period-controls';
import { TotalsCard } from './totals-card';
import { TransactionList } from './transaction-list';
import { type ListQuery, useListQuery } from './use-list-query';

export function TransactionsTabScreen(): ReactNode {
  return <TransactionListScreen isTab />;
}

/** The same list above another screen, with a back arrow and no add buttons. */
export function PushedTransactionListScreen(): ReactNode {
  return <TransactionListScreen isTab={false} />;
}

function usePeriodQuery({ period, date, includeArchived, ...filters }: ListParams): ListQuery {
  const today = useToday();
  const { weekStart } = useSettings();
  const filter = { ...filters, range: getPeriodRange(period, date ?? today, weekStart) };
  return useListQuery(['transaction-list', filter, includeArchived], (database, cursor) =>
    loadListPage(database, filter, { includeArchived, cursor }),
  );
}

function TransactionListScreen({ isTab }: { isTab: boolean }): ReactNode {
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const params = parseListParams(useLocalSearchParams());
  const query = usePeriodQuery(params);
  const [filterScope, setFilterScope] = useState<FilterScope | null>(null);
  const archivedCount = query.summary?.archivedCount ?? 0;
  const isError = query.status === 'error';
  // The back arrow of a pushed list always stays in view.
  const isTitleFixed = !isTab || !isShortScreen;

  function updateParams(changes: Partial<ListParams>): void {
    router.setParams(serializeListParams({ ...params, ...changes }));
  }

  const Header = isTab ? TabHeader : ScreenHeader;
  const titleBar = (
    <Header title={isTab ? 'Transactions' : 'Entries'}>
      <HeaderActions isFiltered={hasFilters(params)} onOpenFilters={() => setFilterScope('all')} />
    </Header>
  );
  const listHeader = (
    <>
      {!isTitleFixed && titleBar}
      <View className="px-gutter">
        <PeriodControls params={params} onChange={updateParams} />
        {!isError && (
          <View className="gap-2.5">
            <TotalsCard totals={query.summary} />
            <FilterChips params={params} onChange={updateParams} onOpenSheet={setFilterScope} />
          </View>
        )}
        {archivedCount > 0 && (
          <ArchivedLine archivedCount={archivedCount} params={params} onChange={updateParams} />
        )}
      </View>
    </>
  );

  return (
    <Screen>
      {isTitleFixed && titleBar}
      {/* Before the list, so that a screen reader reaches it without passing every row. */}
      {isTab && !isError && (
        <AddTransactionActions date={params.period === 'day' ? params.date : undefined} />
      )}
      <TransactionList
        query={query}
        resetKey={JSON.stringify(params)}
        header={listHeader}
        emptyState={
          <EmptyPeriod archivedCount={archivedCount} params={params} onChange={updateParams} />
        }
        errorTitle="Couldn't load your entries"
        bottomPadding={isTab ? FLOATING_ACTIONS_CLEARANCE : insets.bottom + 24}
      />
      {filterScope && (
        <FilterSheet
          scope={filterScope}
          params={params}
          onChange={updateParams}
          onClose={() => setFilterScope(null)}
        />
      )}
    </Screen>
  );
}
