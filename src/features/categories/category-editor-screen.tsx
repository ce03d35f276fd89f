import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { NotFoundState } from '@/components/not-found-state';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { TRANSACTION_TYPES } from '@/lib/transactions/transaction-type';

import { CategoryForm } from './category-form';
import { createDefaultFormValues } from './category-form-schema';
import { getCategoryFormData } from './get-category-form-data';

const paramsSchema = v.object({
  id: v.fallback(v.optional(v.string()), undefined),
  type: v.fallback(v.picklist(TRANSACTION_TYPES), 'expense'),
});

/** Edits the category that the id parameter names, or creates one of the type parameter. */
export function CategoryEditorScreen(): ReactNode {
  const { id, type } = v.parse(paramsSchema, useLocalSearchParams());
  const query = useDatabaseQuery(
    ['category-form', id],
    (database) => getCategoryFormData(database, id),
    { staleTime: 'static' },
  );
  const title = id ? 'Edit category' : 'New category';

  return (
    <Screen>
      <QueryContent
        query={query}
        errorTitle="Couldn't open this category"
        skeletonHeights={[88, 48, 62, 164]}
        fallbackHeader={<ScreenHeader isModal title={title} />}
      >
        {({ stored, otherCategories }) =>
          id && !stored ? (
            <NotFoundState title="Couldn't find that category" />
          ) : (
            <CategoryForm
              key={stored?.category.id}
              title={title}
              defaultValues={stored?.category ?? createDefaultFormValues(type, otherCategories)}
              stored={stored}
              otherCategories={otherCategories}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
