import type { ReactNode } from 'react';

import { useBudgetId } from '@/features/budgets/use-budget-id';

import { BudgetFormLoader } from './budget-form-loader';

export function EditBudgetScreen(): ReactNode {
  const budgetId = useBudgetId();
  return <BudgetFormLoader key={budgetId} budgetId={budgetId} />;
}
