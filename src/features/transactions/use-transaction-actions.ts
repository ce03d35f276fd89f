import { useCallback } from 'react';

import { useConfirmation } from '@/components/confirm-provider';
import { useToast } from '@/components/toast-provider';
import type { Transaction } from '@/database/transaction-queries';
import { setTransactionArchived } from '@/database/transactions';
import { useOperation } from '@/features/data/use-operation';

import { deleteTransaction } from './delete-transaction';

export interface TransactionActions {
  /** Archives or unarchives at once, and offers Undo. */
  toggleArchived: (transaction: Transaction) => void;
  /** Deletes after confirmation. */
  requestDeletion: (transaction: Transaction) => Promise<void>;
}

/** Both functions keep their identity between renders, so memoized rows can take them as props. */
export function useTransactionActions({
  onDeleted,
}: { onDeleted?: () => void } = {}): TransactionActions {
  const { showToast } = useToast();
  const requestConfirmation = useConfirmation();

  const archiveUndo = useOperation({
    operation: ({ database }, { id, archived }: Transaction) =>
      setTransactionArchived(database, id, archived),
    errorMessage: "Couldn't undo that. Open the entry and try again.",
  });

  const archiveToggle = useOperation({
    operation: ({ database }, { id, archived }: Transaction) =>
      setTransactionArchived(database, id, !archived),
    errorMessage: "Couldn't change this entry. Try again.",
    onSuccess: (_result, transaction) =>
      showToast({
        message: transaction.archived ? 'Entry unarchived' : 'Entry archived',
        action: { label: 'Undo', onPress: () => archiveUndo.run(transaction) },
      }),
  });

  const { run: runDeletion } = useOperation({
    operation: deleteTransaction,
    errorMessage: "Couldn't delete this entry. Try again.",
    onSuccess: () => {
      showToast({ message: 'Entry deleted' });
      onDeleted?.();
    },
  });

  const requestDeletion = useCallback(
    async (transaction: Transaction) => {
      const isConfirmed = await requestConfirmation({
        title: 'Delete this entry?',
        message:
          "This removes it from your totals and can't be undone. To just hide it, archive it.",
        confirmLabel: 'Delete entry',
        isDestructive: true,
      });
      if (isConfirmed) runDeletion(transaction.id);
    },
    [requestConfirmation, runDeletion],
  );

  return { toggleArchived: archiveToggle.run, requestDeletion };
}
