import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ActionTiles } from '@/components/action-tiles';
import { findTransaction, type Transaction } from '@/database/transaction-queries';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { useTransactionActions } from '@/features/transactions/use-transaction-actions';

import { createFormValues } from './form-values';
import { TransactionForm } from './transaction-form';
import { type FormChoices, TransactionFormLoader } from './transaction-form-loader';
import { useSaveTransaction } from './use-save-transaction';
import { useTransactionForm } from './use-transaction-form';

export function EditTransactionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <TransactionFormLoader
      sourceKey={[id]}
      loadSource={(database) => findTransaction(database, id)}
    >
      {(transaction, choices) => (
        <EditTransactionForm transaction={transaction} choices={choices} />
      )}
    </TransactionFormLoader>
  );
}

function EditTransactionForm({
  transaction,
  choices,
}: {
  transaction: Transaction;
  choices: FormChoices;
}): ReactNode {
  const form = useTransactionForm(createFormValues(transaction));
  const saveTransaction = useSaveTransaction({ onSaved: form.close });
  return (
    <TransactionForm
      form={form}
      choices={choices}
      subject={transaction.recurrenceRuleId ? 'occurrence' : 'transaction'}
      onSubmit={(submission) => saveTransaction({ ...submission, id: transaction.id })}
    >
      <EditActions initialTransaction={transaction} onDeleted={form.close} />
    </TransactionForm>
  );
}

function EditActions({
  initialTransaction,
  onDeleted,
}: {
  initialTransaction: Transaction;
  onDeleted: () => void;
}): ReactNode {
  const { id } = initialTransaction;
  const { data } = useDatabaseQuery(['transaction', id], (database) =>
    findTransaction(database, id),
  );
  const transaction = data ?? initialTransaction;
  const { toggleArchived, requestDeletion } = useTransactionActions({ onDeleted });

  return (
    <ActionTiles
      actions={[
        {
          icon: CopyPlus,
          label: 'Add again',
          onPress: () =>
            router.replace({ pathname: '/transaction/new', params: { duplicateId: id } }),
        },
        {
          icon: transaction.archived ? ArchiveRestore : Archive,
          label: transaction.archived ? 'Unarchive' : 'Archive',
          onPress: () => toggleArchived(transaction),
        },
        {
          icon: Trash,
          label: 'Delete',
          isDestructive: true,
          onPress: () => requestDeletion(transaction),
        },
      ]}
    />
  );
}
