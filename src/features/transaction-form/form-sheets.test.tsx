/** @timezone Europe/Berlin */
import { screen } from '@testing-library/react-native';

import { addTransaction, listStoredTransactions } from '@test/database';
import { pickDateTime, pressButton, typeAmount, typeText } from '@test/interactions';
import { renderQuickAdd, saveFoodExpense, selectCurrency } from '@test/quick-add';
import { US_REGION } from '@test/regions';

describe('rate', () => {
  test('defaults to the last rate of the currency', async () => {
    await renderQuickAdd({
      seed: (database) => addTransaction(database, { currency: 'USD', rateToBase: '0.92' }),
    });

    await selectCurrency('USD');

    expect(screen.getByText('1 USD = 0.92 EUR')).toBeVisible();
  });

  test('can be typed flipped, and shows the converted amount', async () => {
    await renderQuickAdd();
    await typeAmount('10');
    await selectCurrency('USD');

    await pressButton('Flip the rate');
    await typeText('Exchange rate', '1,25');

    expect(screen.getByText('USD 10.00 = €8.00')).toBeVisible();
  });

  test('is shown in the direction that it was typed', async () => {
    await renderQuickAdd();
    await selectCurrency('JPY');

    await pressButton('Flip the rate');
    await typeText('Exchange rate', '150');
    await pressButton('Done');

    expect(screen.getByText('1 EUR = 150 JPY')).toBeVisible();
  });

  test('asks which reading of "27,500" is meant in en-US', async () => {
    await renderQuickAdd({
      settings: { baseCurrency: 'VND' },
      services: { getRegion: () => US_REGION },
    });
    await typeAmount('2');
    await selectCurrency('EUR');

    await typeText('Exchange rate', '27,500');
    await pressButton('27500');

    expect(screen.getByText('EUR 2.00 = ₫55,000')).toBeVisible();
  });
});

describe('date', () => {
  test('keeps a winter time that is picked in summer', async () => {
    const { database } = await renderQuickAdd({ now: '2026-07-15T10:00:00' });

    await pressButton('Date, Today');
    await pickDateTime(/^Date/, '2026-01-31T00:00');
    await pickDateTime(/^Time/, '2026-01-31T23:30');
    await pressButton('Done');
    await saveFoodExpense('5');

    expect(await listStoredTransactions(database)).toMatchObject([
      { occurredAt: '2026-01-31T23:30:00+01:00' },
    ]);
  });

  test("passes the owner's week start to the picker", async () => {
    await renderQuickAdd({ settings: { weekStart: 1 }, services: { getRegion: () => US_REGION } });

    await pressButton('Date, Today');
    await pressButton('Date, Mar 18, 2027');

    expect(screen.getByTestId('date-picker')).toHaveProp('weekStart', 1);
  });

  test('other than today is named in the toast', async () => {
    await renderQuickAdd({ url: '/transaction/new?date=2027-03-10' });

    await saveFoodExpense('5');

    expect(screen.getByText('Entry saved for 10 Mar')).toBeVisible();
  });

  test.each(['2027-02-30', '9999-12-31'])(
    'is today when the route parameter is %s',
    async (date) => {
      await renderQuickAdd({ url: `/transaction/new?date=${date}` });

      expect(screen.getByLabelText('Date, Today')).toBeVisible();
    },
  );
});

describe('note and tags', () => {
  const seed = (database) =>
    addTransaction(database, { note: 'Tram', categoryName: 'Transport', tagNames: ['work'] });

  test('a note suggestion fills its usual category', async () => {
    await renderQuickAdd({ seed });

    await pressButton('Note');
    await typeText('Note', 'tr');
    await pressButton('Tram');

    expect(screen.getByRole('button', { name: 'Transport' })).toBeSelected();
  });

  test('a note suggestion keeps a category that the owner picked', async () => {
    await renderQuickAdd({ seed });
    await pressButton('Leisure');

    await pressButton('Note');
    await pressButton('Tram');

    expect(screen.getByRole('button', { name: 'Leisure' })).toBeSelected();
  });

  test('a comma separates tags', async () => {
    await renderQuickAdd();
    await pressButton('Tags');

    await typeText('Add a tag', 'Work, Treat');
    await pressButton('Done');

    expect(screen.getByText('#work #treat')).toBeVisible();
  });

  test('a tag that is still being typed is kept when the sheet closes', async () => {
    await renderQuickAdd({ seed });
    await pressButton('Tags');
    await pressButton('Add tag work');

    await typeText('Add a tag', '#Trip');
    await pressButton('Close');

    expect(screen.getByText('#work #trip')).toBeVisible();
  });

  test('a four-line note and the largest amount can be saved at 320 × 568 with 200% text', async () => {
    const { database } = await renderQuickAdd({
      window: { width: 320, height: 568, fontScale: 2 },
    });

    await pressButton('Note');
    await typeText('Note', 'a\nb\nc\nd');
    await pressButton('Done');
    await saveFoodExpense('999999999.99');

    expect(await listStoredTransactions(database)).toMatchObject([
      { amountMinor: 99_999_999_999, note: 'a\nb\nc\nd' },
    ]);
  });
});
