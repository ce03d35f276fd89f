import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/error-state';
import { GroupedRow } from '@/components/grouped-row';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { TextLink } from '@/components/text-link';
import { useTransactionActions } from '@/features/transactions/use-transaction-actions';

import { DayHeading } from './day-heading';
import type { ListItem } from './list-items';
import { SwipeableTransactionRow } from './swipeable-transaction-row';
import type { ListQuery } from './use-list-query';

// In list heights from the end of the loaded rows.
const NEXT_PAGE_THRESHOLD = 2;

interface TransactionListProps {
  query: ListQuery;
  /** The list scrolls to its top when this changes. */
  resetKey: string;
  /** Scrolls with the rows, and applies its own gutter. */
  header: ReactElement;
  emptyState: ReactNode;
  errorTitle: string;
  bottomPadding: number;
}

/** Transactions grouped by day, with swipe actions and every state of query. */
export function TransactionList({
  query,
  resetKey,
  header,
  emptyState,
  errorTitle,
  bottomPadding,
}: TransactionListProps): ReactNode {
  const actions = useTransactionActions();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const closeOpenRowRef = useRef<(() => void) | null>(null);

  // At most one row shows its swipe actions.
  const setOpenRow = useCallback((closeRow: (() => void) | null) => {
    if (closeOpenRowRef.current !== closeRow) closeOpenRowRef.current?.();
    closeOpenRowRef.current = closeRow;
  }, []);

  useEffect(() => {
    setOpenRow(null);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey, setOpenRow]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    return (
      <View className="px-gutter">
        {item.kind === 'day' ? (
          <DayHeading date={item.date} balanceMinor={item.balanceMinor} />
        ) : (
          <GroupedRow isFirst={item.isFirst} isLast={item.isLast} inset="tile">
            <SwipeableTransactionRow
              transaction={item.transaction}
              onOpenStart={setOpenRow}
              {...actions}
            />
          </GroupedRow>
        )}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID="transaction-list"
      data={query.items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={renderItem}
      onEndReached={query.canLoadNextPage ? query.loadNextPage : undefined}
      onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
      onScrollBeginDrag={() => setOpenRow(null)}
      // When enabled, a row added above the first one scrolls the header out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomPadding }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View className="px-gutter pt-3">
          {query.status === 'pending' && <Skeleton heights={[124, 186]} />}
          {query.status === 'error' && (
            <ErrorState title={errorTitle} onRetry={query.reloadPages} />
          )}
          {query.status === 'success' && emptyState}
        </View>
      }
      ListFooterComponent={
        query.isNextPageError ? (
          <View className="items-center px-gutter pt-4">
            <Text role="alert" color="content-muted" className="text-center">
              {"Couldn't load more entries"}
            </Text>
            <TextLink label="Try again" onPress={query.loadNextPage} />
          </View>
        ) : null
      }
    />
  );
}
