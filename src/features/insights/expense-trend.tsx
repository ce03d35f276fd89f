import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Bar, BarChart } from '@/components/bar-chart';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useMeasuredWidth } from '@/components/use-measured-width';
import type { RangeTotal } from '@/database/spending-queries';
import { useSettings } from '@/features/data/settings-context';
import { useMoneyFormatter } from '@/features/data/use-money-formatter';
import { formatMonthAndYear, formatShortMonthName } from '@/lib/dates/format-date';
import { formatMonthSpan } from '@/lib/dates/format-month-span';
import type { LocalDate } from '@/lib/dates/local-date';
import { type DateRange, isDateInRange } from '@/lib/dates/periods';
import { calculateMonthlyAverage } from '@/lib/insights/trend';
import { formatCompactAmount } from '@/lib/money/format-compact-amount';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

interface ExpenseTrendProps {
  trend: readonly RangeTotal[];
  selectedMonth: DateRange;
  onSelect: (monthStart: LocalDate) => void;
}

export function ExpenseTrend({ trend, selectedMonth, onSelect }: ExpenseTrendProps): ReactNode {
  const today = useToday();
  const region = useRegion();
  const { baseCurrency } = useSettings();
  const formatBaseMoney = useMoneyFormatter();
  const { width, onLayout } = useMeasuredWidth();
  const months = trend.map(({ range }) => range);
  const spanText = formatMonthSpan(months);
  const includesToday = months.some((month) => isDateInRange(today, month));
  const averageMinor = calculateMonthlyAverage(trend, today);

  function createBar({ range, spentMinor }: RangeTotal): Bar {
    const isSelected = range.start === selectedMonth.start;
    return {
      value: spentMinor,
      color: isSelected ? 'success' : 'outline-muted',
      axisLabel: formatShortMonthName(range.start),
      valueLabel: formatCompactAmount(spentMinor, baseCurrency, region),
      accessibilityLabel: `${formatMonthAndYear(range.start)}, ${formatBaseMoney(spentMinor)}`,
      isSelected,
      onPress: () => onSelect(range.start),
    };
  }

  return (
    <Section title={includesToday && selectedMonth.start <= today ? 'Last six months' : spanText}>
      <View className="gap-1.5 rounded-card bg-surface px-2 py-3">
        <View onLayout={onLayout}>
          <BarChart
            width={width}
            bars={trend.map(createBar)}
            summary={`Spending by month, ${spanText}`}
          />
        </View>
        {averageMinor !== null && (
          <Text variant="caption" color="content-muted" className="text-center">
            A full month averages {formatBaseMoney(averageMinor)}
          </Text>
        )}
      </View>
    </Section>
  );
}
