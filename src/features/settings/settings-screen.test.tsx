import { screen } from '@testing-library/react-native';
import { Appearance, Linking } from 'react-native';

import { getSettings } from '@/database/settings';
import {
  addTransaction,
  createFakeNotifications,
  createRejectingInterceptor,
} from '@test/database';
import {
  advanceTime,
  flushUpdates,
  openTab,
  pressButton,
  pressByRole,
  typeText,
} from '@test/interactions';
import { renderApp } from '@test/render-app';

afterEach(() => jest.clearAllMocks());

test('choosing the dark theme overrides the system colour scheme', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp({ url: '/settings' });

  await pressButton('Theme, System');
  await pressByRole('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#f6f0e3' });
  expect(setColorScheme).toHaveBeenCalledWith('dark');
});

test('choosing Sunday stores ISO weekday 7', async () => {
  const { database } = await renderApp({ url: '/settings' });

  await pressButton('Week starts on, Monday');
  await pressByRole('radio', 'Sunday');

  expect((await getSettings(database)).weekStart).toBe(7);
});

describe('notifications', () => {
  test('turning them on requests the system permission', async () => {
    const notifications = createFakeNotifications('undetermined');
    await renderApp({
      url: '/settings',
      settings: { notificationsOn: false },
      services: { notifications },
    });

    await pressByRole('switch', 'Budget notifications');

    expect(screen.getByRole('switch', { name: 'Budget notifications' })).toBeChecked();
    expect(notifications.permission).toBe('granted');
  });

  test('a system denial is shown with a link to the system Settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings');
    await renderApp({
      url: '/settings',
      services: { notifications: createFakeNotifications('denied') },
    });

    await pressButton('Open Settings');

    expect(screen.getByText('Your phone is blocking notifications')).toBeVisible();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('base currency', () => {
  async function selectDollar(record = { amountMinor: 1000 }) {
    const app = await renderApp({
      url: '/settings',
      seed: async (database) => record && addTransaction(database, record),
    });
    await pressButton('Base currency, EUR');
    await pressByRole('radio', 'US Dollar, USD');
    return app;
  }

  test('the previewed amount is the balance after the change', async () => {
    await selectDollar();

    await typeText('Exchange rate', '1.1');
    expect(screen.getByLabelText('Food, €10.00 becomes $11.00')).toBeVisible();
    await pressButton('Change to USD');
    await openTab('Dashboard');

    expect(screen.getByLabelText("Today's balance, −$11.00")).toBeVisible();
  });

  test('the rate defaults to the inverse of the last rate of the new currency', async () => {
    await selectDollar({ currency: 'USD', rateToBase: '0.8' });

    expect(screen.getByDisplayValue('1.25')).toBeVisible();
  });

  test('no rate is asked for when nothing is stored', async () => {
    await selectDollar(null);
    expect(screen.queryByLabelText('Exchange rate')).toBeNull();

    await pressButton('Change to USD');

    expect(await screen.findByRole('button', { name: 'Base currency, USD' })).toBeVisible();
  });

  test('Undo restores the previous currency', async () => {
    await selectDollar();
    await typeText('Exchange rate', '1.1');
    await pressButton('Change to USD');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: 'Base currency, EUR' })).toBeVisible();
  });

  test('a failed conversion shows an error and keeps the typed rate', async () => {
    const { setQueryInterceptor } = await selectDollar();
    setQueryInterceptor(createRejectingInterceptor((sql) => sql.includes('set "baseCurrency"')));

    await typeText('Exchange rate', '1.1');
    await pressButton('Change to USD');

    expect(await screen.findByText(/^Couldn't change the currency/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('1.1')).toBeVisible();
  });

  test('the screen cannot be closed during the conversion', async () => {
    const { setQueryInterceptor } = await selectDollar();
    setQueryInterceptor(async (sql) => {
      if (sql.includes('set "baseCurrency"'))
        await new Promise((resolve) => setTimeout(resolve, 2000));
    });
    await typeText('Exchange rate', '1.1');
    await pressButton('Change to USD');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Converting…' })).toBeDisabled();
    await advanceTime(2000);
    await flushUpdates();
    expect(screen.getByRole('button', { name: 'Base currency, USD' })).toBeVisible();
  });
});

describe('tags', () => {
  beforeEach(async () => {
    await renderApp({
      url: '/settings',
      seed: async (database) => {
        for (const name of ['work', 'work', 'café'])
          await addTransaction(database, { tagNames: [name] });
      },
    });
    await pressButton('Tags, 2');
  });

  test('search ignores case, accents and a leading #', async () => {
    await typeText('Search tags', '#CAFE');

    expect(screen.getByRole('button', { name: 'café, 1 entry' })).toBeOnTheScreen();
    expect(screen.queryByText('work')).toBeNull();
  });

  test('renaming to an existing name merges the tags after a confirmation', async () => {
    await pressButton('café, 1 entry');
    await typeText('Name', 'Work');
    await pressButton('Merge into #work');
    await pressButton('Merge tags');

    expect(screen.getByRole('button', { name: 'work, 3 entries' })).toBeOnTheScreen();
  });

  test('a tag is deleted after a confirmation', async () => {
    await pressButton('work, 2 entries');
    await pressButton('Delete tag');
    expect(
      screen.getByText('The tag will come off 2 entries. No entry is deleted.'),
    ).toBeOnTheScreen();
    await pressButton('Delete tag');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Tags, 1' })).toBeVisible();
  });
});

test('a list of 500 tags renders only its first rows, and search reaches the last', async () => {
  const tagNames = Array.from({ length: 500 }, (_, index) => `tag ${index + 100}`);
  await renderApp({ url: '/tags', seed: (database) => addTransaction(database, { tagNames }) });
  expect(screen.getAllByText('1 entry').length).toBeLessThan(50);

  await typeText('Search tags', '599');

  expect(screen.getByRole('button', { name: 'tag 599, 1 entry' })).toBeOnTheScreen();
});
