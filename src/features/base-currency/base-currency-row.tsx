import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import { type ReactNode, useState } from 'react';

import { NavigationRow } from '@/components/navigation-row';
import { CurrencySheet } from '@/features/currencies/currency-sheet';
import { useSettings } from '@/features/data/settings-context';
import { useRegion } from '@/services/region-provider';

export function BaseCurrencyRow(): ReactNode {
  const region = useRegion();
  const { baseCurrency } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <NavigationRow
        icon={Coins}
        label="Base currency"
        value={baseCurrency}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CurrencySheet
          value={baseCurrency}
          preferredCurrencies={[region.currency]}
          onChange={(currency) =>
            router.navigate({ pathname: '/base-currency', params: { currency } })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
