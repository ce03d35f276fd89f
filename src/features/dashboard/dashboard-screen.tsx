import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { FLOATING_ACTIONS_CLEARANCE } from '@/components/floating-actions';
import { IconButton } from '@/components/icon-button';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { TabHeader } from '@/components/tab-header';
import { Text } from '@/components/text';
import { BackupReminderBanner } from '@/features/backup/backup-reminder-banner';
import { BudgetAlertBanner } from '@/features/budget-alerts/budget-alert-banner';
import { DashboardBudgets } from '@/features/budgets/dashboard-budgets';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { AddTransactionActions } from '@/features/transactions/add-transaction-actions';
import { formatMonthName } from '@/lib/dates/format-date';
import { countDays } from '@/lib/dates/local-date';
import { getMonthRange } from '@/lib/dates/periods';
import { formatCount } from '@/lib/text/format-count';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

import { type DashboardSummary, getDashboardSummary } from './get-dashboard-summary';
import { MonthToDateCard } from './month-to-date-card';
import { RecentTransactions } from './recent-transactions';
import { TodayBalance } from './today-balance';

export function DashboardScreen(): ReactNode {
  const today = useToday();
  const region = useRegion();
  const query = useDatabaseQuery(['dashboard', today], (database) =>
    getDashboardSummary(database, today),
  );
  const remainingDayCount = countDays(today, getMonthRange(today).end);

  return (
    <Screen>
      <TabHeader title={formatMonthName(today)}>
        {query.data?.isEmpty === false && (
          <>
            <Text variant="secondary" color="content-muted">
              {formatCount(remainingDayCount, 'day', region)} left
            </Text>
            <IconButton icon={Search} label="Search" onPress={() => router.navigate('/search')} />
          </>
        )}
      </TabHeader>
      <QueryContent
        query={query}
        errorTitle="Couldn't load your entries"
        skeletonHeights={[80, 80, 320]}
      >
        {(summary) =>
          summary.isEmpty ? <EmptyDashboard /> : <DashboardContent summary={summary} />
        }
      </QueryContent>
    </Screen>
  );
}

function DashboardContent({ summary }: { summary: DashboardSummary }): ReactNode {
  const today = useToday();
  return (
    <>
      <ScreenScrollView bottomPadding={FLOATING_ACTIONS_CLEARANCE}>
        <TodayBalance balanceMinor={summary.todayTotals.balanceMinor} />
        <MonthToDateCard monthName={formatMonthName(today)} totals={summary.monthToDateTotals} />
        <BudgetAlertBanner fallback={<BackupReminderBanner />} />
        <DashboardBudgets />
        <RecentTransactions transactions={summary.recentTransactions} />
      </ScreenScrollView>
      <AddTransactionActions />
    </>
  );
}

function EmptyDashboard(): ReactNode {
  return (
    <ScreenScrollView bottomPadding={12}>
      <TodayBalance balanceMinor={0} />
      <EmptyState
        title="No entries yet"
        message="Add what you just spent, or let the receipt do the typing."
      >
        <Button
          icon={Plus}
          label="Add an entry"
          onPress={() => router.navigate('/transaction/new')}
        />
        <Button
          icon={Camera}
          label="Scan a receipt"
          variant="secondary"
          onPress={() => router.navigate('/scan')}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
