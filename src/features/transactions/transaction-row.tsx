import { router } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CategoryTile } from '@/components/category-tile';
import { Icon } from '@/components/icon';
import { ListRow, type ListRowProps } from '@/components/list-row';
import { RowAmount } from '@/components/row-amount';
import { Text } from '@/components/text';
import type { Transaction } from '@/database/transaction-queries';
import { useSettings } from '@/features/data/settings-context';
import { formatTime } from '@/lib/dates/format-date';
import { getTimePart } from '@/lib/dates/offset-date-time';
import { useRegion } from '@/services/region-provider';

import { useSignedAmountFormatter } from './use-signed-amount-formatter';

interface TransactionRowProps extends Pick<
  ListRowProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'disabled'
> {
  transaction: Transaction;
}

/** Opens the transaction's editor when pressed. */
export const TransactionRow = memo(function TransactionRow({
  transaction,
  ...rowProps
}: TransactionRowProps): ReactNode {
  const { baseCurrency } = useSettings();
  const formatSignedAmount = useSignedAmountFormatter();
  const { type, note, categoryName, tagNames } = transaction;
  const amountText = formatSignedAmount(transaction);
  const baseAmountText =
    transaction.currency === baseCurrency
      ? null
      : formatSignedAmount({
          type,
          amountMinor: transaction.baseAmountMinor,
          currency: baseCurrency,
        });

  const labelParts = [
    note,
    categoryName,
    amountText,
    baseAmountText,
    tagNames.length > 0 && `tagged ${tagNames.join(', ')}`,
    transaction.receiptImagePath && 'has a receipt',
    transaction.recurrenceRuleId && 'repeats',
    transaction.archived && 'archived',
  ];

  return (
    <ListRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      leading={
        <CategoryTile icon={transaction.categoryIcon} colorHex={transaction.categoryColorHex} />
      }
      title={note ?? categoryName}
      subtitle={<TransactionSummary transaction={transaction} />}
      trailing={
        <>
          <RowAmount text={amountText} color={type === 'income' ? 'success-content' : 'content'} />
          {baseAmountText && (
            <RowAmount text={baseAmountText} variant="secondary" color="content-muted" />
          )}
          {transaction.archived && (
            <Text variant="caption" color="content-muted">
              Archived
            </Text>
          )}
        </>
      }
      onPress={() => router.navigate(`/transaction/${transaction.id}`)}
      {...rowProps}
    />
  );
});

function TransactionSummary({ transaction }: { transaction: Transaction }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const region = useRegion();
  // Without a note, the category is already the row's title.
  const leadingText = transaction.note
    ? transaction.categoryName
    : formatTime(getTimePart(transaction.occurredAt), region);
  const tagLabels = transaction.tagNames.map((name) => `#${name}`);
  return (
    <View className="flex-row items-center gap-1.5">
      <View
        className="h-2 w-2 rounded-full"
        style={{ backgroundColor: transaction.categoryColorHex }}
      />
      <Text
        variant="secondary"
        color="content-muted"
        numberOfLines={fontScale > 1 ? 2 : 1}
        className="shrink"
      >
        {[leadingText, ...tagLabels].join('\u2002')}
      </Text>
      {transaction.receiptImagePath && <Icon icon={Paperclip} color="content-muted" size={14} />}
      {transaction.recurrenceRuleId && <Icon icon={Repeat} color="content-muted" size={14} />}
    </View>
  );
}
