import { screen } from '@testing-library/react-native';

import { addTransaction } from '@test/database';
import { pressButton, typeText } from '@test/interactions';
import { renderApp } from '@test/render-app';

beforeEach(() =>
  renderApp({
    url: '/search',
    seed: async (database) => {
      await addTransaction(database, { note: 'Café Aurora', amountMinor: 450 });
      await addTransaction(database, {
        note: 'Old cafe',
        amountMinor: 300,
        date: '2020-05-01',
        archived: true,
      });
      await addTransaction(database, { note: 'Cinema', amountMinor: 1200 });
    },
  }),
);

test('the count and total follow the text as it is typed', async () => {
  await typeText('Search entries', 'c');
  expect(screen.getByText('3 entries found')).toBeVisible();

  await typeText('Search entries', 'cafe');

  expect(await screen.findByText('2 entries found')).toBeVisible();
  expect(screen.getByText('−€7.50')).toBeVisible();
});

test('a key press does not re-render the list before the debounce delay', async () => {
  await typeText('Search entries', 'c');
  const initialProps = screen.getByTestId('transaction-list').props;

  await typeText('Search entries', 'ca');

  expect(screen.getByTestId('transaction-list').props).toBe(initialProps);
});

test('an archived match is marked', async () => {
  await typeText('Search entries', 'old');

  expect(screen.getByLabelText('Old cafe, Food, −€3.00, archived')).toHaveTextContent(/Archived/);
});

test('a recent note searches for itself', async () => {
  await pressButton('Cinema');

  expect(screen.getByDisplayValue('Cinema')).toBeVisible();
  expect(screen.getByText('1 entry found')).toBeVisible();
});

test('a search with no match says so', async () => {
  await typeText('Search entries', 'zebra');

  expect(screen.getByText('No entries found')).toBeVisible();
});
