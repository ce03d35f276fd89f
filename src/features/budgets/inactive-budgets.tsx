import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import type { Budget } from '@/database/budget-queries';
import { useMoneyFormatter } from '@/features/data/use-money-formatter';
import { getLimitInForce } from '@/lib/budgets/budget-revisions';
import { formatShortDate } from '@/lib/dates/format-date';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

import { PERIOD_LABELS } from './budget-labels';

interface InactiveBudgetsProps {
  title: string;
  budgets: readonly Budget[];
}

/** A section of paused or ended budgets. */
export function InactiveBudgets({ title, budgets }: InactiveBudgetsProps): ReactNode {
  if (budgets.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {budgets.map((budget) => (
          <InactiveBudgetRow key={budget.id} budget={budget} />
        ))}
      </RowGroup>
    </Section>
  );
}

function InactiveBudgetRow({ budget }: { budget: Budget }): ReactNode {
  const today = useToday();
  const region = useRegion();
  const formatBaseMoney = useMoneyFormatter();
  const detailText = budget.endedOn
    ? `until ${formatShortDate(budget.endedOn, today, region)}`
    : formatBaseMoney(getLimitInForce(budget.revisions, today));
  const subtitle = `${PERIOD_LABELS[budget.period]}, ${detailText}`;

  return (
    <ListRow
      aria-label={`${budget.name}, ${subtitle}`}
      title={budget.name}
      subtitle={subtitle}
      trailing={<Icon icon={ChevronRight} color="content-muted" size={18} />}
      onPress={() => router.navigate(`/budget/${budget.id}`)}
    />
  );
}
