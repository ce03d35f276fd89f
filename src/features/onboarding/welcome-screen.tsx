import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ActionBar } from '@/components/action-bar';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { Logo } from '@/components/logo';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { CurrencySheet } from '@/features/currencies/currency-sheet';
import { CurrencyTile } from '@/features/currencies/currency-tile';
import { getCurrency } from '@/lib/money/currencies';
import { useRegion } from '@/services/region-provider';

import { OnboardingIntro } from './onboarding-intro';

export function WelcomeScreen(): ReactNode {
  const region = useRegion();
  const [currency, setCurrency] = useState(region.currency);
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);
  const currencyName = getCurrency(currency).name;

  return (
    <Screen>
      <OnboardingIntro
        illustration={
          <View className="-ml-4">
            <Logo size={120} />
          </View>
        }
        title="Know where it goes."
        message="Log a coffee in three taps, or just photograph the receipt. No account, no ads, no tracking."
      >
        <Text variant="secondary" color="content-muted" className="mt-3">
          Your base currency
        </Text>
        <RowGroup>
          <ListRow
            aria-label={`Base currency, ${currencyName}`}
            leading={<CurrencyTile currency={currency} />}
            title={currencyName}
            subtitle={`Totals use ${currency}`}
            trailing={
              <Text variant="label" color="success-content">
                Change
              </Text>
            }
            onPress={() => setIsCurrencySheetOpen(true)}
          />
        </RowGroup>
      </OnboardingIntro>
      <ActionBar>
        <Button
          label="Get started"
          onPress={() => router.navigate({ pathname: '/welcome/alerts', params: { currency } })}
        />
        <Button
          label="Restore from a backup"
          variant="text"
          onPress={() => router.navigate('/welcome/restore')}
        />
      </ActionBar>
      {isCurrencySheetOpen && (
        <CurrencySheet
          value={currency}
          onChange={setCurrency}
          onClose={() => setIsCurrencySheetOpen(false)}
        />
      )}
    </Screen>
  );
}
