import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  addTransaction,
  createRejectingInterceptor,
  getCategoryByName,
  isDataRead,
} from '@test/database';
import { advanceTime, flushUpdates, openTab, pickDateTime, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { runRowAction } from '@test/row-actions';

const LUNCH = { note: 'Lunch', amountMinor: 900, tagNames: ['work'] };
const TRAM = { note: 'Tram', amountMinor: 320, categoryName: 'Transport' };

function renderList(records, options = {}) {
  return renderApp({
    url: '/transactions',
    seed: async (database) => {
      for (const record of records) await addTransaction(database, record);
    },
    ...options,
  });
}

describe('periods', () => {
  test('stepping from 31 March skips no month', async () => {
    await renderList([], { now: '2026-03-31T12:00:00' });

    for (const [buttonName, expectedLabel] of [
      ['Previous month', 'February 2026'],
      ['Previous month', 'January 2026'],
      ['Next month', 'February 2026'],
      ['Next month', 'March 2026'],
    ]) {
      await pressButton(buttonName);
      expect(screen.getByText(expectedLabel)).toBeVisible();
    }
  });

  test.each([
    [1, '2 Mar – 8 Mar'],
    [7, '8 Mar – 14 Mar'],
  ])('with weekStart %d, Sunday 8 March is in %s', async (weekStart, expectedLabel) => {
    await renderList([LUNCH], {
      url: '/transactions?period=week',
      now: '2026-03-08T12:00:00',
      settings: { weekStart },
    });

    expect(screen.getByText(expectedLabel)).toBeVisible();
    expect(screen.getByLabelText('Expenses, €9.00')).toBeVisible();
  });

  test('the period label jumps to the month of a chosen date', async () => {
    await renderList([{ ...LUNCH, date: '2026-06-20' }]);

    await pressButton('March 2027');
    await pickDateTime(/^Date/, '2026-06-05T12:00');
    await pressButton('Show June 2026');

    expect(screen.getByText('Lunch')).toBeVisible();
  });

  test('a Day view that was stepped back to today moves to the new day at midnight', async () => {
    await renderList([LUNCH], {
      url: '/transactions?period=day&date=2027-03-17',
      now: '2027-03-18T23:59:55',
    });
    await pressButton('Next day');
    expect(screen.getByText('Lunch')).toBeVisible();

    await advanceTime(5000);

    expect(await screen.findByText('No entries today')).toBeVisible();
  });

  test("adding from a past day's view starts on that day", async () => {
    await renderList([], { url: '/transactions?period=day&date=2027-03-17' });

    await pressButton('Add an entry');

    expect(screen.getByLabelText('Date, Yesterday')).toBeVisible();
  });
});

describe('filters', () => {
  test('a tag filter narrows the rows and the totals', async () => {
    await renderList([LUNCH, TRAM]);

    await pressButton('Tag');
    await pressButton('#work');
    await pressButton('Done');

    expect(screen.queryByText('Tram')).toBeNull();
    expect(screen.getByLabelText('Expenses, €9.00')).toBeVisible();
  });

  test('a filter clears in one tap, also after its category was deleted', async () => {
    await renderList([LUNCH], { url: '/transactions?categories=deleted-id' });

    await pressButton('Clear filter: Deleted category');

    expect(screen.getByText('Lunch')).toBeVisible();
  });

  test('a link opens a year of several categories', async () => {
    const { database } = await renderList(
      [LUNCH, { ...TRAM, date: '2027-01-05' }, { categoryName: 'Home' }],
      { url: '/' },
    );
    const food = await getCategoryByName(database, 'Food');
    const transport = await getCategoryByName(database, 'Transport');

    act(() =>
      router.navigate(`/transaction-list?period=year&categories=${food.id},${transport.id}`),
    );
    await flushUpdates();

    expect(screen.getByLabelText('Clear filter: 2 categories')).toBeVisible();
    expect(screen.getByLabelText('Expenses, €12.20')).toBeVisible();
  });

  test('the archived line shows the hidden entries', async () => {
    await renderList([{ ...LUNCH, archived: true }, TRAM]);

    await pressButton('Show 1 archived entry');

    expect(screen.getByText('Lunch')).toBeVisible();
  });
});

describe('rows', () => {
  test("foreign rows keep their currency's digits, and the day total is in the base", async () => {
    await renderList([
      { currency: 'BHD', amountMinor: 1235, rateToBase: '2.45' },
      { currency: 'JPY', amountMinor: 1500, rateToBase: '0.0061' },
    ]);

    expect(screen.getByLabelText('Food, −BHD 1.235, −€3.03')).toBeVisible();
    expect(screen.getByLabelText('Food, −JPY 1,500, −€9.15')).toBeVisible();
    expect(screen.getByLabelText('Today, −€12.18')).toBeVisible();
  });

  test('a row with no note shows its category once, above its time', async () => {
    await renderList([{ date: '2027-03-17' }]);

    expect(screen.getByLabelText('Food, −€4.50')).toHaveTextContent('Food12:00−€4.50');
  });

  test('Undo brings an archived row back', async () => {
    await renderList([TRAM]);
    await runRowAction(/^Tram/, 'Archive');

    await pressButton('Undo');

    expect(screen.getByLabelText('Tram, Transport, −€3.20')).toBeVisible();
  });

  test('a confirmed deletion removes the row and its amount', async () => {
    await renderList([LUNCH, TRAM]);

    await runRowAction(/^Lunch/, 'Delete');
    await pressButton('Delete entry');

    expect(screen.queryByText('Lunch')).toBeNull();
    expect(screen.getByLabelText('Expenses, €3.20')).toBeVisible();
  });
});

describe('loading', () => {
  const TWO_PAGES = [{ ...LUNCH, date: '2027-03-01' }, ...Array(50).fill(TRAM)];

  async function scrollToPageEnd() {
    // FlashList's Jest setup measures each row as 100 points high, and the list as 900.
    fireEvent.scroll(screen.getByTestId('transaction-list'), {
      nativeEvent: { contentOffset: { x: 0, y: 4400 } },
    });
    await flushUpdates();
  }

  test('scrolling to the end loads the next page', async () => {
    await renderList(TWO_PAGES);

    await scrollToPageEnd();

    expect(screen.getByText('Lunch')).toBeVisible();
  });

  test('a failed next page keeps the loaded rows', async () => {
    const { setQueryInterceptor } = await renderList(TWO_PAGES);
    setQueryInterceptor(createRejectingInterceptor(isDataRead));

    await scrollToPageEnd();

    expect(screen.getByText("Couldn't load more entries")).toBeVisible();
    expect(screen.getAllByText('Tram')[0]).toBeVisible();
  });

  test('a failed read can be retried', async () => {
    const { setQueryInterceptor } = await renderList([{ ...LUNCH, date: '2027-02-10' }]);
    setQueryInterceptor(createRejectingInterceptor(isDataRead));
    await pressButton('Previous month');
    setQueryInterceptor(null);

    await pressButton('Try again');

    expect(screen.getByText('Lunch')).toBeVisible();
  });
});

test('the period is kept across a visit to another tab', async () => {
  await renderApp({ url: '/transactions' });
  await pressButton('Previous month');

  await openTab('Dashboard');
  await openTab('Transactions');

  expect(screen.getByText('February 2027')).toBeVisible();
});
