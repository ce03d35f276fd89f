import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';

import { type Bar, BarChart } from '@/components/bar-chart';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { useMeasuredWidth } from '@/components/use-measured-width';
import { getUsageColors } from '@/features/budgets/usage-colors';
import { useMoneyFormatter } from '@/features/data/use-money-formatter';
import { calculateUsagePct } from '@/lib/budgets/budget-usage';
import { formatMonthSpan } from '@/lib/dates/format-month-span';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

import type { BudgetHistory, PeriodUsage } from './find-budget-history';
import { openPeriodExpenses } from './open-period-expenses';
import { formatAxisLabel, formatPeriodTitle } from './period-labels';

const PAGE_SIZE = 6;

interface ChartPage {
  title: string;
  /** Oldest first. */
  periods: PeriodUsage[];
}

/** Both periods and the returned pages are sorted newest first. */
function createPages(periods: readonly PeriodUsage[]): ChartPage[] {
  return Array.from({ length: Math.ceil(periods.length / PAGE_SIZE) }, (_, index) => {
    const pagePeriods = periods.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE).reverse();
    return { title: formatMonthSpan(pagePeriods.map(({ range }) => range)), periods: pagePeriods };
  });
}

/** A bar for every period. Each page has its own scale, so one outlier cannot flatten the rest. */
export function HistoryChart({
  history: { budget, periods },
}: {
  history: BudgetHistory;
}): ReactNode {
  const today = useToday();
  const region = useRegion();
  const formatBaseMoney = useMoneyFormatter();
  const { width, onLayout } = useMeasuredWidth();
  const listRef = useRef<FlatList<ChartPage>>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const pages = createPages(periods);

  function createBar(usage: PeriodUsage): Bar {
    const title = formatPeriodTitle(budget.period, usage, today, region);
    return {
      value: usage.spentMinor,
      limit: usage.limitMinor,
      color: getUsageColors(usage).fillColor,
      axisLabel: formatAxisLabel(budget.period, usage.range.start, region),
      accessibilityLabel: `${title}, ${calculateUsagePct(usage)}% of ${formatBaseMoney(usage.limitMinor)}`,
      onPress: () => openPeriodExpenses(budget, usage.range),
    };
  }

  return (
    <View className="rounded-card bg-surface px-3.5">
      <View onLayout={onLayout}>
        <FlatList
          ref={listRef}
          horizontal
          inverted
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          initialNumToRender={1}
          windowSize={5}
          data={pages}
          getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
          onScroll={({ nativeEvent }) =>
            setPageIndex(Math.round(nativeEvent.contentOffset.x / Math.max(width, 1)))
          }
          renderItem={({ item: page }) => (
            <BarChart
              width={width}
              bars={page.periods.map(createBar)}
              summary={`Spending against the limit, ${page.title}`}
            />
          )}
        />
      </View>
      <ChartFooter
        pages={pages}
        pageIndex={pageIndex}
        onPageChange={(index) => listRef.current?.scrollToOffset({ offset: index * width })}
      />
    </View>
  );
}

interface ChartFooterProps {
  pages: readonly ChartPage[];
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

function ChartFooter({ pages, pageIndex, onPageChange }: ChartFooterProps): ReactNode {
  const isPaged = pages.length > 1;
  return (
    <View className="-mx-3 min-h-10 flex-row items-center">
      {isPaged && (
        <IconButton
          icon={ChevronLeft}
          label="Earlier periods"
          color="content-muted"
          isDisabled={pageIndex >= pages.length - 1}
          onPress={() => onPageChange(pageIndex + 1)}
        />
      )}
      <Text
        variant="caption"
        color="content-muted"
        aria-live="polite"
        className="flex-1 py-1 text-center"
      >
        {pageIndex > 0 ? pages[pageIndex]?.title : 'Dashed line: your limit at the time'}
      </Text>
      {isPaged && (
        <IconButton
          icon={ChevronRight}
          label="Later periods"
          color="content-muted"
          isDisabled={pageIndex <= 0}
          onPress={() => onPageChange(pageIndex - 1)}
        />
      )}
    </View>
  );
}
