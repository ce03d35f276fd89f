/** @timezone Asia/Singapore */
import { screen } from '@testing-library/react-native';

import { addTransaction, listStoredTransactions } from '@test/database';
import { pressButton, pressByRole, typeAmount } from '@test/interactions';
import { renderApp } from '@test/render-app';

async function renderEditor(record = {}, { settings, otherRecord } = {}) {
  const app = await renderApp({
    settings,
    seed: async (database) => {
      await addTransaction(database, { note: 'Lunch', ...record });
      if (otherRecord) await addTransaction(database, otherRecord);
    },
  });
  await pressButton(/^Lunch/);
  return app;
}

test.each(['2026-06-10T03:20:00+08:00', '2027-01-31T23:30:00+01:00'])(
  'saving three times without changes keeps occurredAt %s',
  async (occurredAt) => {
    const { database } = await renderApp({
      seed: (database) => addTransaction(database, { note: 'Lunch', occurredAt }),
    });

    for (let saveCount = 0; saveCount < 3; saveCount++) {
      await pressButton(/^Lunch/);
      await pressButton(/^Save/);
    }

    expect(await listStoredTransactions(database)).toMatchObject([{ occurredAt }]);
  },
);

test("shows the transaction's own rate with every digit, not the last rate", async () => {
  await renderEditor(
    { amountMinor: 450_000_000, currency: 'LBP', rateToBase: '0.0000111732', date: '2027-03-01' },
    { settings: { baseCurrency: 'USD' }, otherRecord: { currency: 'LBP', rateToBase: '0.00002' } },
  );

  expect(screen.getByText('1 LBP = 0.0000111732 USD')).toBeVisible();
});

test("switching the currency away and back keeps the transaction's own rate", async () => {
  await renderEditor(
    { currency: 'USD', rateToBase: '0.9', date: '2027-03-01' },
    { otherRecord: { currency: 'USD', rateToBase: '0.95' } },
  );

  await pressButton('Currency, USD');
  await pressByRole('radio', /, EUR$/);
  await pressButton('Currency, EUR');
  await pressByRole('radio', /, USD$/);

  expect(screen.getByText('1 USD = 0.9 EUR')).toBeVisible();
});

test.each([
  ['a digit replaces the amount', '12', 1200],
  ['an operator continues from the amount', '+1', 550],
  ['Backspace edits the amount', '<5', 455],
])('%s', async (_name, keys, expectedMinor) => {
  const { database } = await renderEditor({ amountMinor: 450 });

  await pressButton('Amount, €4.50');
  await typeAmount(keys);
  await pressButton(/^Save/);

  expect(await listStoredTransactions(database)).toMatchObject([{ amountMinor: expectedMinor }]);
});

test('an unchanged form closes without a question', async () => {
  await renderEditor();

  await pressButton('Close');

  expect(screen.getByText('Recent')).toBeVisible();
});

test('Archive becomes Unarchive', async () => {
  await renderEditor();

  await pressButton('Archive');

  expect(screen.getByRole('button', { name: 'Unarchive' })).toBeVisible();
});

test('a confirmed Delete removes the transaction', async () => {
  await renderEditor();

  await pressButton('Delete');
  await pressButton('Delete entry');

  expect(screen.getByText('No entries yet')).toBeVisible();
});

test('a cancelled Delete keeps the transaction', async () => {
  const { database } = await renderEditor();

  await pressButton('Delete');
  await pressButton('Cancel');

  expect(await listStoredTransactions(database)).toHaveLength(1);
});

test('Add again saves the same values dated now', async () => {
  const values = { note: 'Lunch', amountMinor: 1250, categoryName: 'Food', tagNames: ['work'] };
  const { database } = await renderEditor({ ...values, date: '2027-03-01' });

  await pressButton('Add again');
  await pressButton('Save €12.50');

  expect(await listStoredTransactions(database)).toMatchObject([
    { ...values, localDate: '2027-03-01' },
    { ...values, localDate: '2027-03-18' },
  ]);
});

test('an unknown id shows the not-found state', async () => {
  await renderApp({ url: '/transaction/unknown' });

  expect(screen.getByText("Couldn't find that entry")).toBeVisible();
});
