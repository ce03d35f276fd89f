import { screen } from '@testing-library/react-native';

import { insertCategory } from '@/database/categories';
import { addTransaction } from '@test/database';
import { advanceTime, flushUpdates, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { getSvgFill } from '@test/rendered-colors';

const RECORDS = [
  { categoryName: 'Home', amountMinor: 7500, note: 'Paint', date: '2027-03-02' },
  {
    categoryName: 'Food',
    amountMinor: 2500,
    note: 'Lunch',
    date: '2027-03-03',
    tagNames: ['work'],
  },
  { categoryName: 'Food', amountMinor: 9000, note: 'Groceries', date: '2027-02-10' },
  { categoryName: 'Leisure', amountMinor: 3000, note: 'Cinema', date: '2027-02-11' },
];

function renderInsights(options = {}) {
  return renderApp({
    url: '/insights',
    seed: async (database) => {
      for (const record of RECORDS) await addTransaction(database, record);
    },
    ...options,
  });
}

test('with no transactions, offers to add an expense', async () => {
  await renderApp({ url: '/insights' });

  expect(screen.getByRole('button', { name: 'Add an expense' })).toBeVisible();
});

test("shows each category's share in the donut and in the list", async () => {
  await renderInsights();

  expect(screen.getByLabelText('Spent €100.00 in 2 categories, most on Home')).toBeVisible();
  expect(screen.getAllByTestId('donut-slice').map(getSvgFill)).toEqual(['#148e83', '#c8661b']);
  expect(screen.getByLabelText('Home, 75%, €75.00')).toBeVisible();
  expect(screen.getByLabelText('Food, 25%, €25.00')).toBeVisible();
});

test('compares the month with the previous one in a sentence', async () => {
  await renderInsights();

  expect(screen.getByText('€20.00 less than February by this day')).toBeVisible();
});

test('a trend bar selects its month and leaves the other bars in position', async () => {
  await renderInsights();

  await pressButton('February 2027, €120.00');

  expect(screen.getByLabelText('Leisure, 25%, €30.00')).toBeVisible();
  expect(screen.getByLabelText('March 2027, €100.00')).not.toBeSelected();
});

test('the month sheet opens a month of another year', async () => {
  await renderInsights();

  await pressButton('March 2027');
  await pressButton('Previous year');
  await pressButton('June 2026');

  expect(screen.getByText('No expenses in June. Try another month.')).toBeVisible();
  expect(screen.getByText('Apr 2026 – Sep 2026')).toBeVisible();
});

test("a category opens that month's expenses in it, and Back returns to the same month", async () => {
  await renderInsights();
  await pressButton('Previous month');

  await pressButton('Food, 75%, €90.00');
  expect(await screen.findByText('Groceries')).toBeVisible();
  expect(screen.queryByText(/Cinema|Lunch/)).toBeNull();

  await pressButton('Back');
  expect(screen.getByLabelText('Food, 75%, €90.00')).toBeVisible();
});

test('a tag opens its expenses', async () => {
  await renderInsights();

  await pressButton('Tagged work, €25.00');

  expect(await screen.findByText('Lunch')).toBeVisible();
  expect(screen.queryByText('Paint')).toBeNull();
});

test('thirty categories are listed on request', async () => {
  await renderInsights({
    seed: async (database) => {
      for (let index = 1; index <= 30; index++) {
        const name = `Category ${index}`;
        await insertCategory(database, {
          name,
          type: 'expense',
          colorHex: '#148e83',
          icon: 'gift',
        });
        await addTransaction(database, { categoryName: name, amountMinor: index * 100 });
      }
    },
  });

  await pressButton('Show all 30');

  expect(screen.getByLabelText('Category 1, <1%, €1.00')).toBeVisible();
});

test('moves to the new month at midnight', async () => {
  await renderInsights({ now: '2027-03-31T23:59:58' });

  await advanceTime(2000);
  await flushUpdates();

  expect(screen.getByText('No expenses in April. Try another month.')).toBeVisible();
});
