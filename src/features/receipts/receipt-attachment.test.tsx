import { screen } from '@testing-library/react-native';

import { addTransaction } from '@test/database';
import { pressButton, typeAmount } from '@test/interactions';
import { renderAppWithDevices } from '@test/receipt-devices';

async function openSavedReceipt({ hasFile = true } = {}) {
  const app = await renderAppWithDevices({
    seed: async (database, { fileStorage }) => {
      await addTransaction(database, { amountMinor: 450, receiptImagePath: 'saved.jpg' });
      if (hasFile) await fileStorage.writeFile('documents/receipts/saved.jpg', Uint8Array.of(1));
    },
  });
  await pressButton(/has a receipt/);
  await pressButton('View receipt');
  return app;
}

test('a scan inside Quick Add keeps the typed amount and offers the total', async () => {
  await renderAppWithDevices({ url: '/transaction/new' });
  await typeAmount('12');

  await pressButton('Attach a receipt');
  await pressButton('Take photo');

  expect(screen.getByLabelText('Amount, €12')).toBeVisible();
  expect(screen.getByLabelText('Note, Corner Market')).toBeVisible();
  expect(screen.getByLabelText('Use 23.40 as the amount')).toBeVisible();
});

test('replacing the image in Edit changes nothing but the file', async () => {
  const app = await openSavedReceipt();

  await pressButton('Replace');
  await pressButton('Take photo');
  await pressButton('Save €4.50');

  const [row] = await app.database.selectFrom('transactions').selectAll().execute();
  expect(row).toMatchObject({ amountMinor: 450, note: null });
  expect(row.receiptImagePath).not.toBe('saved.jpg');
  expect(await app.listSavedImages()).toEqual([row.receiptImagePath]);
});

test('removing the image in Edit deletes its file on Save', async () => {
  const app = await openSavedReceipt();

  await pressButton('Remove');
  await pressButton('Save €4.50');

  expect(screen.getByLabelText('Food, −€4.50')).toBeVisible();
  expect(await app.listSavedImages()).toEqual([]);
});

test('discarding a removal keeps the file', async () => {
  const app = await openSavedReceipt();

  await pressButton('Remove');
  await pressButton('Close');
  await pressButton('Discard');

  expect(await app.listSavedImages()).toEqual(['saved.jpg']);
});

test('a missing file shows a placeholder', async () => {
  await openSavedReceipt({ hasFile: false });

  expect(await screen.findByText("Couldn't find this photo")).toBeOnTheScreen();
});

test('a launch deletes abandoned drafts and originals', async () => {
  const app = await renderAppWithDevices({
    seed: async (_database, { fileStorage }) => {
      for (const directoryName of ['receipt-drafts', 'Camera', 'ImagePicker', 'ImageManipulator']) {
        await fileStorage.writeFile(`cache/${directoryName}/abandoned.jpg`, Uint8Array.of(1));
      }
    },
  });

  expect(await app.listCachedImages()).toEqual([]);
});

test('the recurrence rule editor has no receipt controls', async () => {
  await renderAppWithDevices({
    url: '/recurrence-rules',
    seed: (database) =>
      addTransaction(database, {
        note: 'Rent',
        recurrence: { frequency: 'monthly', endDate: null },
      }),
  });

  await pressButton(/^Rent/);

  expect(screen.getByRole('button', { name: 'Save €4.50' })).toBeVisible();
  expect(screen.queryByLabelText(/receipt/i)).toBeNull();
});
