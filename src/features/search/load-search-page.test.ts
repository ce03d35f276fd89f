import { insertCategory } from '@/database/categories';
import { createRegion } from '@/lib/region/region';
import { parseSearchTerms } from '@/lib/search/search-terms';
import { addTransaction, createTestDatabase } from '@test/database';
import { GERMANY_REGION, IRELAND_REGION } from '@test/regions';

import { loadSearchPage } from './load-search-page';

const FRANCE_REGION = createRegion({ locale: 'fr-FR' });

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  await addTransaction(database, { note: 'Rent', categoryName: 'Home', amountMinor: 65_000 });
});

function loadPage(searchText, region = IRELAND_REGION, cursor = null) {
  return loadSearchPage(database, parseSearchTerms(searchText, region), cursor);
}

async function findIds(searchText, region = IRELAND_REGION) {
  return (await loadPage(searchText, region)).transactions.map(({ id }) => id);
}

describe('text', () => {
  test.each([
    ['cafe', 'Café Aurora'],
    ['CAFÉ', 'cafe'],
    ['strasse', 'Hauptstraße'],
    ['кофе', 'КОФЕ'],
    ['καφες', 'ΚΑΦΈΣ'],
    ['寿司', '回転寿司'],
    ["joe's", 'Joe’s'],
    ['  market   corner ', 'Corner Market'],
    ['%', '20% off'],
    ['_', 'order_id'],
    ['\\', 'a\\b'],
    ['$', 'Paid in $'],
    ['46', 'Bus 46'],
  ])('%j finds only the note %j', async (searchText, note) => {
    const id = await addTransaction(database, { note });

    expect(await findIds(searchText)).toEqual([id]);
  });

  test('a category name matches without its accents', async () => {
    await insertCategory(database, {
      name: 'Bébé',
      type: 'expense',
      colorHex: '#3f7fd6',
      icon: 'baby',
    });
    const id = await addTransaction(database, { categoryName: 'Bébé' });

    expect(await findIds('bebe')).toEqual([id]);
  });

  test.each(['noel', '#noel', '#NO'])('%j finds the tag "noël"', async (searchText) => {
    const id = await addTransaction(database, { tagNames: ['noël'] });

    expect(await findIds(searchText)).toEqual([id]);
  });

  test('a word with "#" does not match the plain word in a note', async () => {
    await addTransaction(database, { note: 'Work shoes' });

    expect(await findIds('#work')).toEqual([]);
  });

  test('every word must match, each in any field', async () => {
    const id = await addTransaction(database, { note: 'Lunch', tagNames: ['work'] });
    await addTransaction(database, { note: 'Lunch' });

    expect(await findIds('lunch food work 4.50')).toEqual([id]);
  });
});

describe('amounts', () => {
  test.each([
    ['23', 2345, IRELAND_REGION],
    ['23.', 2345, IRELAND_REGION],
    ['23.4', 2345, IRELAND_REGION],
    ['−€23.45', 2345, IRELAND_REGION],
    ['.5', 50, IRELAND_REGION],
    ['2,650', 265_075, IRELAND_REGION],
    ['12,49', 1249, GERMANY_REGION],
    ['12.49', 1249, GERMANY_REGION],
    ['2.650', 265_075, GERMANY_REGION],
    ['2.650,75 €', 265_075, GERMANY_REGION],
    ['2 650,75', 265_075, FRANCE_REGION],
  ])('%j finds amountMinor %d', async (searchText, amountMinor, region) => {
    const id = await addTransaction(database, { amountMinor });

    expect(await findIds(searchText, region)).toEqual([id]);
  });

  test.each(['2', '3.45', '23.40', '23.456', '24', '9'.repeat(30)])(
    '%j does not find 23.45',
    async (searchText) => {
      await addTransaction(database, { amountMinor: 2345 });

      expect(await findIds(searchText)).toEqual([]);
    },
  );

  test.each([
    ['1500', { currency: 'JPY', amountMinor: 1500, rateToBase: '0.0061' }],
    ['9.15', { currency: 'JPY', amountMinor: 1500, rateToBase: '0.0061' }],
    ['1.235', { currency: 'BHD', amountMinor: 1235, rateToBase: '2.45' }],
  ])('%j finds the foreign transaction %j', async (searchText, record) => {
    const id = await addTransaction(database, record);

    expect(await findIds(searchText)).toEqual([id]);
  });

  test('15.00 does not find JPY 1,500, which has the same minor units', async () => {
    await addTransaction(database, { currency: 'JPY', amountMinor: 1500, rateToBase: '0.0061' });

    expect(await findIds('15.00')).toEqual([]);
  });
});

describe('results', () => {
  test('a transaction that matches in several fields counts once', async () => {
    await addTransaction(database, { note: 'Food', tagNames: ['food', 'fast food'] });

    expect((await loadPage('food')).summary).toMatchObject({
      transactionCount: 1,
      expenseMinor: 450,
    });
  });

  describe('with 60 matches over 60 years', () => {
    beforeEach(async () => {
      for (let year = 1970; year < 2030; year++) {
        await addTransaction(database, { note: 'Tram', amountMinor: 100, date: `${year}-06-01` });
      }
    });

    test('the count and total cover every page', async () => {
      expect((await loadPage('tram')).summary).toMatchObject({
        transactionCount: 60,
        balanceMinor: -6000,
      });
    });

    test('the second page holds the ten oldest', async () => {
      const { nextCursor } = await loadPage('tram');

      const { transactions } = await loadPage('tram', IRELAND_REGION, nextCursor);

      expect(transactions).toHaveLength(10);
      expect(transactions[0].localDate).toBe('1979-06-01');
    });
  });
});
