import { findBudget } from '@/database/budget-queries';
import type { BudgetInput } from '@/database/budget-writes';
import { saveBudget } from '@/features/budget-editor/save-budget';
import { saveTransaction } from '@/features/transactions/save-transaction';
import { getLimitInForce } from '@/lib/budgets/budget-revisions';
import { getToday } from '@/lib/dates/local-date';

import { createTransactionInput, type TransactionRecord } from './database';

/** Like addTransaction, but also sends the alerts. With an id, it replaces that transaction. */
export async function saveRecord(context, { id, ...record }: TransactionRecord & { id?: string }) {
  return saveTransaction(context, {
    id,
    input: await createTransactionInput(context.database, record),
  });
}

/** Saves a budget as the editor does, keeping the fields that changes omits. Returns the saved id. */
export async function changeBudget(database, id: string, changes: Partial<BudgetInput>) {
  const budget = await findBudget(database, id);
  const limitMinor = getLimitInForce(budget.revisions, getToday());
  return saveBudget(database, { id, input: { ...budget, limitMinor, ...changes } });
}

export function listAlertTitles({ notifications }) {
  return notifications.deliveredNotifications.map(({ title }) => title);
}
