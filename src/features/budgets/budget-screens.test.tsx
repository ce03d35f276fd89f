import { act, screen } from '@testing-library/react-native';

import { listBudgets } from '@/database/budget-queries';
import { setBudgetActive } from '@/database/budget-writes';
import {
  addBudget,
  addTransaction,
  createFakeNotifications,
  createRejectingInterceptor,
  isDataRead,
  isDataWrite,
} from '@test/database';
import { flushUpdates, pressButton, pressByRole, typeText } from '@test/interactions';
import { renderApp } from '@test/render-app';

let foodBudgetId;

async function seedFoodBudget(database) {
  foodBudgetId = await addBudget(database, {
    categoryNames: ['Food'],
    revisions: [{ limitMinor: 40_000, effectiveFrom: '2027-02-01' }],
  });
  await addTransaction(database, { amountMinor: 30_510, date: '2027-02-10', note: 'Groceries' });
  await addTransaction(database, { categoryName: 'Home', date: '2027-02-11', note: 'Light bulb' });
  await addTransaction(database, { amountMinor: 34_020 });
}

async function openFoodEditor() {
  await renderApp({ url: '/budgets', seed: seedFoodBudget });
  await pressButton(/^Food/);
  await pressButton('Edit budget');
}

describe('list', () => {
  test('shows spending, the remainder, the daily allowance and the days left', async () => {
    await renderApp({ url: '/budgets', seed: seedFoodBudget });

    expect(screen.getByRole('button', { name: /^Food/ })).toHaveAccessibleName(
      'Food, €340.20 of €400.00, 85%, €59.80 left, €4.27 a day, Monthly, 14 days left',
    );
  });

  test('recovers from a failed read', async () => {
    const app = await renderApp({
      url: '/budgets',
      queryInterceptor: createRejectingInterceptor(isDataRead),
    });
    expect(screen.getByText("Couldn't load your budgets")).toBeVisible();

    app.setQueryInterceptor(null);
    await pressButton('Try again');

    expect(screen.getByText('Set your first budget')).toBeVisible();
  });
});

describe('editor', () => {
  test("creates a budget from a category and last month's spending", async () => {
    await renderApp({
      url: '/budgets',
      seed: async (database) => {
        await addTransaction(database, {
          categoryName: 'Home',
          amountMinor: 65_000,
          date: '2027-02-01',
        });
        await addTransaction(database, { categoryName: 'Food', date: '2027-02-01' });
      },
    });

    await pressButton('Add a budget');
    await pressButton('Home');
    await pressButton('Use €650.00 as the limit');
    await pressButton('Save €650.00 a month');

    expect(screen.getByLabelText(/^Home, €0.00 of €650.00/)).toBeVisible();
  });

  test('keeps a typed name when a category is selected', async () => {
    await renderApp({ url: '/budget/new' });

    await typeText('Name', 'Eating out');
    await pressButton('Food');

    expect(screen.getByDisplayValue('Eating out')).toBeVisible();
  });

  test('shows an error beside each invalid field', async () => {
    await renderApp({ url: '/budget/new' });

    await typeText('Alert me at', '49');
    await pressButton('Save budget');

    expect(screen.getByText('Enter a name')).toBeVisible();
    expect(screen.getByText('Enter a limit above zero')).toBeVisible();
    expect(screen.getByText('Enter a whole number from 50 to 99')).toBeVisible();
  });

  test('keeps the values after a failed save, and saves them on a retry', async () => {
    const app = await renderApp({ url: '/budget/new' });
    await typeText('Name', 'Everything');
    await typeText('Limit', '1,500');
    app.setQueryInterceptor(createRejectingInterceptor(isDataWrite));
    await pressButton(/^Save/);
    expect(screen.getByText(/^Couldn't save this budget/)).toBeOnTheScreen();

    app.setQueryInterceptor(null);
    await pressButton(/^Save/);

    expect(await listBudgets(app.database)).toMatchObject([
      {
        name: 'Everything',
        thresholdPct: 80,
        categoryIds: [],
        revisions: [{ limitMinor: 150_000 }],
      },
    ]);
  });

  test('asks before discarding changes', async () => {
    await renderApp({ url: '/budget/new' });

    await typeText('Limit', '100');
    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('announces a change of period, then lists the old budget as ended', async () => {
    await openFoodEditor();

    await pressByRole('radio', 'Weekly');
    expect(screen.getByText('This starts a new weekly budget')).toBeVisible();
    await pressButton(/^Save/);

    expect(screen.getByText('Weekly, 4 days left')).toBeVisible();
    expect(screen.getByLabelText('Food, Monthly, until 28 Feb')).toBeVisible();
  });

  test('pauses a budget, which History can resume', async () => {
    await openFoodEditor();

    await pressButton('Pause');
    await pressButton('Close');
    expect(screen.getByText('This budget is paused')).toBeVisible();
    await pressButton('Resume');

    expect(screen.queryByText('This budget is paused')).toBeNull();
  });

  test('deletes after confirmation and returns to the list, even with unsaved changes', async () => {
    await openFoodEditor();
    await typeText('Limit', '1');

    await pressButton('Delete');
    await pressButton('Delete budget');

    expect(screen.getByText('Set your first budget')).toBeVisible();
  });
});

describe('history', () => {
  test("a period opens the budget's expenses in it", async () => {
    await renderApp({ url: '/budgets', seed: seedFoodBudget });
    await pressButton(/^Food/);

    await pressButton('February, €305.10 of €400.00, €94.90 under');

    expect(await screen.findByText('Groceries')).toBeVisible();
    expect(screen.queryByText('Light bulb')).toBeNull();
  });

  test('an unknown id shows the not-found state', async () => {
    await renderApp({ url: '/budget/unknown' });

    expect(screen.getByText("Couldn't find that budget")).toBeVisible();
  });
});

describe('notification taps', () => {
  test('a tap that launches the app opens the budget above the Dashboard', async () => {
    await renderApp({
      seed: async (database, { notifications }) => {
        await seedFoodBudget(database);
        notifications.tapNotification(`/budget/${foodBudgetId}`);
      },
    });
    expect(await screen.findByText('Left in March')).toBeVisible();

    await pressButton('Back');

    expect(screen.getByText("Today's balance")).toBeVisible();
  });

  test('a path that is not a budget is ignored', async () => {
    const { services } = await renderApp();

    act(() => services.notifications.tapNotification('/restore'));
    await flushUpdates();

    expect(screen.getByText('No entries yet')).toBeVisible();
  });
});

describe('Dashboard', () => {
  test('shows the three active budgets with the highest usage', async () => {
    await renderApp({
      seed: async (database) => {
        for (const limitMinor of [4000, 1000, 3000, 2000])
          await addBudget(database, { name: `Limit ${limitMinor}`, limitMinor });
        await setBudgetActive(database, await addBudget(database, { limitMinor: 1 }), false);
        await addTransaction(database);
      },
    });

    const meterLabels = screen.getAllByRole('progressbar').map(({ props }) => props['aria-label']);
    expect(meterLabels).toEqual(['Limit 1000', 'Limit 2000', 'Limit 3000']);
  });

  test('shows no banner while notifications are delivered', async () => {
    await renderApp({ seed: seedFoodBudget });

    expect(screen.getByText('€59.80 left')).toBeVisible();
    expect(screen.queryByText('Food budget: 85% used')).toBeNull();
  });

  test('shows the banner when the permission is denied', async () => {
    await renderApp({
      seed: seedFoodBudget,
      services: { notifications: createFakeNotifications('denied') },
    });

    expect(screen.getByText('Food budget: 85% used')).toBeVisible();
  });

  test('with notifications switched off, the banner can be dismissed', async () => {
    await renderApp({ seed: seedFoodBudget, settings: { notificationsOn: false } });

    await pressButton('Dismiss');

    expect(screen.queryByText('Food budget: 85% used')).toBeNull();
  });
});
