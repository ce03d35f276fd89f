import { addTransaction, createTestDatabase } from '@test/database';

import { insertCategory } from '../categories';

test('generated ids are version 4 UUIDs', async () => {
  const id = await addTransaction(await createTestDatabase());

  expect(id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});

test.each([
  ['a zero amount', { amountMinor: 0 }],
  ['a fractional amount', { amountMinor: 4.5 }],
  ['a zero rate', { rateToBase: '0' }],
  ['an unknown category', { categoryId: 'unknown' }],
  ["a type other than the category's", { type: 'income' }],
  ['a localDate other than the date of occurredAt', { localDate: '1999-01-01' }],
  ['a note over 500 characters', { note: 'a'.repeat(501), normalizedNote: 'a' }],
  ['a receipt path in place of a file name', { receiptImagePath: '../image.jpg' }],
])('the schema rejects a transaction with %s', async (_name, columns) => {
  const database = await createTestDatabase();
  await addTransaction(database);

  await expect(database.updateTable('transactions').set(columns).execute()).rejects.toMatchObject({
    code: expect.stringMatching(/^SQLITE_CONSTRAINT/),
  });
});

test('the schema rejects category names that differ only in non-ASCII letter case', async () => {
  const database = await createTestDatabase();
  const category = { type: 'expense', colorHex: '#c8661b', icon: 'tag' };
  await insertCategory(database, { ...category, name: 'Еда' });

  await expect(insertCategory(database, { ...category, name: 'ЕДА' })).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_UNIQUE',
  });
});
