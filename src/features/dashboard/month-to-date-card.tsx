import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { FittedText } from '@/components/fitted-text';
import { Text } from '@/components/text';
import type { Totals } from '@/database/transaction-totals';
import { useMoneyFormatter } from '@/features/data/use-money-formatter';

interface MonthToDateCardProps {
  monthName: string;
  totals: Totals;
}

export function MonthToDateCard({ monthName, totals }: MonthToDateCardProps): ReactNode {
  const formatBaseMoney = useMoneyFormatter();
  return (
    <Card accessible className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <View className="grow basis-1/2">
        <Text variant="secondary" color="content-muted">
          {monthName} so far
        </Text>
        <FittedText
          variant="subtitle"
          color={totals.balanceMinor > 0 ? 'success-content' : 'content'}
          text={formatBaseMoney(totals.balanceMinor, { showPlusSign: true })}
        />
      </View>
      <View className="ml-auto max-w-full items-end">
        <Text variant="secondary" color="content-muted">
          {formatBaseMoney(totals.incomeMinor)} in
        </Text>
        <Text variant="secondary" color="content-muted">
          {formatBaseMoney(totals.expenseMinor)} out
        </Text>
      </View>
    </Card>
  );
}
