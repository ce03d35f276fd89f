import * as v from 'valibot';

import { endBudget } from '@/database/budget-writes';
import { getCategoryUsage } from '@/database/category-references';
import { addBudget, createTestDatabase, getCategoryByName } from '@test/database';

import { createCategoryFormSchema, createDefaultFormValues } from './category-form-schema';

const FOOD = {
  id: 'food',
  name: 'Food',
  type: 'expense',
  colorHex: '#c8661b',
  icon: 'utensils',
  isFavorite: false,
};
const NO_USAGE = {
  transactionCount: 0,
  recurrenceRuleCount: 0,
  budgetNames: [],
  editableBudgetNames: [],
  isLastOfType: false,
};

function getErrorMessage(changes, { otherName = 'Home', usage = {} } = {}) {
  const schema = createCategoryFormSchema({
    stored: { category: FOOD, usage: { ...NO_USAGE, ...usage } },
    otherCategories: [{ ...FOOD, id: 'other', name: otherName }],
  });
  return v.safeParse(schema, { ...FOOD, ...changes }).issues?.[0].message;
}

test.each([
  ['Home', ' HOME '],
  ['Еда', 'еда'],
  ['Straße', 'STRASSE'],
  ['Caf\u00e9', 'cafe\u0301'],
])('"%s" makes "%s" a duplicate name', (otherName, name) => {
  expect(getErrorMessage({ name }, { otherName })).toBe(
    'You already have a category with this name',
  );
});

test('a category can change the case of its own name', () => {
  expect(getErrorMessage({ name: 'FOOD' })).toBeUndefined();
});

test('a blank name is rejected', () => {
  expect(getErrorMessage({ name: '  ' })).toBe('Enter a name');
});

test('the name length is counted in code points', () => {
  expect(getErrorMessage({ name: '🍕'.repeat(30) })).toBeUndefined();
  expect(getErrorMessage({ name: '🍕'.repeat(31) })).toBe('Keep the name to 30 characters');
});

test('the type error names the budgets that reference the category', () => {
  const budgetNames = ['Lunch', 'Treats'];
  const usage = { budgetNames, editableBudgetNames: budgetNames };

  expect(getErrorMessage({ type: 'income' }, { usage })).toBe(
    "Couldn't change the type. Take Food out of the budgets “Lunch” and “Treats” first.",
  );
});

test('the type error asks to delete an ended budget, which cannot be edited', async () => {
  const database = await createTestDatabase();
  const budgetId = await addBudget(database, {
    name: 'Lunch',
    categoryNames: ['Food'],
    revisions: [{ limitMinor: 10_000, effectiveFrom: '2026-01-01' }],
  });
  await endBudget(database, budgetId, '2026-01-31');
  const usage = await getCategoryUsage(database, await getCategoryByName(database, 'Food'));

  expect(getErrorMessage({ type: 'income' }, { usage })).toBe(
    "Couldn't change the type. Delete the budget “Lunch” first, under Ended in Budgets.",
  );
});

test('the type error says when the category is the last of its type', () => {
  expect(getErrorMessage({ type: 'income' }, { usage: { isLastOfType: true } })).toBe(
    "Couldn't change the type. It's your only expense category, so add another one first.",
  );
});

test('a new category defaults to the first unused preset colour', () => {
  expect(createDefaultFormValues('expense', [FOOD]).colorHex).toBe('#148e83');
});
