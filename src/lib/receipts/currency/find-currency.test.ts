import { createRows } from '@test/receipt-lines';

import { findCurrency, removeConversionRows } from './find-currency';

test.each([
  ['TOTAL | £7.45', 'GBP'],
  ['Summe | 6,85 €', 'EUR'],
  ['EUR\nBrot | 4,20', 'EUR'],
  ['Celkem | 385 Kč', 'CZK'],
  ['Total | RM 12.70', 'MYR'],
  ['Milk | $4.00\nTotal | CAD$ 4.00', 'CAD'],
])('%j states %s', (text, expectedCurrency) => {
  expect(findCurrency(createRows(text))).toBe(expectedCurrency);
});

test.each([
  ['a dollar sign', 'TOTAL | $7.45'],
  ['crowns', 'Totalt | 94,00 kr'],
  ['two currencies', 'Total | CHF 54.50\nTotal | 57.33 EUR'],
  ['one misread dollar sign', 'Milk | $4.00\nTax | $0.30\nTotal | £4.30'],
  ['a tax code', 'Milk | 3.49 FT\nSoda | 1.99 FT'],
  ['a room number', 'Rm 204\nTotal | 89.00'],
])('no currency is stated by %s', (_, text) => {
  expect(findCurrency(createRows(text))).toBeUndefined();
});

test('removeConversionRows removes the total in a second currency', () => {
  const rows = createRows('Celkem | 1250,00\nCelkem EUR | 50,00');

  expect(removeConversionRows(rows, 'CZK').map(({ text }) => text)).toEqual(['celkem\t1250,00']);
});

test('removeConversionRows keeps a card slip that repeats the total', () => {
  expect(removeConversionRows(createRows('Summe | 19,77\nEUR 19.77'), 'USD')).toHaveLength(2);
});
