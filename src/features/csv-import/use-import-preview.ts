import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDatabase } from '@/features/data/database-context';
import { useSettings } from '@/features/data/settings-context';
import type { ProgressListener } from '@/lib/async/process-in-chunks';
import type { CsvOverrides, CsvTable } from '@/lib/csv/csv-types';
import { useRegion } from '@/services/region-provider';
import { useServices } from '@/services/services-context';

import { createImportPreview, type ImportPreview } from './create-import-preview';
import { consumePickedFile } from './picked-file';
import type { ImportRates } from './plan-import';

interface PreviewInput {
  /** Identifies table in the query key. */
  cacheId: string;
  table: CsvTable;
  overrides: CsvOverrides;
  rates: ImportRates;
  onProgress: ProgressListener;
}

// A result can hold 200,000 rows: it is neither reloaded on invalidation nor compared deeply.
const LARGE_QUERY_OPTIONS = { staleTime: 'static', structuralSharing: false } as const;

export function usePickedTable(
  cacheId: string,
  onProgress: ProgressListener,
): UseQueryResult<CsvTable | null> {
  const { fileStorage } = useServices();
  return useQuery({
    queryKey: ['csv-table', cacheId],
    queryFn: () => consumePickedFile(fileStorage, cacheId, onProgress),
    ...LARGE_QUERY_OPTIONS,
  });
}

export function useImportPreview(input: PreviewInput): UseQueryResult<ImportPreview> {
  const { cacheId, table, overrides, rates, onProgress } = input;
  const database = useDatabase();
  const { baseCurrency } = useSettings();
  const { locale, decimalSeparator } = useRegion();
  const options = { locale, decimalSeparator, baseCurrency, overrides };
  return useQuery({
    queryKey: ['import-preview', cacheId, options, rates],
    queryFn: () => createImportPreview(database, table, { ...options, onProgress }, rates),
    placeholderData: keepPreviousData,
    ...LARGE_QUERY_OPTIONS,
  });
}
