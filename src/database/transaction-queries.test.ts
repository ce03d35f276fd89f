import { addTransaction, createTestDatabase } from '@test/database';

import { findTransaction } from './transaction-queries';

test('a transaction reads back with the values that were stored', async () => {
  const database = await createTestDatabase();
  const record = {
    amountMinor: 99_999_999_999,
    currency: 'USD',
    rateToBase: '1000.00',
    occurredAt: '2027-01-31T23:30:00+01:00',
    note: '["a\\b"]\n🍜',
    tagNames: ['"quoted"', 'work'],
    receiptImagePath: null,
    categoryName: 'Food',
    archived: true,
  };

  const transaction = await findTransaction(database, await addTransaction(database, record));

  expect(transaction).toMatchObject({ ...record, baseAmountMinor: 99_999_999_999_000 });
});
