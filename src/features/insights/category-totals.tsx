import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryTile } from '@/components/category-tile';
import { Meter } from '@/components/meter';
import { Row } from '@/components/row';
import { RowAmount } from '@/components/row-amount';
import { Text } from '@/components/text';
import type { CategoryTotal } from '@/database/spending-queries';
import { useMoneyFormatter } from '@/features/data/use-money-formatter';
import type { DateRange } from '@/lib/dates/periods';
import { calculateSharePcts, formatSharePct } from '@/lib/insights/shares';

import { ExpandableRowGroup } from './expandable-row-group';
import { openExpenseList } from './open-expense-list';

interface CategoryTotalsProps {
  month: DateRange;
  totals: readonly CategoryTotal[];
}

interface CategoryTotalRowProps {
  total: CategoryTotal;
  sharePct: number;
  onPress: () => void;
}

export function CategoryTotals({ month, totals }: CategoryTotalsProps): ReactNode {
  const sharePcts = calculateSharePcts(totals.map((total) => total.spentMinor));
  return (
    <ExpandableRowGroup inset="tile">
      {totals.map((total, index) => (
        <CategoryTotalRow
          key={total.id}
          total={total}
          sharePct={sharePcts[index] ?? 0}
          onPress={() =>
            openExpenseList({ period: 'month', date: month.start, categoryIds: [total.id] })
          }
        />
      ))}
    </ExpandableRowGroup>
  );
}

function CategoryTotalRow({ total, sharePct, onPress }: CategoryTotalRowProps): ReactNode {
  const formatBaseMoney = useMoneyFormatter();
  const amountText = formatBaseMoney(total.spentMinor);
  const shareText = formatSharePct(sharePct);

  return (
    <Row
      aria-label={`${total.name}, ${shareText}, ${amountText}`}
      onPress={() => onPress()}
      className="min-h-row"
    >
      <CategoryTile icon={total.icon} colorHex={total.colorHex} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="shrink flex-row flex-wrap items-center gap-x-2">
            <Text variant="emphasis" className="shrink">
              {total.name}
            </Text>
            <Text variant="secondary" color="content-muted">
              {shareText}
            </Text>
          </View>
          <RowAmount text={amountText} />
        </View>
        <View aria-hidden>
          <Meter label={total.name} valuePct={Math.max(sharePct, 1)} colorHex={total.colorHex} />
        </View>
      </View>
    </Row>
  );
}
