import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { NotFoundState } from '@/components/not-found-state';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { getToday } from '@/lib/dates/local-date';
import { isCurrencyCode } from '@/lib/money/currencies';

import { ConversionForm } from './conversion-form';
import { getConversionSummary } from './get-conversion-summary';

const currencyParamSchema = v.fallback(
  v.nullable(v.pipe(v.string(), v.check(isCurrencyCode))),
  null,
);

export function BaseCurrencyScreen(): ReactNode {
  const currency = v.parse(currencyParamSchema, useLocalSearchParams().currency);
  const query = useDatabaseQuery(
    ['conversion-summary', currency],
    async (database) =>
      currency === null ? null : getConversionSummary(database, currency, getToday()),
    { staleTime: 'static' },
  );

  return (
    <Screen>
      <ScreenHeader isModal title="Change base currency" />
      <QueryContent
        query={query}
        errorTitle="Couldn't load your amounts"
        skeletonHeights={[98, 146, 188]}
      >
        {(summary) =>
          summary ? (
            <ConversionForm key={summary.baseCurrency} summary={summary} />
          ) : (
            <NotFoundState title="Couldn't change to that currency" />
          )
        }
      </QueryContent>
    </Screen>
  );
}
