/** @timezone Europe/Berlin */
import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { insertCategory } from '@/database/categories';
import {
  addBudget,
  addTransaction,
  createRejectingInterceptor,
  isDataWrite,
  listStoredTransactions,
} from '@test/database';
import {
  advanceTime,
  pickDateTime,
  pressButton,
  pressByRole,
  typeAmount,
  typeText,
} from '@test/interactions';
import { GERMANY_REGION, US_REGION } from '@test/regions';
import { renderApp } from '@test/render-app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

function renderQuickAdd(options = {}) {
  return renderApp({ url: '/transaction/new', ...options });
}

async function saveFoodExpense(keys) {
  await typeAmount(keys);
  await pressButton('Food');
  await pressButton(/^Save/);
}

async function selectCurrency(code) {
  await pressButton(/^Currency/);
  await typeText('Search currencies', code);
  await pressByRole('radio', new RegExp(`, ${code}$`));
}

describe('saving', () => {
  test('gives a toast and a light haptic', async () => {
    await renderQuickAdd();

    await saveFoodExpense('4.50');

    expect(screen.getByText('Entry saved')).toBeVisible();
    expect(impactAsync).toHaveBeenCalledWith('light');
  });

  test('is durable as soon as the toast appears', async () => {
    const app = await renderQuickAdd();
    await saveFoodExpense('4.50');

    await app.restartApp();

    expect(screen.getAllByRole('button', { name: 'Food, −€4.50' })).toHaveLength(1);
  });

  test('a double tap during a slow write stores one transaction and sends one alert', async () => {
    const app = await renderQuickAdd({
      seed: (database) => addBudget(database, { limitMinor: 500 }),
    });
    app.setQueryInterceptor(async (sql) => {
      if (sql.startsWith('insert into "transactions"'))
        await new Promise((resolve) => setTimeout(resolve, 500));
    });

    await saveFoodExpense('4.50');
    await pressButton(/^Save/);
    await advanceTime(1200);

    expect(await listStoredTransactions(app.database)).toHaveLength(1);
    expect(app.services.notifications.deliveredNotifications).toHaveLength(1);
  });

  test('a failed write shows an error and keeps the values for a retry', async () => {
    const app = await renderQuickAdd();
    app.setQueryInterceptor(createRejectingInterceptor(isDataWrite));
    await saveFoodExpense('4.50');
    expect(screen.getByText(/^Couldn't save this entry/)).toBeVisible();

    app.setQueryInterceptor(null);
    await pressButton('Save €4.50');

    expect(await listStoredTransactions(app.database)).toMatchObject([
      { amountMinor: 450, categoryName: 'Food' },
    ]);
  });

  test('an empty form shows the errors of both required fields', async () => {
    await renderQuickAdd();

    await pressButton('Save');

    expect(screen.getByText('Enter an amount above zero')).toBeVisible();
    expect(screen.getByText('Choose a category')).toBeVisible();
  });

  test('closing a changed form asks first and keeps the values', async () => {
    await renderQuickAdd();
    await typeAmount('7');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByRole('button', { name: 'Save €7.00' })).toBeVisible();
  });
});

describe('amount', () => {
  test('uses the decimal comma in de-DE', async () => {
    const { database } = await renderQuickAdd({ services: { getRegion: () => GERMANY_REGION } });
    expect(screen.getByLabelText('Decimal separator')).toHaveTextContent(',');

    await saveFoodExpense('12.49');

    expect(await listStoredTransactions(database)).toMatchObject([{ amountMinor: 1249 }]);
  });

  test('has no decimal key in a zero-digit currency', async () => {
    await renderQuickAdd({ settings: { baseCurrency: 'JPY' } });

    expect(screen.queryByLabelText('Decimal separator')).toBeNull();
  });

  test("shows a calculation's result on the Save button", async () => {
    await renderQuickAdd();

    await typeAmount('2.5+3*4');

    expect(screen.getByRole('button', { name: 'Save €14.50' })).toBeVisible();
  });

  test('a key press does not re-render the category list', async () => {
    await renderQuickAdd();
    const initialProps = screen.getByLabelText('Food').props;

    await typeAmount('45');

    expect(screen.getByLabelText('Food').props).toBe(initialProps);
  });

  test('shows its error at the field', async () => {
    await renderQuickAdd();

    await saveFoodExpense('5/0');

    expect(screen.getByRole('alert')).toHaveTextContent("You can't divide by zero");
  });
});

describe('category', () => {
  test('is cleared by switching the type', async () => {
    await renderQuickAdd();
    await typeAmount('5');
    await pressButton('Food');

    await pressByRole('radio', 'Income');
    await pressButton(/^Save/);

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a category');
  });

  test('is selected after it is created with the New chip', async () => {
    await renderQuickAdd();

    await pressButton('New category');
    await typeText('Name', 'Pets');
    await pressButton(/^(Add|Save) category/);

    expect(screen.getByRole('button', { name: 'Pets' })).toBeSelected();
  });

  test('lists favourites first', async () => {
    await renderQuickAdd({
      seed: (database) =>
        database
          .updateTable('categories')
          .set({ isFavorite: 1 })
          .where('name', '=', 'Health')
          .execute(),
    });

    expect(screen.getAllByLabelText(/^(Food|Health)$/)[0]).toHaveAccessibleName('Health');
  });

  test('can be chosen in a sheet when there are many', async () => {
    const category = { type: 'expense', colorHex: '#c8661b', icon: 'tag' };
    await renderQuickAdd({
      seed: (database) =>
        Promise.all(
          ['Pets', 'Gifts'].map((name) => insertCategory(database, { ...category, name })),
        ),
    });

    await pressButton('All categories');
    await pressButton('Gifts');

    expect(screen.getByRole('button', { name: 'Gifts' })).toBeSelected();
  });
});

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
