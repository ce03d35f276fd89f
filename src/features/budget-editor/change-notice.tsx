import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { Text } from '@/components/text';
import type { Budget } from '@/database/budget-queries';
import { useSettings } from '@/features/data/settings-context';
import { BUDGET_PERIOD_UNITS, type BudgetPeriod } from '@/lib/budgets/budget-period';
import { hasFinishedPeriod } from '@/lib/budgets/budget-timeline';
import { useToday } from '@/services/today-provider';

interface ChangeNoticeProps {
  budget: Budget;
  selectedPeriod: BudgetPeriod;
}

/** Explains what a save does to the budget's history. Renders nothing when it has none. */
export function ChangeNotice({ budget, selectedPeriod }: ChangeNoticeProps): ReactNode {
  const today = useToday();
  const { weekStart } = useSettings();
  if (!hasFinishedPeriod(budget, today, weekStart)) return null;
  const unit = BUDGET_PERIOD_UNITS[selectedPeriod];

  return selectedPeriod === budget.period ? (
    <Text variant="secondary" color="content-muted">
      A new limit starts this {unit}. A change of categories also applies to past {unit}s.
    </Text>
  ) : (
    <Banner
      icon={Info}
      tone="neutral"
      title={`This starts a new ${selectedPeriod} budget`}
      message={`The ${budget.period} one ends, and its history stays in Budgets under Ended.`}
    />
  );
}
