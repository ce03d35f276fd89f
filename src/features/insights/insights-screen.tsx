import { router } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { PeriodStepper } from '@/components/period-stepper';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { TabHeader } from '@/components/tab-header';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { formatMonthAndYear } from '@/lib/dates/format-date';
import type { LocalDate } from '@/lib/dates/local-date';
import { getMonthRange, isDateInRange } from '@/lib/dates/periods';
import { useToday } from '@/services/today-provider';

import { getInsights } from './get-insights';
import { MonthInsights } from './month-insights';
import { MonthSheet } from './month-sheet';

export function InsightsScreen(): ReactNode {
  const today = useToday();
  // null selects the current month, and follows today into the next one.
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const month = getMonthRange(selectedDate ?? today);
  const query = useDatabaseQuery(['insights', month.start, today], (database) =>
    getInsights(database, month, today),
  );

  function selectMonth(date: LocalDate): void {
    setSelectedDate(isDateInRange(date, getMonthRange(today)) ? null : date);
  }

  return (
    <Screen>
      <TabHeader title="Insights" />
      {!query.data?.isEmpty && (
        // Outside the scroll view, so that it still names the month when a trend bar changes it.
        <View className="px-gutter pb-1">
          <PeriodStepper
            unit="month"
            label={formatMonthAndYear(month.start)}
            onStep={(monthOffset) => selectMonth(getMonthRange(month.start, monthOffset).start)}
            onLabelPress={() => setIsSheetOpen(true)}
          />
        </View>
      )}
      <QueryContent
        query={query}
        errorTitle="Couldn't load your insights"
        skeletonHeights={[208, 22, 312]}
      >
        {(insights) => (
          <ScreenScrollView bottomPadding={24}>
            {insights.isEmpty ? (
              <EmptyInsights />
            ) : (
              <MonthInsights insights={insights} onMonthSelect={selectMonth} />
            )}
          </ScreenScrollView>
        )}
      </QueryContent>
      {isSheetOpen && (
        <MonthSheet
          selectedMonthStart={month.start}
          onSelect={selectMonth}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

function EmptyInsights(): ReactNode {
  return (
    <EmptyState
      icon={ChartPie}
      title="See where it goes"
      message="Add a few expenses and they'll appear here by category, month by month."
    >
      <Button
        icon={Plus}
        label="Add an expense"
        onPress={() => router.navigate('/transaction/new')}
      />
    </EmptyState>
  );
}
