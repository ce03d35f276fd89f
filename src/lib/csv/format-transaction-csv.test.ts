import { createRegion } from '@/lib/region/region';
import { GERMANY_REGION, US_REGION } from '@test/regions';

import { formatCsvHeader, formatCsvRows } from './format-transaction-csv';

const TRANSACTION = {
  occurredAt: '2026-05-14T08:30:00+02:00',
  type: 'expense',
  amountMinor: 123_450,
  currency: 'USD',
  rateToBase: '0.92',
  baseAmountMinor: 113_574,
  categoryName: 'Home',
  note: 'Sofa',
  tagNames: ['flat', 'move'],
  archived: true,
};

test('starts with a byte order mark and the headers', () => {
  expect(formatCsvHeader(US_REGION)).toBe(
    '\ufeffDate,Time,UTC offset,Type,Amount,Currency,Rate,Base amount,Base currency,Category,Note,Tags,Archived\r\n',
  );
});

test('writes commas and decimal points in the United States', () => {
  expect(formatCsvRows([TRANSACTION], 'EUR', US_REGION)).toBe(
    '2026-05-14,08:30:00,UTC+02:00,Expense,1234.50,USD,0.92,1135.74,EUR,Home,Sofa,"flat,move",Yes\r\n',
  );
});

test('writes semicolons and unquoted decimal commas in Germany', () => {
  expect(formatCsvRows([TRANSACTION], 'EUR', GERMANY_REGION)).toBe(
    '2026-05-14;08:30:00;UTC+02:00;Expense;1234,50;USD;0,92;1135,74;EUR;Home;Sofa;"flat,move";Yes\r\n',
  );
});

test('writes semicolons and decimal points in Switzerland', () => {
  expect(formatCsvRows([TRANSACTION], 'EUR', createRegion({ locale: 'de-CH' }))).toContain(
    ';1234.50;',
  );
});

test.each(['=SUM(A1)', '+1', '-1', '@name', '=1+1\nsecond line', "'=1"])(
  'escapes the note %j, so that a spreadsheet keeps it as text',
  (note) => {
    expect(formatCsvRows([{ ...TRANSACTION, note }], 'EUR', US_REGION)).toContain(`,"'${note}",`);
  },
);
