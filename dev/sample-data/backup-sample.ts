import { insertCategory } from '@/database/categories';
import type { OperationContext } from '@/features/data/operation-context';
import { getReceiptPath } from '@/features/receipts/receipt-paths';
import { categoryColors } from '@/theme/tokens';

import { addBudget, addTransaction } from './records';

/** Puts at least one row in every table of an onboarded database, and stores one receipt image. */
export async function addBackupSample({
  database,
  fileStorage,
}: Pick<OperationContext, 'database' | 'fileStorage'>): Promise<void> {
  const deletedCategoryId = await insertCategory(database, {
    name: 'Pets',
    type: 'expense',
    colorHex: categoryColors.teal,
    icon: 'house',
  });
  await database
    .updateTable('categories')
    .set({ deletedAt: '2026-02-01T00:00:00.000Z' })
    .where('id', '=', deletedCategoryId)
    .execute();
  await database
    .updateTable('categories')
    .set({ isFavorite: 1 })
    .where('name', '=', 'Food')
    .execute();

  const budgetId = await addBudget(database, {
    categoryNames: ['Food'],
    revisions: [
      { limitMinor: 10_000, effectiveFrom: '2026-01-01' },
      { limitMinor: 15_000, effectiveFrom: '2026-02-01' },
    ],
  });
  await database
    .insertInto('budgetAlertLog')
    .values({
      budgetId,
      periodStart: '2026-01-01',
      level: 'threshold',
      sentAt: '2026-01-10T12:00:00.000Z',
    })
    .execute();

  await fileStorage.writeFile(getReceiptPath('market.jpg'), Uint8Array.of(255, 216, 0, 255, 217));
  await addTransaction(database, {
    date: '2026-01-10',
    amountMinor: 8500,
    note: 'Café "Zoë"\n寿司 🍣',
    tagNames: ['work', 'trip'],
    receiptImagePath: 'market.jpg',
  });
  await addTransaction(database, {
    date: '2026-01-11',
    amountMinor: 1000,
    currency: 'USD',
    rateToBase: '0.92',
    archived: true,
  });
  await addTransaction(database, {
    date: '2026-01-31',
    categoryName: 'Salary',
    amountMinor: 265_000,
    tagNames: ['work'],
    recurrence: { frequency: 'monthly', endDate: '2026-02-15' },
  });

  const { id: importId } = await database
    .insertInto('imports')
    .values({ fileName: 'bank.csv', createdAt: '2026-02-01T00:00:00.000Z' })
    .returning('id')
    .executeTakeFirstOrThrow();
  await database.updateTable('transactions').set({ importId }).where('archived', '=', 1).execute();
}
