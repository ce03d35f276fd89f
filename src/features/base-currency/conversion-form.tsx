import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';

import { ActionBar } from '@/components/action-bar';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { triggerLightHaptic } from '@/components/haptics';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast-provider';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { RateField } from '@/features/currencies/rate-field';
import { createFormResolver } from '@/features/data/create-form-resolver';
import { useOperation } from '@/features/data/use-operation';
import { useSnapshotUndo } from '@/features/restore/use-snapshot-undo';

import { changeBaseCurrency } from './change-base-currency';
import { createConversionFormSchema } from './conversion-form-schema';
import { ConversionPreview } from './conversion-preview';
import { CurrencyPair } from './currency-pair';
import type { ConversionSummary } from './get-conversion-summary';

export function ConversionForm({ summary }: { summary: ConversionSummary }): ReactNode {
  const { previousCurrency, baseCurrency, suggestedRate } = summary;
  const navigation = useNavigation();
  const { showToast } = useToast();
  const restoreSnapshot = useSnapshotUndo();
  const isCommittedRef = useRef(false);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { rate: suggestedRate },
    resolver: createFormResolver(createConversionFormSchema(summary)),
  });
  const { field: rateField, fieldState } = useController({ control, name: 'rate' });

  const conversion = useOperation({
    operation: changeBaseCurrency,
    errorMessage:
      "Couldn't change the currency, so nothing was converted. Free up some storage and try again.",
    runsOnce: true,
    onSuccess: (snapshotId) => {
      isCommittedRef.current = true;
      triggerLightHaptic();
      showToast({
        message: `Base currency is now ${baseCurrency}`,
        action: { label: 'Undo', onPress: () => restoreSnapshot(snapshotId) },
      });
      closeScreen();
    },
  });

  const closeScreen = useDiscardGuard(formState.isDirty && !conversion.isPending);
  // A form opened during the conversion would save a rate relative to previousCurrency.
  usePreventRemove(conversion.isPending, ({ data }) => {
    if (isCommittedRef.current) navigation.dispatch(data.action);
  });

  return (
    <>
      <ScreenScrollView bottomPadding={0}>
        <CurrencyPair sourceCurrency={previousCurrency} targetCurrency={baseCurrency} />
        {summary.isRateRequired ? (
          <>
            <Section title="Exchange rate">
              <RateField
                sourceCurrency={previousCurrency}
                targetCurrency={baseCurrency}
                initialRate={suggestedRate}
                onChange={rateField.onChange}
                errorMessage={fieldState.error?.message}
              />
              {suggestedRate !== null && !formState.isDirty && (
                <Text variant="secondary" color="content-muted" className="mt-1.5">
                  The last {baseCurrency} rate you used. Check that it still holds.
                </Text>
              )}
            </Section>
            <Section title="Preview">
              <ConversionPreview summary={summary} rate={rateField.value} />
            </Section>
            <Text variant="secondary" color="content-muted">
              All your totals and budget limits are converted at this one rate. Each entry keeps the
              amount and currency you entered.
            </Text>
          </>
        ) : (
          <EmptyState
            title="Nothing to convert"
            message={`You have no entries or budgets yet. New ones will be in ${baseCurrency}.`}
          />
        )}
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={conversion.isPending ? 'Converting…' : `Change to ${baseCurrency}`}
          isDisabled={conversion.isPending}
          onPress={handleSubmit(({ rate }) => conversion.run({ baseCurrency, rate }))}
        />
      </ActionBar>
    </>
  );
}
