import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { FLOATING_ACTIONS_CLEARANCE, FloatingActions } from '@/components/floating-actions';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { TabHeader } from '@/components/tab-header';
import { Text } from '@/components/text';
import {
  type Budget,
  type BudgetProgress,
  listActiveBudgetProgress,
  listBudgets,
} from '@/database/budget-queries';
import { useSettings } from '@/features/data/settings-context';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { useToday } from '@/services/today-provider';

import { BudgetCard } from './budget-card';
import { InactiveBudgets } from './inactive-budgets';

const ADD_ACTION = {
  icon: Plus,
  label: 'Add a budget',
  onPress: (): void => router.navigate('/budget/new'),
};

interface BudgetListProps {
  budgets: readonly Budget[];
  progressList: readonly BudgetProgress[];
}

export function BudgetsScreen(): ReactNode {
  const today = useToday();
  const { weekStart } = useSettings();
  const query = useDatabaseQuery(['budget-list', today, weekStart], async (database) => ({
    budgets: await listBudgets(database),
    progressList: await listActiveBudgetProgress(database, today, weekStart),
  }));

  return (
    <Screen>
      <TabHeader title="Budgets" />
      <QueryContent
        query={query}
        errorTitle="Couldn't load your budgets"
        skeletonHeights={[122, 122, 122]}
      >
        {(data) => (data.budgets.length === 0 ? <EmptyBudgets /> : <BudgetList {...data} />)}
      </QueryContent>
    </Screen>
  );
}

function BudgetList({ budgets, progressList }: BudgetListProps): ReactNode {
  return (
    <>
      <ScreenScrollView bottomPadding={FLOATING_ACTIONS_CLEARANCE}>
        {progressList.map((progress) => (
          <BudgetCard key={progress.budget.id} progress={progress} />
        ))}
        {progressList.length > 0 && (
          <Text variant="caption" color="content-muted" className="text-center">
            The tick on each meter is today.
          </Text>
        )}
        <InactiveBudgets
          title="Paused"
          budgets={budgets.filter(({ active, endedOn }) => !active && endedOn === null)}
        />
        <InactiveBudgets
          title="Ended"
          budgets={budgets.filter(({ endedOn }) => endedOn !== null)}
        />
      </ScreenScrollView>
      <FloatingActions primary={ADD_ACTION} />
    </>
  );
}

function EmptyBudgets(): ReactNode {
  return (
    <ScreenScrollView bottomPadding={60}>
      <EmptyState
        icon={Gauge}
        title="Set your first budget"
        message="Pick a limit for a week, a month or a year. You'll see what's left, and get a nudge when it's close."
      >
        <Button {...ADD_ACTION} />
      </EmptyState>
    </ScreenScrollView>
  );
}
