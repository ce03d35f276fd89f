import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GroupedRow } from '@/components/grouped-row';
import { OptionRow } from '@/components/option-row';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { currencies, getCurrency, searchCurrencies } from '@/lib/money/currencies';

import { CurrencyTile } from './currency-tile';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP'];

interface CurrencySheetProps {
  value: string;
  /** Listed first, after the selected currency. */
  preferredCurrencies?: readonly string[];
  onChange: (currency: string) => void;
  onClose: () => void;
}

export function CurrencySheet(props: CurrencySheetProps): ReactNode {
  return (
    <Sheet title="Currency" isFullHeight onClose={props.onClose}>
      <CurrencyList {...props} />
    </Sheet>
  );
}

function CurrencyList({
  value,
  preferredCurrencies = [],
  onChange,
  onClose,
}: CurrencySheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const SheetScrollView = useBottomSheetScrollableCreator();
  const [query, setQuery] = useState('');
  const leadingCurrencies = [value, ...preferredCurrencies, ...COMMON_CURRENCIES].map(getCurrency);
  const matches = query.trim()
    ? searchCurrencies(query)
    : [...new Set([...leadingCurrencies, ...currencies])];

  return (
    <>
      <SearchField
        label="Search currencies"
        placeholder="Name or code"
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        data={matches}
        keyExtractor={({ code }) => code}
        renderScrollComponent={SheetScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + 20 }}
        ListEmptyComponent={
          <Text color="content-muted" className="py-8 text-center">
            No currency matches. Try its three-letter code, such as USD.
          </Text>
        }
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1} inset="tile">
            <OptionRow
              label={item.name}
              description={item.code}
              leading={<CurrencyTile currency={item.code} />}
              isSelected={item.code === value}
              onPress={() => {
                onClose();
                if (item.code !== value) onChange(item.code);
              }}
            />
          </GroupedRow>
        )}
      />
    </>
  );
}
