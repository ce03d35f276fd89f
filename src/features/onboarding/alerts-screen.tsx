import { useLocalSearchParams } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionBar } from '@/components/action-bar';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Text } from '@/components/text';
import { runWithoutLocking } from '@/features/app-lock/run-without-locking';
import { useOperation } from '@/features/data/use-operation';
import { isCurrencyCode } from '@/lib/money/currencies';
import { useRegion } from '@/services/region-provider';

import { completeOnboarding } from './complete-onboarding';
import { OnboardingIntro } from './onboarding-intro';

export function AlertsScreen(): ReactNode {
  const region = useRegion();
  const { currency = '' } = useLocalSearchParams<{ currency?: string }>();
  const baseCurrency = isCurrencyCode(currency) ? currency : region.currency;

  // RootNavigator shows the Dashboard as soon as the settings exist.
  const onboarding = useOperation({
    operation: async ({ database, notifications }, notificationsOn: boolean) => {
      // Neither a refusal nor a failed request blocks onboarding; Settings shows the outcome.
      if (notificationsOn)
        await Promise.allSettled([runWithoutLocking(() => notifications.requestPermission())]);
      await completeOnboarding(database, {
        baseCurrency,
        weekStart: region.weekStart,
        notificationsOn,
      });
    },
    errorMessage: "Couldn't finish setting up. Free up some storage and try again.",
    runsOnce: true,
  });

  return (
    <Screen>
      <ScreenHeader />
      <OnboardingIntro
        illustration={<ExampleAlert />}
        title="A nudge before you overspend."
        message="Set a budget and Tallyslip tells you once when you're close, and once if you go over. It never sends anything else."
      />
      <ActionBar>
        <Button label="Turn on alerts" onPress={() => onboarding.run(true)} />
        <Button label="Not now" variant="text" onPress={() => onboarding.run(false)} />
      </ActionBar>
    </Screen>
  );
}

function ExampleAlert(): ReactNode {
  return (
    <Card aria-hidden className="mb-4 -rotate-2 gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={BellRing} tone="warning" />
        <View className="flex-1">
          <Text variant="emphasis">Food budget: 82% used</Text>
          <Text variant="secondary" color="content-muted">
            An example alert
          </Text>
        </View>
      </View>
      <View className="h-2 rounded-full bg-surface-muted">
        <View className="h-2 w-[82%] rounded-full bg-warning" />
      </View>
    </Card>
  );
}
