import type { ReactNode } from 'react';

import type { LastRates } from '@/database/last-rates';
import { CurrencySheet } from '@/features/currencies/currency-sheet';
import { useSettings } from '@/features/data/settings-context';

import { DateSheet } from './date-sheet';
import type { FormSubject } from './form-subject';
import { NoteSheet } from './note-sheet';
import { RateSheet } from './rate-sheet';
import { TagsSheet } from './tags-sheet';
import type { TransactionFormState } from './use-transaction-form';

export type FormSheetName = 'date' | 'currency' | 'rate' | 'note' | 'tags';

interface FormSheetsProps {
  form: TransactionFormState;
  subject: FormSubject;
  lastRates: LastRates;
  openSheet: FormSheetName | null;
  onOpenSheetChange: (sheet: FormSheetName | null) => void;
}

export function FormSheets({
  form,
  subject,
  lastRates,
  openSheet,
  onOpenSheetChange,
}: FormSheetsProps): ReactNode {
  const { baseCurrency } = useSettings();
  const closeSheet = (): void => onOpenSheetChange(null);

  function changeCurrency(currency: string): void {
    const rateToBase = currency === baseCurrency ? '1' : (lastRates[currency] ?? null);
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
    case null:
      return null;
  }
}
