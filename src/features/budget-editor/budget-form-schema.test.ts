import * as v from 'valibot';

import { GERMANY_REGION, IRELAND_REGION } from '@test/regions';

import { createBudgetFormSchema, summarizeCategoryNames } from './budget-form-schema';

const VALUES = {
  name: ' Food ',
  period: 'monthly',
  limitText: '400',
  categoryIds: [],
  thresholdText: '80',
};

function parseValues(changes, baseCurrency = 'EUR', region = IRELAND_REGION) {
  return v.safeParse(createBudgetFormSchema({ baseCurrency, region }), { ...VALUES, ...changes });
}

test('converts the form values to a budget', () => {
  expect(parseValues({}).output).toEqual({
    name: 'Food',
    period: 'monthly',
    limitMinor: 40_000,
    categoryIds: [],
    thresholdPct: 80,
  });
});

test.each([
  ['1,500', 'EUR', 150_000, IRELAND_REGION],
  ['1.500', 'EUR', 150_000, GERMANY_REGION],
  ['12,49', 'EUR', 1249, GERMANY_REGION],
  ['2000000000', 'VND', 2_000_000_000, IRELAND_REGION],
])('reads the limit "%s" in %s as %i minor units', (limitText, currency, expectedMinor, region) => {
  expect(parseValues({ limitText }, currency, region).output.limitMinor).toBe(expectedMinor);
});

test.each([{ name: '🍎'.repeat(40) }, { thresholdText: '50' }, { thresholdText: '99' }])(
  'accepts the boundary value %j',
  (changes) => {
    expect(parseValues(changes).success).toBe(true);
  },
);

test.each([
  [{ name: '  ' }, 'Enter a name'],
  [{ name: 'a'.repeat(41) }, 'Keep the name to 40 characters'],
  [{ limitText: '' }, 'Enter a limit above zero'],
  [{ limitText: '0.00' }, 'Enter a limit above zero'],
  [{ limitText: '-5' }, 'Enter a limit above zero'],
  [{ limitText: '1.005' }, 'EUR has 2 decimals. Correct the limit.'],
  [{ limitText: '1000000000000.01' }, 'Enter €1,000,000,000,000.00 or less'],
  [{ thresholdText: '49' }, 'Enter a whole number from 50 to 99'],
  [{ thresholdText: '100' }, 'Enter a whole number from 50 to 99'],
  [{ thresholdText: '80.5' }, 'Enter a whole number from 50 to 99'],
])('rejects %j with "%s"', (changes, message) => {
  expect(parseValues(changes).issues).toMatchObject([
    { path: [{ key: Object.keys(changes)[0] }], message },
  ]);
});

test('reads a threshold typed in Arabic-Indic digits', () => {
  expect(parseValues({ thresholdText: '٧٥' }).output.thresholdPct).toBe(75);
});

test('asks about a limit that has two readings in a three-digit currency', () => {
  expect(parseValues({ limitText: '1,500' }, 'KWD').issues[0].message).toBe(
    'Do you mean 1500 or 1.5? Type it that way.',
  );
});

test('shortens category names that do not fit in a budget name', () => {
  expect(summarizeCategoryNames(['Household maintenance works', 'Transport', 'Leisure'])).toBe(
    'Household maintenance works +2',
  );
});
