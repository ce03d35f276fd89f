import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { insertCategory } from '@/database/categories';
import {
  addBudget,
  createRejectingInterceptor,
  isDataWrite,
  listStoredTransactions,
} from '@test/database';
import { advanceTime, pressButton, pressByRole, typeAmount, typeText } from '@test/interactions';
import { renderQuickAdd, saveFoodExpense } from '@test/quick-add';
import { GERMANY_REGION } from '@test/regions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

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
