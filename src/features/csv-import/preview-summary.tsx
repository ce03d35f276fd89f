import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { FittedText } from '@/components/fitted-text';
import { Text } from '@/components/text';
import { useMoneyFormatter } from '@/features/data/use-money-formatter';
import { formatDateRange, formatFullDate } from '@/lib/dates/format-date';
import { formatCount } from '@/lib/text/format-count';
import { formatList } from '@/lib/text/format-list';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

import type { ImportPreview } from './create-import-preview';

interface PreviewSummaryProps {
  fileName: string;
  preview: ImportPreview;
  currenciesWithoutRate: readonly string[];
}

const TOTALS = [
  { type: 'income', label: 'Income', color: 'success-content' },
  { type: 'expense', label: 'Expenses', color: 'content' },
] as const;

export function PreviewSummary({
  fileName,
  preview,
  currenciesWithoutRate,
}: PreviewSummaryProps): ReactNode {
  const region = useRegion();
  const today = useToday();
  const formatBaseMoney = useMoneyFormatter();
  const { range, totals, newTransactions, duplicates, skippedCount } = preview;

  function formatSubtitle(): string {
    if (range) {
      const isOneDay = range.start === range.end;
      const dates = isOneDay
        ? formatFullDate(range.end, region)
        : formatDateRange(range, today, region);
      return skippedCount > 0
        ? `${dates} · ${formatCount(skippedCount, 'row', region)} skipped`
        : dates;
    }
    return duplicates.length > 0
      ? `You already have ${formatCount(duplicates.length, 'entry', region)} from this file.`
      : 'No row could be read as an entry. See why below, or choose other columns.';
  }

  return (
    <>
      <View accessible>
        <Text variant="secondary" color="content-muted" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
        <FittedText
          variant="displaySmall"
          text={range ? formatCount(newTransactions.length, 'entry', region) : 'Nothing to add'}
        />
        <Text color="content-muted">{formatSubtitle()}</Text>
      </View>
      {range && (
        <Card className="gap-2">
          <View className="flex-row gap-3">
            {TOTALS.map(({ type, label, color }) => (
              <View key={type} accessible className="flex-1">
                <Text variant="secondary" color="content-muted">
                  {label}
                </Text>
                <FittedText
                  variant="subtitle"
                  color={totals[type] > 0 ? color : 'content'}
                  text={formatBaseMoney(totals[type])}
                />
              </View>
            ))}
          </View>
          {currenciesWithoutRate.length > 0 && (
            <Text variant="secondary" color="warning-content">
              Totals leave out {formatList(currenciesWithoutRate)} until you enter a rate.
            </Text>
          )}
        </Card>
      )}
    </>
  );
}
