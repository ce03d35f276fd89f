import type { Database } from '@/database/database';
import type { PageCursor } from '@/database/transaction-pages';
import { createSearchFilter } from '@/database/transaction-search';
import { type ListPage, loadListPage } from '@/features/transaction-list/load-list-page';
import type { SearchTerm } from '@/lib/search/search-terms';

/** Reads one page of the matches in all history, archived transactions included. */
export async function loadSearchPage(
  database: Database,
  terms: readonly SearchTerm[],
  cursor: PageCursor | null = null,
): Promise<ListPage> {
  const filter = await createSearchFilter(database, terms);
  return loadListPage(database, filter, { includeArchived: true, cursor });
}
