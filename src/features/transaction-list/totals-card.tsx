import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FittedText } from '@/components/fitted-text';
import { Text } from '@/components/text';
import type { Totals } from '@/database/transaction-totals';
import { useMoneyFormatter } from '@/features/data/use-money-formatter';

// The screen gutters, the card's padding and the gaps between its columns.
const HORIZONTAL_SPACING = 88;
// With less width for each character, amounts would shrink too far to read.
const MIN_CHARACTER_WIDTH = 7.5;
// The length of the longest label.
const MIN_COLUMN_LENGTH = 8;

/** Three columns, or three rows when the amounts do not fit side by side. null shows dashes. */
export function TotalsCard({ totals }: { totals: Totals | null }): ReactNode {
  const formatBaseMoney = useMoneyFormatter();
  const { width, fontScale } = useWindowDimensions();

  const columns = [
    { label: 'Income', amountMinor: totals?.incomeMinor },
    { label: 'Expenses', amountMinor: totals?.expenseMinor },
    { label: 'Balance', amountMinor: totals?.balanceMinor, showPlusSign: true },
  ].map(({ label, amountMinor = 0, showPlusSign = false }) => {
    const text = totals ? formatBaseMoney(amountMinor, { showPlusSign }) : '–';
    const length = Math.max(text.length, MIN_COLUMN_LENGTH);
    return { label, text, length, isSurplus: showPlusSign && amountMinor > 0 };
  });
  const totalLength = columns.reduce((sum, { length }) => sum + length, 0);
  const isStacked = totalLength * MIN_CHARACTER_WIDTH * fontScale > width - HORIZONTAL_SPACING;

  return (
    <View
      aria-hidden={!totals}
      className={`rounded-card bg-surface px-4 py-3 ${isStacked ? 'gap-1' : 'flex-row gap-2'}`}
    >
      {columns.map(({ label, text, length, isSurplus }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}, ${text}`}
          className={isStacked ? 'flex-row flex-wrap items-center gap-x-3' : 'flex-col'}
          style={isStacked ? undefined : { flex: length }}
        >
          <Text variant="secondary" color="content-muted">
            {label}
          </Text>
          <View className={isStacked ? 'grow basis-3/5' : 'grow justify-center'}>
            <FittedText
              variant="emphasis"
              color={isSurplus ? 'success-content' : 'content'}
              text={text}
              className={isStacked ? 'text-right' : 'text-left'}
            />
          </View>
        </View>
      ))}
    </View>
  );
}
