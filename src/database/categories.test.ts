import { createTestDatabase, getCategoryByName } from '@test/database';

import { listCategories, reorderCategories } from './categories';

test('reorderCategories leaves the other categories in their positions', async () => {
  const database = await createTestDatabase();
  const categories = await Promise.all(
    ['Home', 'Transport', 'Shopping'].map((name) => getCategoryByName(database, name)),
  );

  await reorderCategories(
    database,
    categories.map(({ id }) => id),
  );

  const names = (await listCategories(database)).map(({ name }) => name);
  expect(names.slice(0, 5)).toEqual(['Food', 'Home', 'Transport', 'Shopping', 'Health']);
});

test('reorderCategories changes nothing when an id is unknown', async () => {
  const database = await createTestDatabase();
  const expectedCategories = await listCategories(database);
  const orderedIds = [expectedCategories[1].id, expectedCategories[0].id, 'unknown'];

  await expect(reorderCategories(database, orderedIds)).rejects.toThrow('orderedIds must be');

  expect(await listCategories(database)).toEqual(expectedCategories);
});
