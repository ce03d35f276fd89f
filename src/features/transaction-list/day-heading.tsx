import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { useMoneyFormatter } from '@/features/data/use-money-formatter';
import { formatRelativeDate } from '@/lib/dates/format-date';
import type { LocalDate } from '@/lib/dates/local-date';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

interface DayHeadingProps {
  date: LocalDate;
  balanceMinor: number;
}

export function DayHeading({ date, balanceMinor }: DayHeadingProps): ReactNode {
  const formatBaseMoney = useMoneyFormatter();
  const dateText = formatRelativeDate(date, useToday(), useRegion());
  const balanceText = formatBaseMoney(balanceMinor, { showPlusSign: true });
  return (
    <View
      accessible
      role="heading"
      aria-label={`${dateText}, ${balanceText}`}
      className="flex-row flex-wrap justify-between gap-x-3 pb-2 pt-3.5"
    >
      <Text variant="label" color="content-muted">
        {dateText}
      </Text>
      <Text variant="secondary" color="content-muted" isTabular>
        {balanceText}
      </Text>
    </View>
  );
}
