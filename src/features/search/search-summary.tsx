import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { FittedText } from '@/components/fitted-text';
import { Text } from '@/components/text';
import type { ListSummary } from '@/database/transaction-totals';
import { useMoneyFormatter } from '@/features/data/use-money-formatter';
import { formatCount } from '@/lib/text/format-count';
import { useRegion } from '@/services/region-provider';

export function SearchSummary({ summary }: { summary: ListSummary }): ReactNode {
  const formatBaseMoney = useMoneyFormatter();
  const { transactionCount, incomeMinor, expenseMinor, balanceMinor } = summary;
  const countText = `${formatCount(transactionCount, 'entry', useRegion())} found`;
  return (
    <Card accessible aria-live="polite">
      <Text variant="secondary" color="content-muted">
        {countText}
      </Text>
      <FittedText
        variant="subtitle"
        text={formatBaseMoney(balanceMinor, { showPlusSign: true })}
        color={balanceMinor > 0 ? 'success-content' : 'content'}
      />
      {incomeMinor > 0 && expenseMinor > 0 && (
        <View className="flex-row flex-wrap gap-x-3">
          <Text variant="secondary" color="content-muted">
            {formatBaseMoney(incomeMinor)} in
          </Text>
          <Text variant="secondary" color="content-muted">
            {formatBaseMoney(expenseMinor)} out
          </Text>
        </View>
      )}
    </Card>
  );
}
