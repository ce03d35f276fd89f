import fc from 'fast-check';

import { listCategories } from '@/database/categories';
import { insertTransactions } from '@/database/insert-transactions';
import { listTags, upsertTags } from '@/database/tags';
import { deleteTransactionRow } from '@/database/transactions';
import {
  addTransaction,
  createTestDatabase,
  createTransactionInput,
  openNodeSqliteConnection,
} from '@test/database';

import { loadListPage } from './load-list-page';

const MARCH = { start: '2027-03-01', end: '2027-03-31' };

async function loadAllPages(database, filter, options) {
  const pages = [await loadListPage(database, filter, options)];
  while (pages.at(-1).nextCursor) {
    pages.push(
      await loadListPage(database, filter, { ...options, cursor: pages.at(-1).nextCursor }),
    );
  }
  return pages;
}

/** Returns a database, and a function that returns the statements that an operation runs on it. */
async function createRecordingDatabase() {
  const connection = openNodeSqliteConnection();
  const statements = [];
  const database = await createTestDatabase(
    {},
    {
      ...connection,
      async executeQuery<Row>(sql, parameters) {
        const rows = await connection.executeQuery<Row>(sql, parameters);
        statements.push({ sql, parameters, rowCount: rows.length });
        return rows;
      },
    },
  );
  async function recordStatements(operation) {
    const startIndex = statements.length;
    await operation();
    return statements.slice(startIndex);
  }
  return { database, connection, recordStatements };
}

describe('for any transactions and filters', () => {
  const DATES = ['2027-02-28', '2027-03-01', '2027-03-02', '2027-03-31', '2027-04-01'];
  const CATEGORY_NAMES = ['Food', 'Home', 'Salary'];
  const TAG_NAMES = ['work', 'trip', 'gift'];

  const recordArbitrary = fc.record({
    // Few distinct times, so that page boundaries fall between rows with equal times.
    occurredAt: fc
      .tuple(
        fc.constantFrom(...DATES),
        fc.constantFrom('00:00:00+09:00', '12:00:00+00:00', '23:59:59-08:00'),
      )
      .map((parts) => parts.join('T')),
    amountMinor: fc.integer({ min: 1, max: 99_999_999_999 }),
    currency: fc.constantFrom('EUR', 'GBP'),
    rateToBase: fc.constant('2'),
    categoryName: fc.constantFrom(...CATEGORY_NAMES),
    tagNames: fc.subarray(TAG_NAMES),
    archived: fc.boolean(),
  });
  const scenarioArbitrary = fc.record({
    records: fc.array(recordArbitrary, { maxLength: 30, size: 'max' }),
    dates: fc.subarray(DATES, { minLength: 1 }),
    type: fc.constantFrom(undefined, 'income', 'expense'),
    categoryNames: fc.subarray(CATEGORY_NAMES),
    tagNames: fc.subarray(TAG_NAMES),
    includeArchived: fc.boolean(),
    pageSize: fc.integer({ min: 1, max: 4 }),
  });

  function isMatch(record, { dates, type, categoryNames, tagNames }) {
    const date = record.occurredAt.slice(0, 10);
    return (
      date >= dates[0] &&
      date <= dates.at(-1) &&
      (!type || (type === 'income') === (record.categoryName === 'Salary')) &&
      (categoryNames.length === 0 || categoryNames.includes(record.categoryName)) &&
      (tagNames.length === 0 || tagNames.some((name) => record.tagNames.includes(name)))
    );
  }

  function sumRecords(records) {
    const totals = { incomeMinor: 0, expenseMinor: 0 };
    for (const { categoryName, currency, amountMinor } of records) {
      const key = categoryName === 'Salary' ? 'incomeMinor' : 'expenseMinor';
      totals[key] += currency === 'GBP' ? amountMinor * 2 : amountMinor;
    }
    return { ...totals, balanceMinor: totals.incomeMinor - totals.expenseMinor };
  }

  async function runScenario(scenario) {
    const { dates, type, categoryNames, tagNames, includeArchived, pageSize } = scenario;
    const database = await createTestDatabase();
    const matches = [];
    for (const record of scenario.records) {
      const id = await addTransaction(database, record);
      if (isMatch(record, scenario)) matches.push({ ...record, id });
    }
    const categories = await listCategories(database);
    const filter = {
      range: { start: dates[0], end: dates.at(-1) },
      type,
      categoryIds: categories
        .filter(({ name }) => categoryNames.includes(name))
        .map(({ id }) => id),
      tagIds: (await upsertTags(database, tagNames)).map(({ id }) => id),
    };
    return { matches, pages: await loadAllPages(database, filter, { includeArchived, pageSize }) };
  }

  function assertProperty(predicate) {
    return fc.assert(fc.asyncProperty(scenarioArbitrary, predicate), { numRuns: 50 });
  }

  test('the header totals equal an independent sum, archived rows included', () =>
    assertProperty(async (scenario) => {
      const { matches, pages } = await runScenario(scenario);

      expect(pages[0].summary).toEqual({
        ...sumRecords(matches),
        transactionCount: matches.length,
        archivedCount: matches.filter(({ archived }) => archived).length,
      });
    }));

  test('paging yields each row exactly once, newest first', () =>
    assertProperty(async (scenario) => {
      const { matches, pages } = await runScenario(scenario);

      const expectedIds = matches
        .filter(({ archived }) => scenario.includeArchived || !archived)
        .sort((left, right) => left.occurredAt.localeCompare(right.occurredAt))
        .reverse()
        .map(({ id }) => id);
      expect(pages.flatMap((page) => page.transactions.map(({ id }) => id))).toEqual(expectedIds);
    }));

  test("each page has the whole day's balance for each of its rows", () =>
    assertProperty(async (scenario) => {
      const { matches, pages } = await runScenario(scenario);

      for (const { transactions, dayBalances } of pages) {
        for (const { localDate } of transactions) {
          const dayMatches = matches.filter(({ occurredAt }) => occurredAt.startsWith(localDate));
          expect(dayBalances[localDate]).toBe(sumRecords(dayMatches).balanceMinor);
        }
      }
    }));
});

test("deleting the cursor's row does not skip the next row", async () => {
  const database = await createTestDatabase();
  await addTransaction(database, { date: '2027-03-02', note: 'Older' });
  const newerId = await addTransaction(database, { date: '2027-03-02', note: 'Newer' });
  const { nextCursor } = await loadListPage(database, { range: MARCH }, { pageSize: 1 });

  await deleteTransactionRow(database, newerId);
  const page = await loadListPage(database, { range: MARCH }, { cursor: nextCursor });

  expect(page.transactions.map(({ note }) => note)).toEqual(['Older']);
});

test('a month of 5,000 transactions opens by reading one page, with totals for the month', async () => {
  const { database, recordStatements } = await createRecordingDatabase();
  const input = await createTransactionInput(database, { amountMinor: 100 });
  const inputs = Array.from({ length: 5000 }, (_, index) => ({
    ...input,
    occurredAt: `2027-03-${10 + (index % 20)}T12:00:00+00:00`,
  }));
  await insertTransactions(database, inputs, 'EUR');

  let page;
  const statements = await recordStatements(async () => {
    page = await loadListPage(database, { range: MARCH });
  });

  expect(page.transactions).toHaveLength(50);
  expect(page.summary).toMatchObject({ expenseMinor: 500_000, transactionCount: 5000 });
  // The summary, the page with its look-ahead row, and one day's balance.
  expect(statements.map(({ rowCount }) => rowCount)).toEqual([1, 51, 1]);
});

test.each(['range', 'type', 'categoryIds', 'tagIds'])(
  'every query for a period filtered by %s seeks a date index',
  async (filterKey) => {
    const { database, connection, recordStatements } = await createRecordingDatabase();
    await addTransaction(database, { date: '2027-03-02', tagNames: ['work'] });
    await addTransaction(database, { date: '2027-03-03', tagNames: ['work'] });
    const filterValues = {
      range: MARCH,
      type: 'expense',
      categoryIds: (await listCategories(database)).map(({ id }) => id),
      tagIds: (await listTags(database)).map(({ id }) => id),
    };

    const statements = await recordStatements(() =>
      loadAllPages(
        database,
        { range: MARCH, [filterKey]: filterValues[filterKey] },
        { pageSize: 1 },
      ),
    );

    expect(statements).toHaveLength(5);
    for (const { sql, parameters } of statements) {
      const [outerLoop] = await connection.executeQuery<{ detail: string }>(
        `EXPLAIN QUERY PLAN ${sql}`,
        parameters,
      );
      expect(outerLoop.detail).toMatch(/^SEARCH transactions USING .*INDEX \w+ByDate \(localDate/);
    }
  },
);
