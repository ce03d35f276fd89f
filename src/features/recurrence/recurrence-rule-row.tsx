import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CategoryTile } from '@/components/category-tile';
import { ListRow } from '@/components/list-row';
import { RowAmount } from '@/components/row-amount';
import type { RecurrenceRule } from '@/database/recurrence-rules';
import { useSignedAmountFormatter } from '@/features/transactions/use-signed-amount-formatter';
import { formatShortDate } from '@/lib/dates/format-date';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

import { FREQUENCY_LABELS } from './frequency-labels';

export function RecurrenceRuleRow({ rule }: { rule: RecurrenceRule }): ReactNode {
  const region = useRegion();
  const today = useToday();
  const formatSignedAmount = useSignedAmountFormatter();
  const title = rule.note ?? rule.categoryName;
  const amountText = formatSignedAmount(rule);
  const frequencyText = FREQUENCY_LABELS[rule.frequency];
  // No-break spaces keep the date on one line in a narrow row.
  const nextDateText = `next ${formatShortDate(rule.nextDate, today, region)}`.replaceAll(
    ' ',
    '\u00a0',
  );
  const scheduleText =
    rule.paused || rule.hasEnded ? frequencyText : `${frequencyText}, ${nextDateText}`;

  return (
    <ListRow
      aria-label={`${title}, ${amountText}, ${scheduleText}`}
      leading={<CategoryTile icon={rule.categoryIcon} colorHex={rule.categoryColorHex} />}
      title={title}
      subtitle={scheduleText}
      trailing={
        <RowAmount
          text={amountText}
          color={rule.type === 'income' ? 'success-content' : 'content'}
        />
      }
      onPress={() => router.navigate(`/recurrence-rule/${rule.id}`)}
    />
  );
}
