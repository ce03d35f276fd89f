/** @timezone Europe/Berlin */
import { IRELAND_REGION } from '@test/regions';

import { formatBackupTime } from './format-backup-time';

test.each([
  ['2027-03-17T23:12:00.000Z', 'today at 00:12'],
  ['2027-03-17T07:12:00.000Z', 'yesterday at 08:12'],
  ['2027-03-15T07:12:00.000Z', '15 Mar at 08:12'],
  ['2026-12-31T07:12:00.000Z', '31 Dec 2026 at 08:12'],
])('%s reads "%s"', (timestamp, expectedText) => {
  expect(formatBackupTime(timestamp, '2027-03-18', IRELAND_REGION)).toBe(expectedText);
});
