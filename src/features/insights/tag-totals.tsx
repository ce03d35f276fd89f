import type { ReactNode } from 'react';

import { ListRow } from '@/components/list-row';
import { RowAmount } from '@/components/row-amount';
import { Section } from '@/components/section';
import type { TagTotal } from '@/database/spending-queries';
import { useMoneyFormatter } from '@/features/data/use-money-formatter';
import type { DateRange } from '@/lib/dates/periods';

import { ExpandableRowGroup } from './expandable-row-group';
import { openExpenseList } from './open-expense-list';

interface TagTotalsProps {
  month: DateRange;
  totals: readonly TagTotal[];
}

export function TagTotals({ month, totals }: TagTotalsProps): ReactNode {
  const formatBaseMoney = useMoneyFormatter();
  return (
    <Section title="By tag">
      <ExpandableRowGroup>
        {totals.map(({ id, name, spentMinor }) => (
          <ListRow
            key={id}
            aria-label={`Tagged ${name}, ${formatBaseMoney(spentMinor)}`}
            title={`#${name}`}
            trailing={<RowAmount text={formatBaseMoney(spentMinor)} />}
            onPress={() => openExpenseList({ period: 'month', date: month.start, tagId: id })}
            className="min-h-[50px]"
          />
        ))}
      </ExpandableRowGroup>
    </Section>
  );
}
