import { createRows } from '@test/receipt-lines';

import { findTotals } from './find-totals';

function findTotal(...rowTexts) {
  return findTotals(createRows(rowTexts.join('\n')), 'USD').total;
}

describe('labels', () => {
  test('takes an amount printed below its label', () => {
    expect(findTotal('Tea | 3.10', 'Cake | 5.25', 'TOTAL', '8.35')).toBe('8.35');
  });

  test('takes the only amount from the row above its label', () => {
    expect(findTotal('Entry Method | 22.14', 'AMOUNT')).toBe('22.14');
  });

  test.each([
    ['Total | $1, 234.56', '1234.56'],
    ['Total | $10 | .80', '10.80'],
  ])('joins the split amount in %j', (rowText, expectedTotal) => {
    expect(findTotal(rowText)).toBe(expectedTotal);
  });

  test('separates two labels on one row', () => {
    expect(findTotal('TOTAL | 7.55 | CASH | 10.00')).toBe('7.55');
  });

  test('does not take an item count', () => {
    expect(findTotal('TOTAL | 7.55', 'TOTAL ITEMS | 12')).toBe('7.55');
  });

  test('offers other likely totals in order', () => {
    const rows = createRows('Total | 20.00\nVisa | 24.00\nAmount | 22.00');

    expect(findTotals(rows, 'USD')).toEqual({
      total: '20.00',
      alternativeTotals: ['24.00', '22.00'],
    });
  });
});

describe('arithmetic', () => {
  test('finds a total with an illegible label', () => {
    expect(findTotal('Subtotal | 25.00', 'Tax | 2.25', 'IUIHE | 27.25')).toBe('27.25');
  });

  test('derives an illegible total from the subtotal and tax', () => {
    expect(findTotal('Steak | 25.00', 'Subtotal | 25.00', 'Tax | 2.25', 'Total | ??')).toBe(
      '27.25',
    );
  });

  test('adds the sales tax when the total is cut off', () => {
    expect(findTotal('Steak | 25.00', 'Subtotal | 25.00', 'Tax | 2.25')).toBe('27.25');
  });

  test('does not add VAT when the total is cut off', () => {
    expect(findTotal('Steak | 24.00', 'Subtotal | 24.00', 'VAT | 4.00')).toBe('24.00');
  });

  test('takes a net amount that includes the taxes', () => {
    expect(findTotal('Total | 660.00', 'CGST | 16.50', 'SGST | 16.50', 'Net Amount | 693.00')).toBe(
      '693.00',
    );
  });

  test('takes the payment after a discount below the total', () => {
    expect(findTotal('Total | 40.00', 'Discount | -10.00', 'Card | 30.00')).toBe('30.00');
  });

  test('derives an illegible total from the cash and change', () => {
    expect(findTotal('Total | ??', 'Cash | 20.00', 'Change | 1.53')).toBe('18.47');
  });

  test('overrules a misread total when two sums agree', () => {
    expect(
      findTotal('Subtotal | 17.00', 'Tax | 1.47', 'Total | 13.47', 'Cash | 20.00', 'Change | 1.53'),
    ).toBe('18.47');
  });

  test('keeps the printed total when only the change disagrees', () => {
    expect(findTotal('Total | 18.47', 'Cash | 20.00', 'Change | 1.58')).toBe('18.47');
  });

  test('drops a dollar sign that is misread as 5', () => {
    expect(findTotal('Subtotal | $25.00', 'Tax | $2.25', 'Total | 527.25')).toBe('27.25');
  });

  test('takes the total after rounding', () => {
    expect(findTotal('Total | 33.92', 'Rounding | -0.02', 'Total | 33.90')).toBe('33.90');
  });

  test('takes the total after a tip', () => {
    expect(findTotal('Total | 54.00', 'Tip | 10.00', 'Total | 64.00')).toBe('64.00');
  });

  test('takes the whole of a split payment', () => {
    expect(findTotal('Total | 54.00', 'Gift Card | 25.00', 'Visa | 29.00')).toBe('54.00');
  });
});

describe('tip suggestions', () => {
  test('ignores totals listed with tip rates', () => {
    expect(
      findTotal('Total | 50.00', '18% | 9.00 | Total 59.00', '20% | 10.00 | Total 60.00'),
    ).toBe('50.00');
  });

  test('ignores totals listed with uncommon tip rates', () => {
    expect(findTotal('Total | 50.00', '17% | 8.50 | Total 58.50', '19% | 9.50 | Total 59.50')).toBe(
      '50.00',
    );
  });

  test('ignores a table with one column for each rate', () => {
    expect(findTotal('Total | 50.00', 'Tip | 9.00 | 10.00', 'Total | 59.00 | 60.00')).toBe('50.00');
  });

  test('ignores a total on the same row as its tip', () => {
    expect(findTotal('Total | 50.00', 'Tip $9.00 Total $59.00')).toBe('50.00');
  });
});

describe('without a total line', () => {
  test('does not take an item that equals the sum of the others', () => {
    expect(findTotal('Bread | 2.00', 'Milk | 3.00', 'Cheese | 5.00')).toBeUndefined();
  });

  test('does not take a product whose name has a total term', () => {
    expect(findTotal('Bread | 3.10', 'Total Care Floss | 2.40', 'Cheese | 5.25')).toBeUndefined();
  });

  test('does not take a column header for a label', () => {
    expect(findTotal('ITEM | TOTAL', 'Bread | 3.10', 'Cheese | 5.25')).toBeUndefined();
  });

  test('does not take a single item with a short name', () => {
    expect(findTotal('Tea | 3.10')).toBeUndefined();
  });
});
