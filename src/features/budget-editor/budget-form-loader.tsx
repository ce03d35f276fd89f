import type { ReactNode } from 'react';

import { NotFoundState } from '@/components/not-found-state';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { findBudget } from '@/database/budget-queries';
import { listCategories } from '@/database/categories';
import { useDatabaseQuery } from '@/features/data/use-database-query';

import { BudgetForm } from './budget-form';

/** The screen around the form, with its loading, error and not-found states. null is a new budget. */
export function BudgetFormLoader({ budgetId }: { budgetId: string | null }): ReactNode {
  const { data, isLoadingError, refetch } = useDatabaseQuery(
    ['budget-form', budgetId],
    async (database) => ({
      budget: budgetId === null ? null : await findBudget(database, budgetId),
      categories: await listCategories(database),
    }),
  );

  return (
    <Screen>
      <QueryContent
        // A failed reload must not unmount the form and lose its values.
        query={{ data, isError: isLoadingError, refetch }}
        errorTitle="Couldn't open this budget"
        skeletonHeights={[76, 174, 74, 76, 76]}
        fallbackHeader={<ScreenHeader isModal />}
      >
        {({ budget, categories }) =>
          budgetId === null || budget?.endedOn === null ? (
            <BudgetForm budget={budget} categories={categories} />
          ) : (
            <NotFoundState title="Couldn't find that budget" />
          )
        }
      </QueryContent>
    </Screen>
  );
}
