import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/fitted-text';
import { Text } from '@/components/text';
import { useMoneyFormatter } from '@/features/data/use-money-formatter';

const LABEL = "Today's balance";

export function TodayBalance({ balanceMinor }: { balanceMinor: number }): ReactNode {
  const formatBaseMoney = useMoneyFormatter();
  const balanceText = formatBaseMoney(balanceMinor, { showPlusSign: true });
  return (
    <View accessible aria-label={`${LABEL}, ${balanceText}`}>
      <Text variant="secondary" color="content-muted">
        {LABEL}
      </Text>
      <FittedText
        variant="display"
        color={balanceMinor > 0 ? 'success-content' : 'content'}
        text={balanceText}
      />
    </View>
  );
}
