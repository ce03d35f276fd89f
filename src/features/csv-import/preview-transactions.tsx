import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { CategoryTile } from '@/components/category-tile';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useSignedAmountFormatter } from '@/features/transactions/use-signed-amount-formatter';
import { formatShortDate } from '@/lib/dates/format-date';
import { getDatePart } from '@/lib/dates/offset-date-time';
import { formatCount } from '@/lib/text/format-count';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

import type { ImportPlan } from './plan-import';

const VISIBLE_TRANSACTION_COUNT = 4;
const VISIBLE_CATEGORY_COUNT = 40;

export function SampleTransactions({ plan }: { plan: ImportPlan }): ReactNode {
  const region = useRegion();
  const today = useToday();
  const formatSignedAmount = useSignedAmountFormatter();
  const { newTransactions, resolveCategory } = plan;
  if (newTransactions.length === 0) return null;

  return (
    <Section
      title={newTransactions.length > VISIBLE_TRANSACTION_COUNT ? 'First entries' : 'Entries'}
    >
      <RowGroup inset="tile">
        {newTransactions.slice(0, VISIBLE_TRANSACTION_COUNT).map((transaction, index) => {
          const { name, icon, colorHex } = resolveCategory(transaction);
          const dateText = formatShortDate(getDatePart(transaction.occurredAt), today, region);
          const amountColor = transaction.type === 'income' ? 'success-content' : 'content';
          return (
            <ListRow
              key={index}
              role="listitem"
              disabled
              leading={<CategoryTile icon={icon} colorHex={colorHex} />}
              title={transaction.note || name}
              subtitle={`${dateText} · ${name}`}
              trailing={
                <Text variant="emphasis" color={amountColor} isTabular>
                  {formatSignedAmount(transaction)}
                </Text>
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

export function NewCategories({ plan: { newCategories } }: { plan: ImportPlan }): ReactNode {
  const region = useRegion();
  if (newCategories.length === 0) return null;

  return (
    <Section title={formatCount(newCategories.length, 'new category', region)}>
      <Card className="flex-row flex-wrap gap-x-5 gap-y-2">
        {newCategories.slice(0, VISIBLE_CATEGORY_COUNT).map(({ name, colorHex }) => (
          <View key={name} className="max-w-full flex-row items-center gap-2">
            <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: colorHex }} />
            <Text className="shrink">{name}</Text>
          </View>
        ))}
        {newCategories.length > VISIBLE_CATEGORY_COUNT && (
          <Text color="content-muted">
            and {formatCount(newCategories.length - VISIBLE_CATEGORY_COUNT, 'other', region)}
          </Text>
        )}
      </Card>
    </Section>
  );
}
