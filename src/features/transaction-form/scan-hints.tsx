import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Chip } from '@/components/chip';
import { Text } from '@/components/text';
import type { Tone } from '@/components/tone';
import { useAnnouncement } from '@/components/use-announcement';
import type { Category } from '@/database/categories';
import { evaluateAmountExpression } from '@/lib/money/amount-expression';
import { formatDecimal } from '@/lib/money/format-money';
import { useRegion } from '@/services/region-provider';

import type { TransactionFormValues } from './form-values';
import { createAmountExpression } from './get-scan-changes';
import type { TransactionFormState } from './use-transaction-form';

const MAX_ALTERNATIVE_COUNT = 2;

interface ScanBannerProps {
  values: TransactionFormValues;
  /** The keypad leaves room only for the banner that asks for a total. */
  isKeypadVisible: boolean;
}

export function ScanBanner({ values, isKeypadVisible }: ScanBannerProps): ReactNode {
  const { scannedReceipt, amountExpression, prefilledValues } = values;
  if (!scannedReceipt) return null;
  if (!scannedReceipt.total && amountExpression === '') {
    return <AnnouncedBanner tone="warning" title="Couldn't read a total; enter it" />;
  }
  const hasFilledField = Boolean(prefilledValues.amountExpression || prefilledValues.note);
  if (!hasFilledField || isKeypadVisible) return null;
  return <AnnouncedBanner tone="success" title="Filled in from your receipt" />;
}

function AnnouncedBanner({ tone, title }: { tone: Tone; title: string }): ReactNode {
  useAnnouncement(title);
  return <Banner icon={ScanText} tone={tone} title={title} />;
}

/** Offers the receipt's likely totals that differ from the form's amount. */
export function AlternativeTotals({ form }: { form: TransactionFormState }): ReactNode {
  const region = useRegion();
  const totals = listAlternativeTotals(form.values);
  if (totals.length === 0) return null;

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <Text variant="secondary" color="content-muted" className="grow">
        Not the total?
      </Text>
      {totals.map((total) => (
        <Chip
          key={total}
          label={formatDecimal(total, region)}
          accessibilityLabel={`Use ${formatDecimal(total, region)} as the amount`}
          onPress={() => form.setValues({ amountExpression: total })}
        />
      ))}
    </View>
  );
}

function listAlternativeTotals(values: TransactionFormValues): string[] {
  const { scannedReceipt, amountExpression, currency } = values;
  if (!scannedReceipt?.total) return [];
  if (scannedReceipt.currency && scannedReceipt.currency !== currency) return [];
  const currentAmount = evaluateAmountExpression(amountExpression, currency);
  return [scannedReceipt.total, ...scannedReceipt.alternativeTotals]
    .filter((total) => evaluateAmountExpression(total, currency) !== currentAmount)
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map((total) => createAmountExpression(total, currency));
}

interface CategoryHintProps {
  values: TransactionFormValues;
  categories: readonly Category[];
}

/** Explains the category that a scan preselected, until the owner picks one. */
export function CategoryHint({ values, categories }: CategoryHintProps): ReactNode {
  const { scannedReceipt, categoryId, isCategorySuggested, prefilledValues } = values;
  const category = categories.find(({ id }) => id === categoryId);
  const isPreselected = isCategorySuggested && categoryId === prefilledValues.categoryId;
  if (!scannedReceipt?.merchant || !category || !isPreselected) return null;

  return (
    <Text variant="secondary" color="content-muted" numberOfLines={2} className="-mb-1">
      You chose {category.name} for {scannedReceipt.merchant} last time
    </Text>
  );
}
