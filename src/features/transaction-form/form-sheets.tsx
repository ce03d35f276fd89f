import { type ReactNode, useRef } from 'react';

import type { LastRates } from '@/database/last-rates';
import { CurrencySheet } from '@/features/currencies/currency-sheet';
import { useSettings } from '@/features/data/settings-context';

import { DateSheet } from './date-sheet';
import type { FormSubject } from './form-subject';
import { getDefaultRate } from './form-values';
import { NoteSheet } from './note-sheet';
import { RateSheet } from './rate-sheet';
import { ReceiptOverlay, type ReceiptOverlayName } from './receipt-overlay';
import { TagsSheet } from './tags-sheet';
import type { TransactionFormState } from './use-transaction-form';

export type FormSheetName = 'date' | 'currency' | 'rate' | 'note' | 'tags' | ReceiptOverlayName;

interface FormSheetsProps {
  form: TransactionFormState;
  subject: FormSubject;
  lastRates: LastRates;
  openSheet: FormSheetName | null;
  onOpenSheetChange: (sheet: FormSheetName | null) => void;
  onReceiptAttached: () => void;
}

export function FormSheets({
  form,
  subject,
  lastRates,
  openSheet,
  onOpenSheetChange,
  onReceiptAttached,
}: FormSheetsProps): ReactNode {
  const { baseCurrency } = useSettings();
  const closeSheet = (): void => onOpenSheetChange(null);
  // The rate that each currency had in this form, which a switch back to that currency restores.
  const formRatesRef = useRef<Record<string, string | null>>({});

  function changeCurrency(currency: string): void {
    formRatesRef.current[form.values.currency] = form.values.rateToBase;
    const rateToBase =
      formRatesRef.current[currency] ?? getDefaultRate(currency, baseCurrency, lastRates);
    form.setValues({ currency, rateToBase });
    if (rateToBase === null) onOpenSheetChange('rate');
  }

  switch (openSheet) {
    case 'date':
      return <DateSheet form={form} subject={subject} onClose={closeSheet} />;
    case 'currency':
      return (
        <CurrencySheet
          value={form.values.currency}
          preferredCurrencies={[baseCurrency, ...Object.keys(lastRates)]}
          onChange={changeCurrency}
          onClose={closeSheet}
        />
      );
    case 'rate':
      return <RateSheet form={form} onClose={closeSheet} />;
    case 'note':
      return <NoteSheet form={form} onClose={closeSheet} />;
    case 'tags':
      return <TagsSheet form={form} onClose={closeSheet} />;
    case 'scanner':
    case 'viewer':
      return (
        <ReceiptOverlay
          form={form}
          name={openSheet}
          onReplace={() => onOpenSheetChange('scanner')}
          onAttached={onReceiptAttached}
          onClose={closeSheet}
        />
      );
    case null:
      return null;
  }
}
