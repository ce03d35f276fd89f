import { findTransaction } from '@/database/transaction-queries';
import { deleteTransaction } from '@/features/transactions/delete-transaction';
import { saveTransaction } from '@/features/transactions/save-transaction';
import {
  createTestDatabase,
  createTestServices,
  createTransactionInput,
  interceptQueries,
} from '@test/database';

import { clearReceiptCache } from './receipt-files';

let context;
let handleCommit;

beforeEach(async () => {
  handleCommit = jest.fn();
  const services = createTestServices();
  const connection = interceptQueries(await services.openDatabase(), async (sql) => {
    if (/^commit/i.test(sql)) await handleCommit();
  });
  context = { ...services, database: await createTestDatabase({}, connection) };
});

const listSavedImages = () => context.fileStorage.listDirectory('documents/receipts');
const listDrafts = () => context.fileStorage.listDirectory('cache/receipt-drafts');
const rejectCommits = () => handleCommit.mockRejectedValue(new Error('simulated commit failure'));

async function saveWithImage(receiptImagePath, id) {
  const input = await createTransactionInput(context.database, { receiptImagePath });
  return saveTransaction(context, { id, input });
}

async function saveWithDraft(fileName, id) {
  await context.fileStorage.writeFile(`cache/receipt-drafts/${fileName}`, Uint8Array.of(1, 2, 3));
  return saveWithImage(fileName, id);
}

test('a save moves the draft to private storage, and the row holds only its file name', async () => {
  const id = await saveWithDraft('first.jpg');

  expect((await findTransaction(context.database, id)).receiptImagePath).toBe('first.jpg');
  expect([...(await context.fileStorage.readFile('documents/receipts/first.jpg'))]).toEqual([
    1, 2, 3,
  ]);
  expect(await listDrafts()).toEqual([]);
});

test('both images exist when a replacement commits', async () => {
  const id = await saveWithDraft('first.jpg');
  let imagesAtCommit;
  handleCommit.mockImplementation(async () => (imagesAtCommit = await listSavedImages()));

  await saveWithDraft('second.jpg', id);

  expect(imagesAtCommit).toEqual(['first.jpg', 'second.jpg']);
});

test('a replacement deletes the previous image', async () => {
  await saveWithDraft('second.jpg', await saveWithDraft('first.jpg'));

  expect(await listSavedImages()).toEqual(['second.jpg']);
});

test('an edit that keeps the image keeps its file', async () => {
  await saveWithImage('first.jpg', await saveWithDraft('first.jpg'));

  expect(await listSavedImages()).toEqual(['first.jpg']);
});

test('a transaction whose image is missing can still be edited', async () => {
  const id = await saveWithDraft('first.jpg');
  await context.fileStorage.deletePath('documents/receipts/first.jpg');

  await expect(saveWithImage('first.jpg', id)).resolves.toBe(id);
});

test('a failed commit keeps the draft and the previous image', async () => {
  const id = await saveWithDraft('first.jpg');
  rejectCommits();

  await expect(saveWithDraft('second.jpg', id)).rejects.toThrow('simulated commit failure');

  expect(await listSavedImages()).toEqual(['first.jpg']);
  expect(await listDrafts()).toEqual(['second.jpg']);
});

test('no row is written when the image cannot be stored', async () => {
  jest.spyOn(context.fileStorage, 'copyFile').mockRejectedValue(new Error('simulated full disk'));

  await expect(saveWithDraft('first.jpg')).rejects.toThrow('simulated full disk');

  expect(await context.database.selectFrom('transactions').selectAll().execute()).toEqual([]);
});

test("a rejected save that names another transaction's image does not delete it", async () => {
  await saveWithDraft('first.jpg');

  await expect(saveWithImage('first.jpg')).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_UNIQUE',
  });

  expect(await listSavedImages()).toEqual(['first.jpg']);
});

test('a file that cannot be deleted does not fail a committed save', async () => {
  const id = await saveWithDraft('first.jpg');
  jest.spyOn(context.fileStorage, 'deletePath').mockRejectedValue(new Error('simulated failure'));

  await expect(saveWithDraft('second.jpg', id)).resolves.toBe(id);
});

test('deleting a transaction deletes only its image', async () => {
  const id = await saveWithDraft('first.jpg');
  await saveWithDraft('second.jpg');

  await deleteTransaction(context, id);

  expect(await listSavedImages()).toEqual(['second.jpg']);
});

test('a deletion that fails to commit keeps the image', async () => {
  const id = await saveWithDraft('first.jpg');
  rejectCommits();

  await expect(deleteTransaction(context, id)).rejects.toThrow('simulated commit failure');

  expect(await listSavedImages()).toEqual(['first.jpg']);
});

test('clearing the cache keeps saved images', async () => {
  await saveWithDraft('first.jpg');

  await clearReceiptCache(context.fileStorage);

  expect(await listSavedImages()).toEqual(['first.jpg']);
});
