import { type ReactNode, useState } from 'react';

import { ActionBar } from '@/components/action-bar';
import { Button } from '@/components/button';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { useCloseScreen } from '@/components/use-close-screen';
import { useDiscardGuard } from '@/components/use-discard-guard';
import type { CsvOverrides, CsvTable } from '@/lib/csv/csv-types';
import { formatCount } from '@/lib/text/format-count';
import { useRegion } from '@/services/region-provider';

import { AmbiguityQuestion } from './ambiguity-question';
import { ColumnMappingSheet } from './column-mapping-sheet';
import type { ImportPreview } from './create-import-preview';
import { ImportOptions } from './import-options';
import { ImportRateSheet, RateSection } from './import-rates';
import type { ImportRates } from './plan-import';
import { PreviewNotices } from './preview-notices';
import { PreviewSummary } from './preview-summary';
import { NewCategories, SampleTransactions } from './preview-transactions';
import { SkippedRows } from './skipped-rows';
import type { RateRequirement } from './summarize-import';

interface ImportReviewProps {
  fileName: string;
  table: CsvTable;
  preview: ImportPreview;
  /** preview does not reflect the latest overrides or rates yet. */
  isStale: boolean;
  overrides: CsvOverrides;
  rates: ImportRates;
  onOverridesChange: (overrides: CsvOverrides) => void;
  onRatesChange: (rates: ImportRates) => void;
  onConfirm: () => void;
}

/** The preview of an import, with the controls that correct it. */
export function ImportReview(props: ImportReviewProps): ReactNode {
  const { fileName, table, preview, isStale, overrides, rates } = props;
  const region = useRegion();
  const closeScreen = useCloseScreen();
  const [areColumnsOpen, setAreColumnsOpen] = useState(false);
  const [editedRate, setEditedRate] = useState<RateRequirement | null>(null);
  const missingRates = preview.rateRequirements.filter(({ currency }) => !rates[currency]);
  const transactionCount = preview.newTransactions.length;
  const isCorrected = Object.keys({ ...overrides, ...rates }).length > 0;
  const isAlreadyImported = transactionCount === 0 && preview.duplicates.length > 0;
  const ambiguities = isAlreadyImported && !isCorrected ? [] : preview.ambiguities;
  useDiscardGuard(transactionCount > 0 && isCorrected);

  const openColumns = (): void => setAreColumnsOpen(true);
  const applyChange = (change: CsvOverrides): void =>
    props.onOverridesChange({ ...overrides, ...change });

  function getPrimaryAction(): { label: string; onPress: () => void } {
    const [missingRate] = missingRates;
    if (transactionCount === 0) return { label: 'Close', onPress: closeScreen };
    if (missingRate) {
      return {
        label: `Enter the ${missingRate.currency} rate`,
        onPress: () => setEditedRate(missingRate),
      };
    }
    return {
      label: `Import ${formatCount(transactionCount, 'entry', region)}`,
      onPress: props.onConfirm,
    };
  }

  return (
    <>
      <ScreenScrollView bottomPadding={12}>
        <PreviewSummary
          fileName={fileName}
          preview={preview}
          currenciesWithoutRate={missingRates.map(({ currency }) => currency)}
        />
        {ambiguities.map((ambiguity) => (
          <AmbiguityQuestion
            key={ambiguity.kind}
            ambiguity={ambiguity}
            overrides={overrides}
            onChange={applyChange}
          />
        ))}
        <PreviewNotices preview={preview} onOpenColumns={openColumns} />
        <RateSection requirements={preview.rateRequirements} rates={rates} onEdit={setEditedRate} />
        <SampleTransactions plan={preview} />
        <NewCategories plan={preview} />
        <SkippedRows preview={preview} />
        <ImportOptions
          preview={preview}
          overrides={overrides}
          onChange={applyChange}
          onOpenColumns={openColumns}
        />
      </ScreenScrollView>
      <ActionBar>
        <Button isDisabled={isStale} {...getPrimaryAction()} />
      </ActionBar>

      {areColumnsOpen && (
        <ColumnMappingSheet
          table={table}
          mapping={overrides.mapping ?? preview.mapping}
          onChange={(mapping) => applyChange({ mapping })}
          onClose={() => setAreColumnsOpen(false)}
        />
      )}
      {editedRate && (
        <ImportRateSheet
          requirement={editedRate}
          initialRate={rates[editedRate.currency] ?? preview.lastRates[editedRate.currency] ?? null}
          onSubmit={(rate) => props.onRatesChange({ ...rates, [editedRate.currency]: rate })}
          onClose={() => setEditedRate(null)}
        />
      )}
    </>
  );
}
