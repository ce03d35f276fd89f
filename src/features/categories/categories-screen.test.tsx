import { fireEvent, screen } from '@testing-library/react-native';

import { setCategoryDeleted } from '@/database/categories';
import {
  addBudget,
  addTransaction,
  createRejectingInterceptor,
  getCategoryByName,
  isDataWrite,
} from '@test/database';
import { flushUpdates, pressButton, pressByRole, typeText } from '@test/interactions';
import { renderApp } from '@test/render-app';

async function performAction(role, name, actionName) {
  fireEvent(screen.getByRole(role, { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await flushUpdates();
}

function getFirstExpenseCategory() {
  return screen.getAllByRole('button', { name: /^(Food|Transport|Leisure)$/ })[0];
}

test('a category created from Quick Add has the type of the entry and the chosen colour and icon', async () => {
  const { database } = await renderApp({ url: '/transaction/new' });

  await pressByRole('radio', 'Income');
  await pressButton('New category');
  await typeText('Name', ' Presents ');
  await pressByRole('radio', 'pink');
  await pressByRole('radio', 'Gift');
  await pressButton('Save category');

  expect(screen.getByRole('button', { name: 'Presents' })).toBeVisible();
  expect(await getCategoryByName(database, 'Presents')).toMatchObject({
    type: 'income',
    colorHex: '#cc4f96',
    icon: 'gift',
  });
});

test('a failed save shows an error and keeps the typed name', async () => {
  const { setQueryInterceptor } = await renderApp({ url: '/category/new' });
  setQueryInterceptor(createRejectingInterceptor(isDataWrite));

  await typeText('Name', 'Pets');
  await pressButton('Save category');

  expect(screen.getByText(/^Couldn't save this category/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Pets')).toBeVisible();
});

test('a favourite comes first in Quick Add', async () => {
  const { restartApp } = await renderApp({ url: '/categories' });

  await pressByRole('checkbox', 'Favourite Leisure');
  await restartApp('/transaction/new');

  expect(getFirstExpenseCategory()).toHaveAccessibleName('Leisure');
});

test('the "Move down" accessibility action reorders a category', async () => {
  await renderApp({ url: '/categories' });

  await performAction('button', 'Food', 'moveDown');

  expect(getFirstExpenseCategory()).toHaveAccessibleName('Transport');
});

test('a failed reorder shows an error and restores the stored order', async () => {
  const { setQueryInterceptor } = await renderApp({ url: '/categories' });
  setQueryInterceptor(createRejectingInterceptor(isDataWrite));

  await performAction('button', 'Transport', 'moveUp');

  expect(screen.getByText("Couldn't save the new order. Try again.")).toBeOnTheScreen();
  expect(getFirstExpenseCategory()).toHaveAccessibleName('Food');
});

test('a custom colour with low contrast is darkened before it is used', async () => {
  await renderApp({ url: '/category/new' });

  await pressButton('Custom colour');
  await typeText('Colour code', '#ffff00');
  expect(screen.getByText('Darkened to #8F8F00 so it shows in the light theme.')).toBeOnTheScreen();
  await pressButton('Use this colour');

  expect(screen.getByRole('button', { name: 'Custom colour, #8F8F00' })).toBeVisible();
});

test('the hue slider responds to the increment accessibility action', async () => {
  await renderApp({ url: '/category/new' });
  await pressButton('Custom colour');
  await typeText('Colour code', 'FF0000');

  await performAction('adjustable', 'Hue', 'increment');

  expect(screen.getByRole('adjustable', { name: 'Hue' })).toHaveAccessibilityValue({ now: 18 });
});

test("a used category's type changes only after a confirmation with the number of entries", async () => {
  const { database } = await renderApp({
    url: '/categories',
    seed: (database) => addTransaction(database),
  });

  await pressButton('Food');
  await pressByRole('radio', 'Income');
  await pressButton('Save category');
  expect(screen.getByText(/^1 entry will count as income/)).toBeOnTheScreen();
  expect((await getCategoryByName(database, 'Food')).type).toBe('expense');
  await pressButton('Change to income');

  expect((await getCategoryByName(database, 'Food')).type).toBe('income');
});

test('a refused change of type is pointed out beside the Save button', async () => {
  await renderApp({
    url: '/categories',
    seed: (database) => addBudget(database, { categoryNames: ['Food'] }),
  });
  await pressButton('Food');

  await pressByRole('radio', 'Income');
  await pressButton('Save category');

  expect(screen.getByText('Check the type above')).toBeVisible();
});

test('the deletion confirmation names the affected budgets', async () => {
  await renderApp({
    url: '/categories',
    seed: (database) => addBudget(database, { name: 'Lunch', categoryNames: ['Food'] }),
  });

  await pressButton('Food');
  await pressButton('Delete category');
  await pressByRole('radio', 'Home');

  expect(screen.getByText(/^Home will take its place in the budget “Lunch”/)).toBeOnTheScreen();
});

test('Undo restores an unused category that was deleted', async () => {
  await renderApp({ url: '/categories' });
  await pressButton('Food');
  await pressButton('Delete category');
  expect(getFirstExpenseCategory()).toHaveAccessibleName('Transport');

  await pressButton('Undo');

  expect(getFirstExpenseCategory()).toHaveAccessibleName('Food');
});

test('deleting the last category of a type is refused with the reason', async () => {
  await renderApp({
    url: '/categories',
    seed: async (database) =>
      setCategoryDeleted(database, (await getCategoryByName(database, 'Other income')).id, true),
  });

  await pressButton('Salary');
  await pressButton('Delete category');

  expect(
    screen.getByText(/^Couldn't delete Salary. It's your only income category/),
  ).toBeOnTheScreen();
});
