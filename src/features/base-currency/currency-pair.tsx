import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { CurrencyTile } from '@/features/currencies/currency-tile';
import { getCurrency } from '@/lib/money/currencies';

interface CurrencyPairProps {
  sourceCurrency: string;
  targetCurrency: string;
}

export function CurrencyPair({ sourceCurrency, targetCurrency }: CurrencyPairProps): ReactNode {
  return (
    <Card
      accessible
      aria-label={`From ${getCurrency(sourceCurrency).name} to ${getCurrency(targetCurrency).name}`}
      className="flex-row gap-2"
    >
      <CurrencyColumn currency={sourceCurrency} />
      <View className="h-10 justify-center">
        <Icon icon={ArrowRight} color="content-muted" />
      </View>
      <CurrencyColumn currency={targetCurrency} />
    </Card>
  );
}

function CurrencyColumn({ currency }: { currency: string }): ReactNode {
  return (
    <View className="flex-1 items-center gap-1.5">
      <CurrencyTile currency={currency} />
      <Text variant="label" className="text-center">
        {getCurrency(currency).name}
      </Text>
    </View>
  );
}
