import { listRecurrenceRules } from '@/database/recurrence-rules';
import {
  addTransaction,
  createFakeNotifications,
  createTestDatabase,
  createTransactionInput,
  listStoredTransactions,
} from '@test/database';

import { createDueTransactions } from './create-due-transactions';
import { findEditableRule, saveRecurrenceRule, setRulePaused } from './edit-recurrence-rule';

let database;
let id;

async function createRuleFor31st(endDate = null) {
  database = await createTestDatabase();
  await addTransaction(database, {
    date: '2027-01-31',
    amountMinor: 65_000,
    recurrence: { frequency: 'monthly', endDate },
  });
  [{ id }] = await listRecurrenceRules(database);
}

/** Submits what the editor shows for initialRule, with changes applied. */
async function submitRule(initialRule, today, changes) {
  const values = { ...initialRule, date: initialRule.nextDate, ...changes };
  const input = await createTransactionInput(database, values);
  await saveRecurrenceRule(database, { initialRule, input, options: values }, today);
}

async function editRule(today, changes) {
  await submitRule(await findEditableRule(database, id, today), today, changes);
}

function simulateLaunch(today) {
  return createDueTransactions({ database, notifications: createFakeNotifications() }, today);
}

async function listDates() {
  return (await listStoredTransactions(database)).map(({ localDate }) => localDate);
}

describe('an active rule', () => {
  beforeEach(() => createRuleFor31st());

  test('applies a new amount only to later occurrences', async () => {
    await editRule('2027-02-10', { amountMinor: 70_000 });
    await simulateLaunch('2027-02-28');

    expect(await listStoredTransactions(database)).toMatchObject([
      { amountMinor: 65_000 },
      { amountMinor: 70_000 },
    ]);
  });

  test('returns to the 31st after an edit in February', async () => {
    await editRule('2027-02-10', { amountMinor: 70_000 });
    await simulateLaunch('2027-03-31');

    expect(await listDates()).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
  });

  test('follows a new next date', async () => {
    await editRule('2027-02-10', { date: '2027-02-10' });
    await simulateLaunch('2027-03-31');

    expect(await listDates()).toEqual(['2027-01-31', '2027-02-10', '2027-03-10']);
  });

  test("does not duplicate today's occurrence when it is rescheduled to today", async () => {
    await editRule('2027-01-31', { date: '2027-01-31', frequency: 'weekly' });
    await simulateLaunch('2027-02-07');

    expect(await listDates()).toEqual(['2027-01-31', '2027-02-07']);
  });

  test('does not duplicate an occurrence that was created while its editor was open', async () => {
    const initialRule = await findEditableRule(database, id, '2027-02-27');
    await simulateLaunch('2027-02-28');

    await submitRule(initialRule, '2027-02-28', { amountMinor: 70_000 });
    await simulateLaunch('2027-02-28');

    expect(await listDates()).toEqual(['2027-01-31', '2027-02-28']);
  });
});

describe('a paused rule', () => {
  beforeEach(async () => {
    await createRuleFor31st();
    await setRulePaused(database, { id, paused: true }, '2027-02-01');
  });

  test('creates no occurrence', async () => {
    await simulateLaunch('2027-04-10');

    expect(await listDates()).toEqual(['2027-01-31']);
  });

  test('does not backfill the pause when it is resumed', async () => {
    await setRulePaused(database, { id, paused: false }, '2027-04-10');
    await simulateLaunch('2027-04-30');

    expect(await listDates()).toEqual(['2027-01-31', '2027-04-30']);
  });

  test('does not backfill the pause when it is resumed and given a new frequency', async () => {
    const initialRule = await findEditableRule(database, id, '2027-04-10');
    await setRulePaused(database, { id, paused: false }, '2027-04-10');

    await submitRule(initialRule, '2027-04-10', { frequency: 'weekly' });
    await simulateLaunch('2027-05-07');

    expect(await listDates()).toEqual(['2027-01-31', '2027-04-30', '2027-05-07']);
  });
});

test('extending an ended rule does not backfill the time since it ended', async () => {
  await createRuleFor31st('2027-02-15');

  await editRule('2027-06-10', { endDate: null });
  await simulateLaunch('2027-07-31');

  expect(await listDates()).toEqual(['2027-01-31', '2027-06-30', '2027-07-31']);
});
