import type { ReactNode } from 'react';

import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import type { Budget } from '@/database/budget-queries';
import { formatRemainder, formatUsage } from '@/features/budgets/budget-labels';
import { getUsageColors } from '@/features/budgets/usage-colors';
import { useMoneyFormatter } from '@/features/data/use-money-formatter';
import { getUsageStatus } from '@/lib/budgets/budget-usage';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

import type { PeriodUsage } from './find-budget-history';
import { openPeriodExpenses } from './open-period-expenses';
import { formatPeriodTitle } from './period-labels';

export function PeriodRow({ budget, usage }: { budget: Budget; usage: PeriodUsage }): ReactNode {
  const formatBaseMoney = useMoneyFormatter();
  const title = formatPeriodTitle(budget.period, usage, useToday(), useRegion());
  const usageText = formatUsage(usage, formatBaseMoney);
  const remainderText = formatRemainder(usage, formatBaseMoney);
  // A period that finished near its limit can no longer exceed it, so it is not a warning.
  const hasFinishedUnder = usage.isFinished && getUsageStatus(usage) !== 'exceeded';

  return (
    <ListRow
      aria-label={`${title}, ${usageText}, ${remainderText}`}
      title={title}
      subtitle={usageText}
      trailing={
        <Text
          variant="label"
          color={hasFinishedUnder ? 'success-content' : getUsageColors(usage).textColor}
          isTabular
        >
          {remainderText}
        </Text>
      }
      onPress={() => openPeriodExpenses(budget, usage.range)}
    />
  );
}
