import { createLines, createRows } from '@test/receipt-lines';

import { findMerchant } from './find-merchant';
import { buildRows } from '../layout/rows';

const BODY = '44 Court St\nBread | 3.10\nCheese | 5.25\nTotal | 8.35';

test.each([
  ['below a survey', `Tell us about your visit\nHilltop Market\n${BODY}`],
  ['in large text below another name', `Alex Sample\n# HILLTOP MARKET\n${BODY}`],
  ['wrapped over two rows', `HILLTOP\nMARKET\n${BODY}`],
  ['before a branch number', `Hilltop Market 5521\n${BODY}`],
  ['that a later row shortens', `Alex Sample\nHilltop Market\n${BODY}\nYour Hilltop points`],
  ['inside a longer host', `Alex Sample\nHilltop Market\n${BODY}\nwww.myhilltopmarket.com`],
  ['above its legal name', `Hilltop Market\nBrindley Retail Ltd\n${BODY}`],
  ['in a closing greeting', `${BODY}\nThank you for shopping at\nHILLTOP MARKET`],
  ['as a company in the footer', `${BODY}\nHilltop Market LLC`],
  ['in a web address', `${BODY}\nwww.hilltop-market.com`],
])('finds a name %s', (_, text) => {
  expect(findMerchant(createRows(text))).toBe('Hilltop Market');
});

test.each(['J-K-M', 'El Faro', 'Pho 21', 'FERN*DALE'])(
  'prefers the name %j to the town below it',
  (name) => {
    expect(findMerchant(createRows(`${name}\nBrookfield\n${BODY}`)).toUpperCase()).toBe(
      name.toUpperCase(),
    );
  },
);

test('joins the rows of a logo', () => {
  expect(findMerchant(createRows(`# NORTH VALLEY\n# PARCEL DEPOT\n${BODY}`))).toBe(
    'North Valley Parcel Depot',
  );
});

test('corrects a misread logo from the web address', () => {
  expect(findMerchant(createRows(`# FERNIEVS\n${BODY}\nwww.fernleys.co.uk`))).toBe('Fernleys');
});

test('ignores background text beside the receipt', () => {
  const backgroundLine = { text: 'DESSERTS', x: 900, y: -60, width: 190, height: 48 };
  const rows = buildRows([backgroundLine, ...createLines(`Fernleys\n${BODY}`)]);

  expect(findMerchant(rows)).toBe('Fernleys');
});

test('finds no merchant when the header is cut off', () => {
  expect(findMerchant(createRows(BODY))).toBeUndefined();
});
