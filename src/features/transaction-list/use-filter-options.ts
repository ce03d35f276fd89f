import type { UseQueryResult } from '@tanstack/react-query';

import { type Category, listCategories } from '@/database/categories';
import { listTags, type Tag } from '@/database/tags';
import { useDatabaseQuery } from '@/features/data/use-database-query';

export interface FilterOptions {
  categories: Category[];
  tags: Tag[];
}

export function useFilterOptions(): UseQueryResult<FilterOptions> {
  return useDatabaseQuery(['filter-options'], async (database) => ({
    categories: await listCategories(database),
    tags: await listTags(database),
  }));
}
