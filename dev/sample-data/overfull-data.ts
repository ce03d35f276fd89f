import { insertCategory } from '@/database/categories';
import type { Database } from '@/database/database';
import { getMaxAmountMinor } from '@/lib/money/minor-units';
import { MAX_NOTE_LENGTH } from '@/lib/transactions/transaction-limits';
import { categoryColors } from '@/theme/tokens';

import { createRandom } from './random';
import { addBudget, addTransaction } from './records';

const CATEGORY_COUNT = 30;
const ICON_NAMES = ['wrench', 'gift', 'paw-print', 'plane', 'coffee', 'zap', 'baby'];

/** Adds the longest names, notes and amounts that the app accepts, to check layouts against. */
export async function addOverfullData(database: Database): Promise<void> {
  const random = createRandom(3);
  const categoryNames = Array.from(
    { length: CATEGORY_COUNT },
    (_, index) => `Household maintenance works ${index + 10}`,
  );
  for (const name of categoryNames) {
    const colorHex = random.pickItem(Object.values(categoryColors));
    await insertCategory(database, {
      name,
      type: 'expense',
      colorHex,
      icon: random.pickItem(ICON_NAMES),
    });
    await addTransaction(database, {
      categoryName: name,
      amountMinor: random.getInteger(1, 99) ** 5,
    });
  }

  const longestRecord = {
    categoryName: categoryNames[0],
    amountMinor: getMaxAmountMinor('EUR'),
    note: 'A very long note that keeps going well past the end of any row. '
      .repeat(9)
      .slice(0, MAX_NOTE_LENGTH),
    tagNames: Array.from({ length: 10 }, (_, index) => `a rather long tag 0${index}`),
  };
  await addTransaction(database, { ...longestRecord, categoryName: 'Salary', note: null });
  await addTransaction(database, {
    ...longestRecord,
    currency: 'USD',
    rateToBase: '0.923456789012345',
  });
  await addTransaction(database, {
    ...longestRecord,
    recurrence: { frequency: 'biweekly', endDate: null },
  });

  await addBudget(database, { name: 'Everything the household spends in total', limitMinor: 100 });
  await addBudget(database, {
    name: 'Maintenance',
    period: 'yearly',
    categoryNames,
    limitMinor: 999_999_999_999,
  });
}
