import { addTransaction, createTestDatabase, getCategoryByName } from '@test/database';

import { findUsualCategoryId, listNoteSuggestions } from './note-history';

async function createDatabaseWith(records) {
  const database = await createTestDatabase();
  for (const record of records) await addTransaction(database, record);
  return database;
}

describe('listNoteSuggestions', () => {
  test('ignores case and accents', async () => {
    const database = await createDatabaseWith([{ note: 'Café Aurora' }, { note: 'Tram' }]);

    expect(await listNoteSuggestions(database, 'CAFE', 'expense')).toEqual(['Café Aurora']);
  });

  test('lists a prefix match before a more frequent infix match', async () => {
    const database = await createDatabaseWith([
      { note: 'Corner Market' },
      { note: 'Corner Market' },
      { note: 'Market stall' },
    ]);

    expect(await listNoteSuggestions(database, 'mar', 'expense')).toEqual([
      'Market stall',
      'Corner Market',
    ]);
  });

  test('lists a note once, in its latest spelling', async () => {
    const database = await createDatabaseWith([
      { note: 'Bakery', date: '2026-03-02' },
      { note: 'bakery', date: '2026-03-01' },
    ]);

    expect(await listNoteSuggestions(database, 'bak', 'expense')).toEqual(['Bakery']);
  });

  test('omits notes of the other type', async () => {
    const database = await createDatabaseWith([{ note: 'Bonus', categoryName: 'Salary' }]);

    expect(await listNoteSuggestions(database, 'bon', 'expense')).toEqual([]);
  });

  test('treats % as plain text', async () => {
    const database = await createDatabaseWith([{ note: '10% off' }, { note: 'Tram' }]);

    expect(await listNoteSuggestions(database, '%', 'expense')).toEqual(['10% off']);
  });

  test('lists the most used recent notes for empty text', async () => {
    const database = await createDatabaseWith([
      { note: 'Tram' },
      { note: 'Tram' },
      { note: 'Bus' },
      {},
    ]);

    expect(await listNoteSuggestions(database, '', 'expense')).toEqual(['Tram', 'Bus']);
  });
});

describe('findUsualCategoryId', () => {
  test.each([
    ['is the most frequent category', ['Food', 'Food', 'Home'], 'Food'],
    ['is the latest category on a tie', ['Food', 'Home'], 'Home'],
  ])('%s', async (_name, categoryNames, expectedName) => {
    const database = await createDatabaseWith(
      categoryNames.map((categoryName) => ({ note: 'Market', categoryName })),
    );

    expect(await findUsualCategoryId(database, 'market', 'expense')).toBe(
      (await getCategoryByName(database, expectedName)).id,
    );
  });

  test('is null for a new note', async () => {
    expect(await findUsualCategoryId(await createTestDatabase(), 'Market', 'expense')).toBeNull();
  });
});
