import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { getCurrency } from '@/lib/money/currencies';

export function CurrencyTile({ currency }: { currency: string }): ReactNode {
  const { symbol } = getCurrency(currency);
  const isShortSymbol = symbol.length <= 2;
  return (
    <View
      aria-hidden
      className="h-10 w-10 items-center justify-center rounded-chip bg-success-surface"
    >
      <Text
        variant={isShortSymbol ? 'emphasis' : 'caption'}
        color="success-content"
        allowFontScaling={false}
      >
        {isShortSymbol ? symbol : currency}
      </Text>
    </View>
  );
}
