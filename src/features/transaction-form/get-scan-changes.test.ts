/** @timezone Europe/Berlin */
import { setLastRate } from '@/database/last-rates';
import { setClock } from '@test/clock';
import {
  addTransaction,
  createTestDatabase,
  createTransactionInput,
  getCategoryByName,
} from '@test/database';

import { createEmptyFormValues, createFormValues } from './form-values';
import { getScanChanges } from './get-scan-changes';

const EMPTY_VALUES = createEmptyFormValues('EUR', '2027-04-02T17:42:00+02:00');
const BOOKSHOP_RECEIPT = {
  total: '18.49',
  date: '2027-03-15',
  merchant: 'Harbour Books',
  currency: 'GBP',
};

let database;

beforeEach(async () => {
  setClock('2027-04-02T17:42:00');
  database = await createTestDatabase();
});

async function applyScan(values, receipt) {
  const scan = { fileName: 'draft.jpg', receipt: { alternativeTotals: [], ...receipt } };
  return { ...values, ...(await getScanChanges(database, values, scan)) };
}

test("fills an empty form, with the UTC offset of the receipt's date", async () => {
  await setLastRate(database, 'GBP', '1.17');

  expect(await applyScan(EMPTY_VALUES, BOOKSHOP_RECEIPT)).toMatchObject({
    amountExpression: '18.49',
    currency: 'GBP',
    rateToBase: '1.17',
    occurredAt: '2027-03-15T17:42:00+01:00',
    note: 'Harbour Books',
    receiptImagePath: 'draft.jpg',
  });
});

test('leaves the rate empty for a currency that has not been used', async () => {
  expect((await applyScan(EMPTY_VALUES, BOOKSHOP_RECEIPT)).rateToBase).toBeNull();
});

test("suggests the merchant's latest category, not the most frequent", async () => {
  await addTransaction(database, {
    note: 'Harbour Books',
    categoryName: 'Shopping',
    date: '2027-01-05',
  });
  await addTransaction(database, {
    note: 'Harbour Books',
    categoryName: 'Shopping',
    date: '2027-01-06',
  });
  await addTransaction(database, {
    note: 'HARBOUR BOOKS',
    categoryName: 'Leisure',
    date: '2027-02-01',
  });

  const { categoryId } = await applyScan(EMPTY_VALUES, BOOKSHOP_RECEIPT);

  expect(categoryId).toBe((await getCategoryByName(database, 'Leisure')).id);
});

test('suggests no expense category for an income', async () => {
  await addTransaction(database, { note: 'Harbour Books', categoryName: 'Shopping' });

  const { categoryId } = await applyScan({ ...EMPTY_VALUES, type: 'income' }, BOOKSHOP_RECEIPT);

  expect(categoryId).toBeNull();
});

test.each([
  { amountExpression: '12+3' },
  { note: 'Birthday gift' },
  { categoryId: 'picked-category' },
  { occurredAt: '2027-04-01T09:00:00+02:00' },
  { currency: 'USD', rateToBase: '0.92' },
  { currency: 'USD', rateToBase: null },
  { tagNames: ['work'] },
])("keeps the owner's %j", async (ownerValues) => {
  const values = await applyScan({ ...EMPTY_VALUES, ...ownerValues }, BOOKSHOP_RECEIPT);

  expect(values).toMatchObject(ownerValues);
});

test('keeps the currency of an amount that the owner typed', async () => {
  const values = await applyScan({ ...EMPTY_VALUES, amountExpression: '21' }, BOOKSHOP_RECEIPT);

  expect(values).toMatchObject({ currency: 'EUR', rateToBase: '1' });
});

test('changes only the image of a stored transaction', async () => {
  const storedValues = createFormValues(await createTransactionInput(database));

  expect(await applyScan(storedValues, BOOKSHOP_RECEIPT)).toEqual({
    ...storedValues,
    receiptImagePath: 'draft.jpg',
    scannedReceipt: expect.objectContaining({ total: '18.49' }),
  });
});

test("a second scan leaves none of the first scan's values", async () => {
  const firstValues = await applyScan(EMPTY_VALUES, BOOKSHOP_RECEIPT);

  expect(await applyScan(firstValues, { total: '4.20' })).toMatchObject({
    amountExpression: '4.20',
    currency: 'EUR',
    rateToBase: '1',
    occurredAt: '2027-04-02T17:42:00+02:00',
    note: '',
  });
});

test('a second scan keeps a suggested category that the owner confirmed', async () => {
  await addTransaction(database, { note: 'Harbour Books', categoryName: 'Leisure' });
  const firstValues = await applyScan(EMPTY_VALUES, BOOKSHOP_RECEIPT);

  const { categoryId } = await applyScan({ ...firstValues, isCategorySuggested: false }, {});

  expect(categoryId).toBe((await getCategoryByName(database, 'Leisure')).id);
});

test("a second scan keeps the owner's correction of the first", async () => {
  const firstValues = await applyScan(EMPTY_VALUES, BOOKSHOP_RECEIPT);

  const values = await applyScan({ ...firstValues, note: 'Atlas' }, { merchant: 'Corner Bakery' });

  expect(values.note).toBe('Atlas');
});

test.each([
  { total: '1500.00', expectedExpression: '1500' },
  { total: '23.40', expectedExpression: '23.40' },
])(
  'writes a JPY total of $total as $expectedExpression, without rounding',
  async ({ total, expectedExpression }) => {
    const { amountExpression } = await applyScan(EMPTY_VALUES, { total, currency: 'JPY' });

    expect(amountExpression).toBe(expectedExpression);
  },
);
