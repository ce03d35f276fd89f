import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';

import { type SwipeAction, SwipeableRow, type SwipeableRowProps } from '@/components/swipeable-row';
import type { Transaction } from '@/database/transaction-queries';
import { TransactionRow } from '@/features/transactions/transaction-row';
import type { TransactionActions } from '@/features/transactions/use-transaction-actions';

interface SwipeableTransactionRowProps extends TransactionActions {
  transaction: Transaction;
  onOpenStart: SwipeableRowProps['onOpenStart'];
}

export const SwipeableTransactionRow = memo(function SwipeableTransactionRow({
  transaction,
  toggleArchived,
  requestDeletion,
  onOpenStart,
}: SwipeableTransactionRowProps): ReactNode {
  const actions: SwipeAction[] = [
    {
      label: transaction.archived ? 'Unarchive' : 'Archive',
      icon: transaction.archived ? ArchiveRestore : Archive,
      onPress: () => toggleArchived(transaction),
    },
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => requestDeletion(transaction),
    },
  ];

  return (
    <SwipeableRow itemKey={transaction.id} actions={actions} onOpenStart={onOpenStart}>
      {(isOpen) => (
        <TransactionRow
          transaction={transaction}
          disabled={isOpen}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
        />
      )}
    </SwipeableRow>
  );
});
