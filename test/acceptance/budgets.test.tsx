import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { palettes } from '@/theme/tokens';
import { listAlertTitles } from '@test/budgets';
import { getContrastRatio } from '@test/contrast';
import { addBudget, addTransaction } from '@test/database';
import { openTab, pressButton, typeAmount, typeText } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { getMeterColor, getSvgFill, listTextColors } from '@test/rendered-colors';

const GREEN = '#278a59';
const AMBER = '#b87400';
const RED = '#d93a3a';

function renderWithFoodBudget(spentMinor: number) {
  return renderApp({
    seed: async (database) => {
      await addBudget(database, { name: 'Food', categoryNames: ['Food'], limitMinor: 10_000 });
      await addTransaction(database, { amountMinor: spentMinor });
    },
  });
}

async function addFoodExpense(amount: string) {
  await pressButton('Add an entry');
  await typeAmount(amount);
  await pressButton('Food');
  await pressButton(/^Save/);
}

afterEach(() => useColorScheme.mockReturnValue('light'));

test('acceptance 4: adding 15 to 70 of 100 sends one 85% alert and turns the meter amber', async () => {
  const { services } = await renderWithFoodBudget(7000);
  expect(getMeterColor('Food')).toBe(GREEN);

  await addFoodExpense('15');

  expect(listAlertTitles(services)).toEqual(['Food budget: 85% used']);
  expect(getMeterColor('Food')).toBe(AMBER);
});

test('acceptance 5: a further 20 sends "exceeded" and turns the meter red; 5 more sends nothing', async () => {
  const { services } = await renderWithFoodBudget(8500);

  await addFoodExpense('20');
  expect(listAlertTitles(services)).toEqual(['Food budget exceeded']);
  expect(getMeterColor('Food')).toBe(RED);

  await addFoodExpense('5');
  expect(screen.getByText('€10.00 over')).toBeVisible();
  expect(listAlertTitles(services)).toEqual(['Food budget exceeded']);
});

test('acceptance 8: after a change from 100 to 150, each month is compared with its own limit', async () => {
  await renderApp({
    url: '/budgets',
    seed: async (database) => {
      await addBudget(database, {
        revisions: [{ limitMinor: 10_000, effectiveFrom: '2027-02-01' }],
      });
      await addTransaction(database, { amountMinor: 11_000, date: '2027-02-10' });
      await addTransaction(database, { amountMinor: 11_000, date: '2027-03-10' });
    },
  });

  await pressButton(/^Food/);
  await pressButton('Edit budget');
  await typeText('Limit', '150');
  await pressButton('Save €150.00 a month');

  expect(screen.getByLabelText('February, €110.00 of €100.00, €10.00 over')).toBeVisible();
  expect(screen.getByLabelText('March so far, €110.00 of €150.00, €40.00 left')).toBeVisible();
  expect(screen.getAllByTestId('chart-bar').map(getSvgFill)).toEqual([RED, GREEN]);
});

test('acceptance 12: in dark mode, every tab has readable text in the dark palette', async () => {
  useColorScheme.mockReturnValue('dark');
  const darkColors = Object.values(palettes.dark);
  await renderWithFoodBudget(8500);

  for (const tabName of ['Dashboard', 'Transactions', 'Budgets', 'Insights', 'Settings']) {
    await openTab(tabName);
    const textColors = listTextColors();

    expect(textColors).toContainEqual({ color: '#f6f0e3', backgroundColor: '#1b1a16' });
    for (const { color, backgroundColor } of textColors) {
      expect(darkColors).toEqual(expect.arrayContaining([color, backgroundColor]));
      expect(getContrastRatio(color, backgroundColor)).toBeGreaterThanOrEqual(4.5);
    }
  }
});
