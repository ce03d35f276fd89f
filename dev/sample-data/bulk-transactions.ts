import { listCategories } from '@/database/categories';
import type { Database } from '@/database/database';
import { insertTransactions } from '@/database/insert-transactions';
import { getSettings } from '@/database/settings';
import type { TransactionInput } from '@/database/transactions';
import { type LocalDate, shiftDate } from '@/lib/dates/local-date';

import { PURCHASE_PATTERNS } from './purchase-patterns';
import { createRandom } from './random';

const DAY_COUNT = 3652;
const BATCH_SIZE = 2000;
const INCOME_PCT = 5;
const TAGGED_PCT = 20;
const TAG_NAMES = ['work', 'weekend', 'holiday', 'family'];

/** Adds rowCount transactions with distinct notes, spread evenly over the ten years to lastDate. */
export async function addBulkTransactions(
  database: Database,
  rowCount: number,
  lastDate: LocalDate,
): Promise<void> {
  const random = createRandom(1);
  const { baseCurrency } = await getSettings(database);
  const categories = await listCategories(database);
  const notes = PURCHASE_PATTERNS.flatMap((pattern) => pattern.notes);

  function createInput(index: number): TransactionInput {
    const type = random.getInteger(1, 100) <= INCOME_PCT ? 'income' : 'expense';
    const date = shiftDate(lastDate, -Math.floor(((rowCount - 1 - index) * DAY_COUNT) / rowCount));
    return {
      type,
      amountMinor: random.getInteger(100, type === 'income' ? 300_000 : 15_000),
      currency: baseCurrency,
      rateToBase: '1',
      categoryId: random.pickItem(categories.filter((category) => category.type === type)).id,
      occurredAt: `${date}T${random.getInteger(10, 20)}:${random.getInteger(10, 59)}:00+00:00`,
      note: `${random.pickItem(notes)} order ${index}`,
      tagNames: random.getInteger(1, 100) <= TAGGED_PCT ? [random.pickItem(TAG_NAMES)] : [],
      receiptImagePath: null,
    };
  }

  for (let offset = 0; offset < rowCount; offset += BATCH_SIZE) {
    const batchSize = Math.min(BATCH_SIZE, rowCount - offset);
    const inputs = Array.from({ length: batchSize }, (_, index) => createInput(offset + index));
    await insertTransactions(database, inputs, baseCurrency);
  }
}
