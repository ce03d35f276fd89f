import { assignColumn } from './assign-column';

test('takes the column from the field that had it', () => {
  expect(assignColumn({ date: 0, note: 1 }, 'category', 1)).toEqual({ date: 0, category: 1 });
});

test('replaces debit and credit columns with an amount column', () => {
  expect(assignColumn({ debit: 1, credit: 2 }, 'amount', 3)).toEqual({ amount: 3 });
});

test('removes only the named field', () => {
  expect(assignColumn({ amount: 1, credit: 2 }, 'credit', undefined)).toEqual({ amount: 1 });
});
