import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/fitted-text';
import { Text } from '@/components/text';
import { useMoneyFormatter } from '@/features/data/use-money-formatter';

import type { BudgetHistory } from './find-budget-history';
import { formatHistorySummary, formatLatestPeriod } from './period-labels';

export function HistoryHeadline({ history }: { history: BudgetHistory }): ReactNode {
  const formatBaseMoney = useMoneyFormatter();
  const [latestUsage] = history.periods;
  if (!latestUsage) return null;
  const remainingMinor = latestUsage.limitMinor - latestUsage.spentMinor;
  const periodText = formatLatestPeriod(history.budget.period, latestUsage);

  return (
    <View accessible>
      <Text variant="secondary" color="content-muted">
        {remainingMinor < 0 ? 'Over budget' : 'Left'} {periodText}
      </Text>
      <FittedText
        variant="displaySmall"
        color={remainingMinor > 0 ? 'content' : 'danger-content'}
        text={formatBaseMoney(Math.abs(remainingMinor))}
      />
      <Text color="content-muted">{formatHistorySummary(history)}</Text>
    </View>
  );
}
