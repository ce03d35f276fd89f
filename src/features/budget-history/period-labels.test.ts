import { getBudgetRange } from '@/lib/budgets/budget-period';
import { IRELAND_REGION } from '@test/regions';

import { formatHistorySummary, formatPeriodTitle } from './period-labels';

const TODAY = '2027-03-18';

test.each([
  ['weekly', 0, 'This week so far'],
  ['weekly', -1, '8 Mar – 14 Mar'],
  ['weekly', -12, '21 Dec – 27 Dec 2026'],
  ['monthly', 0, 'March so far'],
  ['monthly', -1, 'February'],
  ['monthly', -3, 'December 2026'],
  ['yearly', 0, '2027 so far'],
  ['yearly', -1, '2026'],
])('titles the %s period at offset %i "%s"', (period, periodOffset, expectedTitle) => {
  const usage = {
    range: getBudgetRange(period, TODAY, 1, periodOffset),
    isFinished: periodOffset < 0,
  };
  expect(formatPeriodTitle(period, usage, TODAY, IRELAND_REGION)).toBe(expectedTitle);
});

test.each([
  [[50], 'This is its first month'],
  [[150, 99], 'Under budget in its first month'],
  [[50, 100], 'Reached the limit in its first month'],
  [[50, 76, 106, 122, 94, 76, 10], 'Under budget in 3 of the last 5 months'],
])('summarizes spending of %j against 100 as "%s"', (amounts, expectedText) => {
  const periods = amounts.map((spentMinor, index) => ({
    spentMinor,
    limitMinor: 100,
    isFinished: index > 0,
  }));
  expect(formatHistorySummary({ budget: { period: 'monthly' }, periods })).toBe(expectedText);
});
