import { listBudgets } from '@/database/budget-queries';
import { insertCategory } from '@/database/categories';
import { listRecurrenceRules } from '@/database/recurrence-rules';
import { findTransaction } from '@/database/transaction-queries';
import { deleteTransactionRow } from '@/database/transactions';
import {
  addBudget,
  addTransaction,
  createTestDatabase,
  getCategoryByName,
  openNodeSqliteConnection,
  readAllTables,
  rejectQueries,
} from '@test/database';

import { deleteCategory } from './delete-category';

const recurrence = { frequency: 'monthly', endDate: null };

async function deleteCategoryByName(database, name, replacementName) {
  const category = await getCategoryByName(database, name);
  const replacement = replacementName && (await getCategoryByName(database, replacementName));
  await deleteCategory(database, category.id, replacement?.id ?? null);
}

test('an archived transaction moves to the replacement', async () => {
  const database = await createTestDatabase();
  const id = await addTransaction(database, { categoryName: 'Food', archived: true });

  await deleteCategoryByName(database, 'Food', 'Home');

  expect(await findTransaction(database, id)).toMatchObject({ categoryName: 'Home' });
});

test('a recurrence rule moves to the replacement', async () => {
  const database = await createTestDatabase();
  await addTransaction(database, { categoryName: 'Food', recurrence });

  await deleteCategoryByName(database, 'Food', 'Home');

  expect(await listRecurrenceRules(database)).toMatchObject([{ categoryName: 'Home' }]);
});

test.each([[['Food']], [['Food', 'Home']]])(
  'a budget for %j becomes a budget for Home',
  async (categoryNames) => {
    const database = await createTestDatabase();
    await addBudget(database, { categoryNames });

    await deleteCategoryByName(database, 'Food', 'Home');

    const [budget] = await listBudgets(database);
    expect(budget.categoryIds).toEqual([(await getCategoryByName(database, 'Home')).id]);
  },
);

test.each([
  ['transaction', (database) => addTransaction(database, { categoryName: 'Food' })],
  ['budget', (database) => addBudget(database, { categoryNames: ['Food'] })],
  [
    'recurrence rule',
    async (database) =>
      deleteTransactionRow(database, await addTransaction(database, { recurrence })),
  ],
])('a replacement is required when only a %s uses the category', async (_name, addRecord) => {
  const database = await createTestDatabase();
  await addRecord(database);

  await expect(deleteCategoryByName(database, 'Food', null)).rejects.toThrow('must not be null');
});

test.each(['Salary', 'Food'])('%s cannot replace Food', async (replacementName) => {
  const database = await createTestDatabase();

  await expect(deleteCategoryByName(database, 'Food', replacementName)).rejects.toThrow(
    'must be another "expense" category',
  );
});

test('a deleted category cannot be the replacement', async () => {
  const database = await createTestDatabase();
  const food = await getCategoryByName(database, 'Food');
  const home = await getCategoryByName(database, 'Home');
  await deleteCategory(database, home.id, null);

  await expect(deleteCategory(database, food.id, home.id)).rejects.toThrow('no category has id');
});

test('the last category of a type cannot be deleted', async () => {
  const database = await createTestDatabase();
  await deleteCategoryByName(database, 'Other income', null);

  await expect(deleteCategoryByName(database, 'Salary', null)).rejects.toThrow(
    'last of type "income"',
  );
});

test('the name of a deleted category can be reused', async () => {
  const database = await createTestDatabase();
  const food = await getCategoryByName(database, 'Food');
  await deleteCategory(database, food.id, null);

  const id = await insertCategory(database, food);

  expect(await getCategoryByName(database, 'Food')).toMatchObject({ id });
});

test.each([
  'update "recurrenceRules"',
  'UPDATE OR REPLACE budgetCategories',
  'update "categories"',
])('a failure at %s leaves the database unchanged', async (failingSql) => {
  const connection = rejectQueries(openNodeSqliteConnection(), (sql) => sql.includes(failingSql));
  const database = await createTestDatabase({}, connection);
  await addTransaction(database, { categoryName: 'Food', recurrence });
  await addBudget(database, { categoryNames: ['Food'] });
  const expectedTables = await readAllTables(database);

  await expect(deleteCategoryByName(database, 'Food', 'Home')).rejects.toThrow('simulated failure');

  expect(await readAllTables(database)).toEqual(expectedTables);
});
