/** @timezone Europe/Berlin */
import { combineDateAndTime, formatOffsetDateTime, getDatePart } from './offset-date-time';

test.each([
  ['2026-01-31', '2026-01-31T23:30:00+01:00'],
  ['2026-07-31', '2026-07-31T23:30:00+02:00'],
])('combineDateAndTime uses the offset in force on %s', (date, expectedDateTime) => {
  expect(combineDateAndTime(date, '23:30:00')).toBe(expectedDateTime);
});

test('formatOffsetDateTime does not round into the next day', () => {
  expect(formatOffsetDateTime(new Date('2026-08-31T23:59:59.500'))).toBe(
    '2026-08-31T23:59:59+02:00',
  );
});

test("getDatePart ignores the device's time zone", () => {
  expect(getDatePart('2027-02-01T00:30:00+09:00')).toBe('2027-02-01');
});
