import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import * as v from 'valibot';

import { ErrorState } from '@/components/error-state';
import { NotFoundState } from '@/components/not-found-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { CACHE_ID_PATTERN } from '@/features/import-export/csv-cache';
import { useProgressPct } from '@/features/import-export/use-progress-pct';
import type { CsvOverrides, CsvTable } from '@/lib/csv/csv-types';
import { formatCount } from '@/lib/text/format-count';
import { useRegion } from '@/services/region-provider';

import { ImportProgress } from './import-progress';
import { ImportRefusal } from './import-refusal';
import { ImportReview } from './import-review';
import type { PickedFile } from './picked-file';
import type { ImportRates } from './plan-import';
import { useImportPreview, usePickedTable } from './use-import-preview';
import { useImportSubmission } from './use-import-submission';

const paramsSchema = v.fallback(
  v.nullable(
    v.object({
      cacheId: v.pipe(v.string(), v.regex(CACHE_ID_PATTERN)),
      fileName: v.fallback(v.string(), 'CSV file'),
    }),
  ),
  null,
);

const NOT_FOUND_TITLE = "Couldn't find this file";

export function ImportScreen(): ReactNode {
  const file = v.parse(paramsSchema, useLocalSearchParams());
  return (
    <Screen>
      <ScreenHeader title="Import" />
      {file ? (
        <FileImport key={file.cacheId} {...file} />
      ) : (
        <NotFoundState title={NOT_FOUND_TITLE} />
      )}
    </Screen>
  );
}

function FileImport(file: PickedFile): ReactNode {
  const [progressPct, setProgress] = useProgressPct();
  const { data: table, error } = usePickedTable(file.cacheId, setProgress);

  if (error) return <ImportRefusal error={error} />;
  if (table === null) return <NotFoundState title={NOT_FOUND_TITLE} />;
  if (table) return <TableImport {...file} table={table} />;
  return (
    <ImportProgress title="Reading your file" message={file.fileName} progressPct={progressPct} />
  );
}

function TableImport({ cacheId, fileName, table }: PickedFile & { table: CsvTable }): ReactNode {
  const region = useRegion();
  const [overrides, setOverrides] = useState<CsvOverrides>({});
  const [rates, setRates] = useState<ImportRates>({});
  const [progressPct, onProgress] = useProgressPct();
  const query = useImportPreview({ cacheId, table, overrides, rates, onProgress });
  const submission = useImportSubmission();
  const preview = query.data;

  if (query.isError) {
    return (
      <ScreenScrollView>
        <ErrorState title="Couldn't check this file" onRetry={query.refetch} />
      </ScreenScrollView>
    );
  }
  if (!preview) {
    return (
      <ImportProgress title="Checking the rows" message={fileName} progressPct={progressPct} />
    );
  }
  if (submission.isPending) {
    return (
      <ImportProgress
        title={`Importing ${formatCount(preview.newTransactions.length, 'entry', region)}`}
        message="Keep Tallyslip open. If it closes first, nothing is added."
        progressPct={progressPct}
      />
    );
  }
  return (
    <ImportReview
      fileName={fileName}
      table={table}
      preview={preview}
      isStale={query.isPlaceholderData}
      overrides={overrides}
      rates={rates}
      onOverridesChange={setOverrides}
      onRatesChange={setRates}
      onConfirm={() => {
        onProgress(0);
        submission.run({ fileName, transactions: preview.transactions, rates, onProgress });
      }}
    />
  );
}
