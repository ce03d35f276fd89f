import type { SelectionOption } from '@/components/selection';
import type { TransactionType } from '@/lib/transactions/transaction-type';

export const TRANSACTION_TYPE_OPTIONS: readonly SelectionOption<TransactionType>[] = [
  { value: 'expense', label: 'Expense' },
  { value: 'income', label: 'Income' },
];
