import { screen } from '@testing-library/react-native';

import { addTransaction } from '@test/database';
import { pressButton, pressByRole, typeAmount, typeText } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { runRowAction } from '@test/row-actions';

test('acceptance 3: a USD 10.00 expense at 0.92 shows in dollars and adds 9.20 to the total', async () => {
  await renderApp({
    url: '/transactions',
    seed: (database) => addTransaction(database, { amountMinor: 500 }),
  });
  expect(screen.getByLabelText('Expenses, €5.00')).toBeVisible();

  await pressButton('Add an entry');
  await typeAmount('10');
  await pressButton('Food');
  await pressButton(/^Currency/);
  await pressByRole('radio', 'US Dollar, USD');
  await typeText('Exchange rate', '0.92');
  await pressButton('Done');
  await pressButton(/^Save/);

  expect(screen.getByRole('button', { name: 'Food, −USD 10.00, −€9.20' })).toBeVisible();
  expect(screen.getByLabelText('Expenses, €14.20')).toBeVisible();
});

test('acceptance 6: the Income filter shows only income rows and counts only income', async () => {
  await renderApp({
    url: '/transactions',
    seed: async (database) => {
      await addTransaction(database, { note: 'Lunch', amountMinor: 900 });
      await addTransaction(database, { categoryName: 'Salary', amountMinor: 200_000 });
    },
  });

  await pressButton('Income');

  expect(screen.getByRole('radio', { name: 'Month' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Salary, +€2,000.00' })).toBeVisible();
  expect(screen.queryByText('Lunch')).toBeNull();
  expect(screen.getByLabelText('Expenses, €0.00')).toBeVisible();
  expect(screen.getByLabelText('Balance, +€2,000.00')).toBeVisible();
});

test('acceptance 7: an archived entry is hidden until "Show archived", and stays in the total', async () => {
  await renderApp({
    url: '/transactions',
    seed: (database) => addTransaction(database, { note: 'Lunch', amountMinor: 900 }),
  });

  await runRowAction(/^Lunch/, 'Archive');

  expect(screen.queryByText('Lunch')).toBeNull();
  expect(screen.getByLabelText('Expenses, €9.00')).toBeVisible();

  await pressButton('Filters');
  await pressByRole('switch', 'Show archived');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Lunch, Food, −€9.00, archived' })).toBeVisible();
  expect(screen.getByLabelText('Expenses, €9.00')).toBeVisible();
});
