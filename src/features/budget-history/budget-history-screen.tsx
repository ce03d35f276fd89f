import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GroupedRow } from '@/components/grouped-row';
import { IconButton } from '@/components/icon-button';
import { NotFoundState } from '@/components/not-found-state';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useCloseScreen } from '@/components/use-close-screen';
import { useBudgetActions } from '@/features/budgets/use-budget-actions';
import { useBudgetId } from '@/features/budgets/use-budget-id';
import { useSettings } from '@/features/data/settings-context';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { useToday } from '@/services/today-provider';

import { type BudgetHistory, findBudgetHistory } from './find-budget-history';
import { HistoryChart } from './history-chart';
import { HistoryHeadline } from './history-headline';
import { InactiveBanner } from './inactive-banner';
import { PeriodRow } from './period-row';

export function BudgetHistoryScreen(): ReactNode {
  const id = useBudgetId();
  const today = useToday();
  const { weekStart } = useSettings();
  const query = useDatabaseQuery(['budget-history', id, today, weekStart], (database) =>
    findBudgetHistory(database, id, today, weekStart),
  );

  return (
    <Screen>
      <QueryContent
        query={query}
        errorTitle="Couldn't load this budget"
        skeletonHeights={[94, 240, 312]}
        fallbackHeader={<ScreenHeader />}
      >
        {(history) =>
          history ? (
            <HistoryContent key={history.budget.id} history={history} />
          ) : (
            <NotFoundState title="Couldn't find that budget" />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function HistoryContent({ history }: { history: BudgetHistory }): ReactNode {
  const { budget, periods } = history;
  const insets = useSafeAreaInsets();
  const { togglePaused, requestDeletion } = useBudgetActions(budget, {
    onDeleted: useCloseScreen(),
  });

  return (
    <>
      <ScreenHeader title={budget.name}>
        {budget.endedOn ? (
          <IconButton icon={Trash} label="Delete" onPress={requestDeletion} />
        ) : (
          <IconButton
            icon={Pencil}
            label="Edit budget"
            onPress={() => router.navigate(`/budget/edit/${budget.id}`)}
          />
        )}
      </ScreenHeader>
      <FlashList
        data={periods}
        keyExtractor={({ range }) => range.start}
        // The default anchors the first row, which would push a new banner above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom + 24 }}
        ListHeaderComponent={
          <View className="mb-3 gap-3 px-gutter">
            {!budget.active && <InactiveBanner endedOn={budget.endedOn} onResume={togglePaused} />}
            <HistoryHeadline history={history} />
            <HistoryChart history={history} />
          </View>
        }
        renderItem={({ item, index }) => (
          <View className="px-gutter">
            <GroupedRow isFirst={index === 0} isLast={index === periods.length - 1}>
              <PeriodRow budget={budget} usage={item} />
            </GroupedRow>
          </View>
        )}
      />
    </>
  );
}
