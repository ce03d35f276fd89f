import { getCategory } from '@/database/categories';
import {
  addBudget,
  addTransaction,
  createTestDatabase,
  getCategoryByName,
  readAllTables,
} from '@test/database';

import { saveCategory } from './save-category';

async function changeType(database, name, type) {
  await saveCategory(database, { ...(await getCategoryByName(database, name)), type });
}

test('every editable field is stored', async () => {
  const database = await createTestDatabase();
  const { id } = await getCategoryByName(database, 'Food');
  const expectedCategory = {
    id,
    name: 'Tips',
    type: 'income',
    colorHex: '#3f7fd6',
    icon: 'gift',
    isFavorite: true,
  };

  await saveCategory(database, expectedCategory);

  expect(await getCategory(database, id)).toEqual(expectedCategory);
});

test("a change of type converts the category's transactions and recurrence rules", async () => {
  const database = await createTestDatabase();
  await addTransaction(database, { recurrence: { frequency: 'weekly', endDate: null } });

  await changeType(database, 'Food', 'income');

  expect(await readAllTables(database)).toMatchObject({
    transactions: [{ type: 'income' }],
    recurrenceRules: [{ type: 'income' }],
  });
});

test('a change of type is rejected while a budget references the category', async () => {
  const database = await createTestDatabase();
  await addBudget(database, { categoryNames: ['Food'] });

  await expect(changeType(database, 'Food', 'income')).rejects.toThrow('cannot change');
});

test('a change of type is rejected for the last category of a type', async () => {
  const database = await createTestDatabase();
  await changeType(database, 'Other income', 'expense');

  await expect(changeType(database, 'Salary', 'expense')).rejects.toThrow('cannot change');
});
