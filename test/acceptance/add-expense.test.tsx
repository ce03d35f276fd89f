import { screen } from '@testing-library/react-native';

import { addTransaction } from '@test/database';
import { pressButton, typeAmount } from '@test/interactions';
import { renderApp } from '@test/render-app';

test('acceptance 1: a fresh install shows no entries, a zero balance and both add buttons', async () => {
  await renderApp({ settings: null });

  await pressButton('Get started');
  await pressButton('Not now');

  expect(screen.getByText('No entries yet')).toBeVisible();
  expect(screen.getByLabelText("Today's balance, €0.00")).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add an entry' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Scan a receipt' })).toBeVisible();
});

test("acceptance 2: a 4.50 Food expense sets today's balance and tops the recent list", async () => {
  await renderApp({
    seed: (database) =>
      addTransaction(database, { categoryName: 'Home', amountMinor: 900, date: '2027-03-17' }),
  });

  await pressButton('Add an entry');
  await typeAmount('4.50');
  await pressButton('Food');
  await pressButton('Save €4.50');

  expect(screen.getByLabelText("Today's balance, −€4.50")).toBeVisible();
  expect(screen.getAllByRole('button', { name: /−€/ })[0]).toHaveAccessibleName('Food, −€4.50');
});
