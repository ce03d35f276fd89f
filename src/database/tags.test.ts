import { addTransaction, createTestDatabase } from '@test/database';

import { getRecordCounts } from './record-counts';
import { listRecurrenceRules } from './recurrence-rules';
import { deleteTag, listTags, listUsedTags, renameTag, upsertTags } from './tags';
import { findTransaction } from './transaction-queries';
import { deleteTransactionRow } from './transactions';

const recurrence = { frequency: 'monthly', endDate: null };

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function getTagId(name) {
  return (await listTags(database)).find((tag) => tag.name === name).id;
}

describe('renameTag', () => {
  test('normalizes the name', async () => {
    await addTransaction(database, { tagNames: ['job'] });

    await renameTag(database, await getTagId('job'), ' #CAFE\u0301 ');

    expect(await listTags(database)).toMatchObject([{ name: 'caf\u00e9', transactionCount: 1 }]);
  });

  test('keeps a tag that is renamed to its own name', async () => {
    await addTransaction(database, { tagNames: ['job'] });

    await renameTag(database, await getTagId('job'), 'Job');

    expect(await listTags(database)).toMatchObject([{ name: 'job', transactionCount: 1 }]);
  });

  test('merges into an existing tag, counting a transaction with both tags once', async () => {
    for (const tagNames of [['job'], ['work'], ['job', 'work']])
      await addTransaction(database, { tagNames });

    await renameTag(database, await getTagId('job'), 'work');

    expect(await listTags(database)).toMatchObject([{ name: 'work', transactionCount: 3 }]);
  });

  test('merges the tags of recurrence rules', async () => {
    await addTransaction(database, { tagNames: ['job'], recurrence });
    await addTransaction(database, { tagNames: ['job', 'work'], recurrence });

    await renameTag(database, await getTagId('job'), 'work');

    expect(await listRecurrenceRules(database)).toMatchObject([
      { tagNames: ['work'] },
      { tagNames: ['work'] },
    ]);
  });
});

test('deleteTag keeps the transaction and its other tags', async () => {
  const id = await addTransaction(database, { tagNames: ['job', 'lunch'] });

  await deleteTag(database, await getTagId('job'));

  expect(await findTransaction(database, id)).toMatchObject({ tagNames: ['lunch'] });
});

describe('an unused tag', () => {
  test.each([
    ['renameTag', (id) => renameTag(database, id, 'work')],
    ['deleteTag', (id) => deleteTag(database, id)],
  ])('is removed by %s', async (_name, saveTag) => {
    await addTransaction(database, { tagNames: ['job'] });
    await upsertTags(database, ['unused']);

    await saveTag(await getTagId('job'));

    expect((await listTags(database)).map(({ name }) => name)).not.toContain('unused');
  });

  test('is neither listed nor counted', async () => {
    await upsertTags(database, ['unused']);

    expect(await listUsedTags(database)).toEqual([]);
    expect(await getRecordCounts(database)).toMatchObject({ tagCount: 0 });
  });
});

test('a tag that only a recurrence rule has is in use', async () => {
  await deleteTransactionRow(
    database,
    await addTransaction(database, { tagNames: ['rent'], recurrence }),
  );

  expect(await listUsedTags(database)).toMatchObject([
    { name: 'rent', transactionCount: 0, recurrenceRuleCount: 1 },
  ]);
});
