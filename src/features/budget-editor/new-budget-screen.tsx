import type { ReactNode } from 'react';

import { BudgetFormLoader } from './budget-form-loader';

export function NewBudgetScreen(): ReactNode {
  return <BudgetFormLoader budgetId={null} />;
}
