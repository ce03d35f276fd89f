import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Hash from 'lucide-react-native/icons/hash';
import PencilLine from 'lucide-react-native/icons/pencil-line';

import { useSettings } from '@/features/data/settings-context';
import { findInverseQuote } from '@/lib/money/conversion';
import { formatDecimalInput } from '@/lib/money/parse-decimal-input';
import { useRegion } from '@/services/region-provider';

import type { FormSheetName } from './form-sheets';
import type { FormSubject } from './form-subject';
import type { TransactionFormState } from './use-transaction-form';

/** An optional field that is a row, or a chip on a short screen, and is edited in a sheet. */
export interface DetailField {
  sheet: FormSheetName;
  icon: LucideIcon;
  label: string;
  value: string;
  errorMessage?: string;
}

export function useDetailFields(
  { values, errors }: TransactionFormState,
  subject: FormSubject,
): DetailField[] {
  const region = useRegion();
  const { baseCurrency } = useSettings();
  const { currency, rateToBase } = values;

  const fields: DetailField[] = [
    {
      sheet: 'note',
      icon: PencilLine,
      label: 'Note',
      value: values.note.trim(),
      errorMessage: errors.note?.message,
    },
    {
      sheet: 'tags',
      icon: Hash,
      label: 'Tags',
      value: values.tagNames.map((name) => `#${name}`).join(' '),
    },
  ];
  if (currency === baseCurrency || subject === 'recurrenceRule') return fields;

  function formatRate(rate: string): string {
    const inverseQuote = findInverseQuote(rate);
    return inverseQuote
      ? `1 ${baseCurrency} = ${formatDecimalInput(inverseQuote, region)} ${currency}`
      : `1 ${currency} = ${formatDecimalInput(rate, region)} ${baseCurrency}`;
  }

  const rateField: DetailField = {
    sheet: 'rate',
    icon: ArrowLeftRight,
    label: 'Rate',
    value: rateToBase ? formatRate(rateToBase) : '',
    errorMessage: errors.rateToBase?.message,
  };
  return [rateField, ...fields];
}
