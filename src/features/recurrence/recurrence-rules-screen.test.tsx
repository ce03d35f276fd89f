import { screen } from '@testing-library/react-native';

import { addTransaction } from '@test/database';
import { pressButton, typeAmount } from '@test/interactions';
import { renderApp } from '@test/render-app';

async function renderRuleEditor() {
  const recurrence = { frequency: 'monthly', endDate: null };
  await renderApp({
    url: '/recurrence-rules',
    seed: (database) =>
      addTransaction(database, {
        note: 'Rent',
        amountMinor: 65_000,
        date: '2027-03-01',
        recurrence,
      }),
  });
  await pressButton('Rent, −€650.00, Monthly, next 1 Apr');
}

test("a repeat chosen in the form's date sheet is listed with its next date", async () => {
  const app = await renderApp({ url: '/transaction/new' });
  await typeAmount('9');
  await pressButton('Leisure');
  await pressButton('Date, Today');
  await pressButton('Every two weeks');
  await pressButton('Done');
  await pressButton('Save €9.00');

  await app.restartApp('/recurrence-rules');

  expect(screen.getByLabelText('Leisure, −€9.00, Every two weeks, next 1 Apr')).toBeVisible();
});

test('an edited amount appears in the list', async () => {
  await renderRuleEditor();

  await pressButton(/^Amount/);
  await typeAmount('700');
  await pressButton('Save €700.00');

  expect(screen.getByLabelText('Rent, −€700.00, Monthly, next 1 Apr')).toBeVisible();
});

test('a paused rule is listed under Paused', async () => {
  await renderRuleEditor();

  await pressButton('Pause');
  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Paused' })).toBeVisible();
});

test("an ended rule's editor says how to restart it", async () => {
  const recurrence = { frequency: 'monthly', endDate: '2026-10-15' };
  await renderApp({
    url: '/recurrence-rules',
    seed: (database) => addTransaction(database, { date: '2026-10-01', recurrence }),
  });

  await pressButton(/^Food/);

  expect(screen.getByText('To restart it, tap the date and change its last day.')).toBeVisible();
});

test('deleting the last rule shows the empty state', async () => {
  await renderRuleEditor();

  await pressButton('Delete');
  await pressButton('Delete repeating entry');

  expect(screen.getByText('Nothing repeats yet')).toBeVisible();
});
