import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import type { Transaction } from '@/database/transaction-queries';
import { TransactionRow } from '@/features/transactions/transaction-row';

export function RecentTransactions({ transactions }: { transactions: Transaction[] }): ReactNode {
  return (
    <Section
      title="Recent"
      action={{
        label: 'See all',
        accessibilityLabel: 'See all entries',
        onPress: () => router.navigate('/transactions'),
      }}
    >
      {transactions.length === 0 ? (
        <Card>
          <Text color="content-muted">
            Nothing recent. Your entries are archived or dated in the future.
          </Text>
        </Card>
      ) : (
        <RowGroup inset="tile">
          {transactions.map((transaction) => (
            <TransactionRow key={transaction.id} transaction={transaction} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
