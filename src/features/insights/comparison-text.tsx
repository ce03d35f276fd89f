import type { ReactNode } from 'react';

import { Text } from '@/components/text';
import { useMoneyFormatter } from '@/features/data/use-money-formatter';
import { formatMonthName } from '@/lib/dates/format-date';

import type { MonthComparison } from './get-insights';

/** "€112.30 less than February by this day" */
export function ComparisonText({ comparison }: { comparison: MonthComparison }): ReactNode {
  const formatBaseMoney = useMoneyFormatter();
  const { differenceMinor, previousRange, isMonthToDate } = comparison;
  const isLess = differenceMinor < 0;

  return (
    <Text color="content-muted" className="text-center">
      {differenceMinor === 0 ? (
        'The same as '
      ) : (
        <>
          <Text variant="emphasis" color={isLess ? 'success-content' : 'content'}>
            {formatBaseMoney(Math.abs(differenceMinor))} {isLess ? 'less' : 'more'}
          </Text>
          {' than '}
        </>
      )}
      {formatMonthName(previousRange.start)}
      {isMonthToDate && ' by\u00a0this\u00a0day'}
    </Text>
  );
}
