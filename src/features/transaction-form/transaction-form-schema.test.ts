import * as v from 'valibot';

import { US_REGION } from '@test/regions';

import { createEmptyFormValues } from './form-values';
import { createTransactionFormSchema } from './transaction-form-schema';

const schema = createTransactionFormSchema({
  baseCurrency: 'EUR',
  today: '2027-03-18',
  region: US_REGION,
});

function listErrors(changes) {
  const values = {
    ...createEmptyFormValues('EUR', '2027-03-18T12:00:00+00:00'),
    amountExpression: '4.5',
    categoryId: 'food',
    ...changes,
  };
  return (v.safeParse(schema, values).issues ?? []).map(
    (issue) => `${v.getDotPath(issue)}: ${issue.message}`,
  );
}

test.each([
  ['the maximum amount', { amountExpression: '999999999.99' }],
  ['a fractional multiplier in JPY', { amountExpression: '450*1.1', currency: 'JPY' }],
  ['a date one year ahead', { occurredAt: '2028-03-18T23:59:00+00:00' }],
  ['a note of 500 code points', { note: '🍕'.repeat(500) }],
  [
    'a base amount that rounds to zero',
    { amountExpression: '1', currency: 'VND', rateToBase: '0.00003' },
  ],
])('accepts %s', (_name, changes) => {
  expect(listErrors(changes)).toEqual([]);
});

test.each([
  ['amountExpression: Enter an amount above zero', { amountExpression: '' }],
  ['amountExpression: The result must be above zero', { amountExpression: '2-5' }],
  ["amountExpression: You can't divide by zero", { amountExpression: '2/0' }],
  ['amountExpression: Enter 999,999,999.99 or less', { amountExpression: '999999999+1' }],
  ['amountExpression: JPY has no decimals. Correct the amount.', { currency: 'JPY' }],
  ['rateToBase: Enter a rate above zero', { currency: 'USD', rateToBase: null }],
  [
    'rateToBase: This rate makes the amount too large. Check the rate.',
    { currency: 'USD', rateToBase: '1000000000000' },
  ],
  ['categoryId: Choose a category', { categoryId: null }],
  [
    'occurredAt: Choose a date no more than a year ahead',
    { occurredAt: '2028-03-19T00:00:00+00:00' },
  ],
  [
    'occurredAt: Choose a last day that is not before this date',
    { recurrence: { frequency: 'weekly', endDate: '2027-03-01' } },
  ],
  ['note: Keep the note to 500 characters. It has 501.', { note: 'a'.repeat(501) }],
])('reports "%s"', (expectedError, changes) => {
  expect(listErrors(changes)).toEqual([expectedError]);
});

test('a sum typed with decimals is not rounded by a switch to JPY', () => {
  expect(listErrors({ amountExpression: '4.5+1', currency: 'JPY' })).toEqual([
    'amountExpression: JPY has no decimals. Correct the amount.',
  ]);
});
