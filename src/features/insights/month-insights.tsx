import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { TransactionRow } from '@/features/transactions/transaction-row';
import { formatMonthName } from '@/lib/dates/format-date';
import type { LocalDate } from '@/lib/dates/local-date';

import { CategoryDonut } from './category-donut';
import { CategoryTotals } from './category-totals';
import { ComparisonText } from './comparison-text';
import { ExpenseTrend } from './expense-trend';
import type { Insights } from './get-insights';
import { TagTotals } from './tag-totals';

interface MonthInsightsProps {
  insights: Insights;
  onMonthSelect: (date: LocalDate) => void;
}

export function MonthInsights({ insights, onMonthSelect }: MonthInsightsProps): ReactNode {
  const { month, categoryTotals, comparison, trend, tagTotals, largestExpenses } = insights;
  return (
    <>
      <View className="items-center">
        <CategoryDonut key={month.start} totals={categoryTotals} />
      </View>
      {categoryTotals.length === 0 ? (
        <Text color="content-muted" className="text-center">
          No expenses in {formatMonthName(month.start)}. Try another month.
        </Text>
      ) : (
        <>
          {comparison && <ComparisonText comparison={comparison} />}
          <CategoryTotals month={month} totals={categoryTotals} />
        </>
      )}
      <ExpenseTrend trend={trend} selectedMonth={month} onSelect={onMonthSelect} />
      {tagTotals.length > 0 && <TagTotals month={month} totals={tagTotals} />}
      {largestExpenses.length > 0 && (
        <Section title="Biggest expenses">
          <RowGroup inset="tile">
            {largestExpenses.map((transaction) => (
              <TransactionRow key={transaction.id} transaction={transaction} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
