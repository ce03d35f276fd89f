import { US_REGION } from '@test/regions';

import { formatUsageCounts } from './format-usage-counts';

test.each([
  [1500, 0, '1,500 entries'],
  [0, 2, '2 repeating entries'],
  [1, 1, '1 entry and 1 repeating entry'],
])(
  'formats %i transactions and %i rules as "%s"',
  (transactionCount, recurrenceRuleCount, expectedText) => {
    expect(formatUsageCounts({ transactionCount, recurrenceRuleCount }, US_REGION)).toBe(
      expectedText,
    );
  },
);
