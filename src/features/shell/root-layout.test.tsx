import { screen } from '@testing-library/react-native';
import { sql } from 'kysely';

import { listCategories } from '@/database/categories';
import { getSettings } from '@/database/settings';
import {
  addTransaction,
  createFakeNotifications,
  createRejectingInterceptor,
  isDataRead,
} from '@test/database';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  pressByRole,
  setAppState,
  typeText,
} from '@test/interactions';
import { US_REGION } from '@test/regions';
import { renderApp } from '@test/render-app';

describe('first run', () => {
  test("takes the base currency and week start from the device's region", async () => {
    const { database } = await renderApp({
      settings: null,
      services: { getRegion: () => US_REGION },
    });

    await pressButton('Get started');
    await pressButton('Turn on alerts');

    expect(await getSettings(database)).toMatchObject({ baseCurrency: 'USD', weekStart: 7 });
  });

  test('stores a currency found by searching', async () => {
    const { database } = await renderApp({ settings: null });

    await pressButton('Base currency, Euro');
    await typeText('Search currencies', 'yen');
    await pressByRole('radio', 'Japanese Yen, JPY');
    await pressButton('Get started');
    await pressButton('Not now');

    expect((await getSettings(database)).baseCurrency).toBe('JPY');
  });

  test('creates the eight default categories', async () => {
    const { database } = await renderApp({ settings: null, url: '/welcome/alerts' });

    await pressButton('Not now');

    expect((await listCategories(database)).map(({ name, type }) => `${name}: ${type}`)).toEqual([
      'Food: expense',
      'Transport: expense',
      'Shopping: expense',
      'Home: expense',
      'Health: expense',
      'Leisure: expense',
      'Salary: income',
      'Other income: income',
    ]);
  });

  test('reaches the Dashboard when the notification permission is refused', async () => {
    const notifications = Object.assign(createFakeNotifications('undetermined'), {
      promptResponse: 'denied',
    });
    await renderApp({ settings: null, url: '/welcome/alerts', services: { notifications } });

    await pressButton('Turn on alerts');

    expect(notifications.permission).toBe('denied');
    expect(screen.getByText('No entries yet')).toBeVisible();
  });

  test('cannot be skipped by a deep link', async () => {
    await renderApp({ settings: null, url: '/transaction/new' });

    expect(screen.getByText('Know where it goes.')).toBeVisible();
  });
});

describe('failures', () => {
  test('a database from a newer app asks for an update', async () => {
    await renderApp({ seed: (database) => sql`PRAGMA user_version = 999`.execute(database) });

    expect(screen.getByText('Update Tallyslip')).toBeVisible();
  });

  test.each([
    ["Couldn't open your entries", () => true],
    ["Couldn't load your entries", isDataRead],
  ])('"%s" has a retry that shows the stored data', async (title, shouldReject) => {
    const app = await renderApp({
      seed: (database) => addTransaction(database, { amountMinor: 450 }),
      queryInterceptor: createRejectingInterceptor(shouldReject),
    });
    expect(screen.getByText(title)).toBeVisible();

    app.setQueryInterceptor(null);
    await pressButton('Try again');

    expect(screen.getByLabelText("Today's balance, −€4.50")).toBeVisible();
  });

  test('a render error shows the error boundary', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

    await renderApp({ settings: { baseCurrency: 'ZZZ' } });

    expect(screen.getByText("Couldn't show this screen")).toBeVisible();
    consoleError.mockRestore();
  });

  test('an unknown route leads back to the Dashboard', async () => {
    await renderApp({ url: '/unknown' });

    await pressButton('Go back');

    expect(screen.getByText('No entries yet')).toBeVisible();
  });
});

describe('a new day', () => {
  test("resets today's balance at midnight", async () => {
    await renderApp({ now: '2027-03-18T23:59:58', seed: (database) => addTransaction(database) });

    await advanceTime(2000);
    await flushUpdates();

    expect(screen.getByLabelText("Today's balance, €0.00")).toBeVisible();
  });

  test('creates a due transaction on launch', async () => {
    const recurrence = { frequency: 'weekly', endDate: null };

    await renderApp({
      seed: (database) =>
        addTransaction(database, { date: '2027-03-11', amountMinor: 900, recurrence }),
    });

    expect(await screen.findByLabelText("Today's balance, −€9.00")).toBeVisible();
  });

  test('creates a due transaction on return to the foreground', async () => {
    const recurrence = { frequency: 'monthly', endDate: null };
    await renderApp({
      seed: (database) =>
        addTransaction(database, { date: '2027-03-01', amountMinor: 900, recurrence }),
    });

    await setAppState('background');
    jest.setSystemTime(new Date('2027-04-01T08:00:00'));
    await setAppState('active');

    expect(await screen.findByLabelText("Today's balance, −€9.00")).toBeVisible();
  });
});
