import { hashKey, type QueryKey } from '@tanstack/react-query';
import { Fragment, type ReactNode, useId } from 'react';

import { NotFoundState } from '@/components/not-found-state';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { type Category, listCategories } from '@/database/categories';
import type { Database } from '@/database/database';
import { getLastRates, type LastRates } from '@/database/last-rates';
import { useDatabaseQuery } from '@/features/data/use-database-query';

export interface FormChoices {
  categories: Category[];
  lastRates: LastRates;
}

interface TransactionFormLoaderProps<Source> {
  /** The values that loadSource depends on. */
  sourceKey: QueryKey;
  /** Reads what the form starts from, once. null shows the not-found state. */
  loadSource: (database: Database) => Promise<Source | null>;
  children: (source: Source, choices: FormChoices) => ReactNode;
}

async function getFormChoices(database: Database): Promise<FormChoices> {
  return { categories: await listCategories(database), lastRates: await getLastRates(database) };
}

/** The screen around a transaction form, with its loading, error and not-found states. */
export function TransactionFormLoader<Source>({
  sourceKey,
  loadSource,
  children,
}: TransactionFormLoaderProps<Source>): ReactNode {
  const initialQuery = useDatabaseQuery(
    ['transaction-form', useId(), ...sourceKey],
    async (database) => ({
      formKey: hashKey(sourceKey),
      source: await loadSource(database),
      choices: await getFormChoices(database),
    }),
    { staleTime: 'static' },
  );
  // A category can be added while the form is open.
  const { data: currentChoices } = useDatabaseQuery(['transaction-form-choices'], getFormChoices);

  return (
    <Screen>
      <QueryContent
        query={initialQuery}
        errorTitle="Couldn't open this entry"
        skeletonHeights={[160, 100, 44, 240]}
        fallbackHeader={<ScreenHeader isModal />}
      >
        {({ formKey, source, choices }) =>
          source === null ? (
            <NotFoundState title="Couldn't find that entry" />
          ) : (
            <Fragment key={formKey}>{children(source, currentChoices ?? choices)}</Fragment>
          )
        }
      </QueryContent>
    </Screen>
  );
}
