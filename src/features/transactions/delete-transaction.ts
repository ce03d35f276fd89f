import { runAtomically } from '@/database/database';
import { refreshLastRate } from '@/database/last-rates';
import { deleteTransactionRow } from '@/database/transactions';
import type { OperationContext } from '@/features/data/operation-context';

export async function deleteTransaction(
  { database }: Pick<OperationContext, 'database'>,
  id: string,
): Promise<void> {
  await runAtomically(database, async (database) => {
    const deletedRow = await deleteTransactionRow(database, id);
    if (deletedRow) await refreshLastRate(database, deletedRow.currency);
  });
}
