import { addTransaction, createTestDatabase } from '@test/database';

import { createListItems } from './list-items';
import { loadListPage } from './load-list-page';

test('a day that spans two pages is one group under one heading', async () => {
  const database = await createTestDatabase();
  await addTransaction(database, { date: '2027-03-01', amountMinor: 100 });
  await addTransaction(database, { date: '2027-03-01', amountMinor: 200 });
  await addTransaction(database, { date: '2027-03-02', amountMinor: 400 });
  const firstPage = await loadListPage(database, {}, { pageSize: 2 });
  const secondPage = await loadListPage(database, {}, { cursor: firstPage.nextCursor });

  expect(createListItems([firstPage, secondPage])).toMatchObject([
    { kind: 'day', date: '2027-03-02', balanceMinor: -400 },
    { kind: 'transaction', isFirst: true, isLast: true },
    { kind: 'day', date: '2027-03-01', balanceMinor: -300 },
    { kind: 'transaction', isFirst: true, isLast: false },
    { kind: 'transaction', isFirst: false, isLast: true },
  ]);
});
