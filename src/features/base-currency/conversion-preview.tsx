import Coins from 'lucide-react-native/icons/coins';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryTile } from '@/components/category-tile';
import { IconTile } from '@/components/icon-tile';
import { RowAmount } from '@/components/row-amount';
import { RowGroup } from '@/components/row-group';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money/format-money';
import { type BaseCurrencyChange, rebaseAmount, rebaseLimit } from '@/lib/money/rebase-amount';
import { useRegion } from '@/services/region-provider';

import { isRateInRange } from './conversion-form-schema';
import type { ConversionSummary } from './get-conversion-summary';

const EXAMPLE_AMOUNT_MINOR = 10_000;

interface PreviewItem {
  title: string;
  tile: ReactNode;
  previousMinor: number;
  calculateAmount: (change: BaseCurrencyChange) => number;
}

const EXAMPLE_ITEM: PreviewItem = {
  title: 'For example',
  tile: <IconTile icon={Coins} />,
  previousMinor: EXAMPLE_AMOUNT_MINOR,
  calculateAmount: (change) => rebaseLimit(EXAMPLE_AMOUNT_MINOR, change),
};

function createPreviewItems({
  sampleTransactions,
  sampleBudgets,
}: ConversionSummary): PreviewItem[] {
  const transactionItems = sampleTransactions.map<PreviewItem>((transaction) => ({
    title: transaction.note ?? transaction.categoryName,
    tile: <CategoryTile icon={transaction.categoryIcon} colorHex={transaction.categoryColorHex} />,
    previousMinor: transaction.baseAmountMinor,
    calculateAmount: (change) => rebaseAmount(transaction, change).baseAmountMinor,
  }));
  const budgetItems = sampleBudgets.map<PreviewItem>(({ name, limitMinor }) => ({
    title: `${name} limit`,
    tile: <IconTile icon={Gauge} />,
    previousMinor: limitMinor,
    calculateAmount: (change) => rebaseLimit(limitMinor, change),
  }));
  const items = [...transactionItems, ...budgetItems];
  return items.length > 0 ? items : [EXAMPLE_ITEM];
}

interface ConversionPreviewProps {
  summary: ConversionSummary;
  rate: string | null;
}

/** Recent transactions and budget limits, before and after a conversion at rate. */
export function ConversionPreview({ summary, rate }: ConversionPreviewProps): ReactNode {
  const region = useRegion();
  const change = rate !== null && isRateInRange(rate, summary) ? { ...summary, rate } : null;

  return (
    <RowGroup inset="tile">
      {createPreviewItems(summary).map(({ title, tile, previousMinor, calculateAmount }, index) => {
        const previousText = formatMoney(previousMinor, summary.previousCurrency, region);
        const convertedText =
          change && formatMoney(calculateAmount(change), change.baseCurrency, region);
        return (
          <View
            key={index}
            accessible
            aria-label={`${title}, ${previousText}${convertedText ? ` becomes ${convertedText}` : ''}`}
            className="min-h-row flex-row items-center gap-3 px-4 py-2.5"
          >
            {tile}
            <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
              <View className="grow basis-1/2">
                <Text variant="emphasis" numberOfLines={1}>
                  {title}
                </Text>
                <RowAmount text={previousText} variant="secondary" color="content-muted" />
              </View>
              <RowAmount
                text={convertedText ?? '–'}
                color={convertedText ? 'content' : 'content-muted'}
              />
            </View>
          </View>
        );
      })}
    </RowGroup>
  );
}
