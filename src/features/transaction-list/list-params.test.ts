import { parseListParams, serializeListParams } from './list-params';

const DEFAULT_PARAMS = { period: 'month', categoryIds: [], tagIds: [], includeArchived: false };

test('no parameters mean the current month, unfiltered', () => {
  expect(parseListParams({})).toEqual(DEFAULT_PARAMS);
});

test.each([
  { period: 'decade' },
  { date: '2027-02-30' },
  { date: '9999-12-31' },
  { type: 'transfer' },
  { categories: ['a', 'b'] },
  { tags: ',' },
  { archived: 'yes' },
])('the invalid parameter %j falls back to its default', (routeParams) => {
  expect(parseListParams(routeParams)).toEqual(DEFAULT_PARAMS);
});

test('valid parameters survive a round trip', () => {
  const routeParams = {
    period: 'year',
    date: '2026-01-01',
    type: 'expense',
    categories: 'a,b',
    tags: 'c',
    archived: '1',
  };

  expect(serializeListParams(parseListParams(routeParams))).toEqual(routeParams);
});
