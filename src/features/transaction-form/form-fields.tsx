import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Repeat from 'lucide-react-native/icons/repeat';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, type ChipTone } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { DetailRow } from '@/components/detail-row';
import { FieldError } from '@/components/field-error';
import { RowGroup } from '@/components/row-group';
import { FREQUENCY_LABELS } from '@/features/recurrence/frequency-labels';
import { formatRelativeDate } from '@/lib/dates/format-date';
import type { LocalDate } from '@/lib/dates/local-date';
import { getDatePart } from '@/lib/dates/offset-date-time';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

import { AmountField } from './amount-field';
import type { FormSheetName } from './form-sheets';
import type { FormSubject } from './form-subject';
import { ReceiptRow } from './receipt-controls';
import { AlternativeTotals } from './scan-hints';
import { useDetailFields } from './use-detail-fields';
import type { TransactionFormState } from './use-transaction-form';

interface FormFieldsProps {
  form: TransactionFormState;
  subject: FormSubject;
  /** Shows the optional fields as chips beside the date, in place of rows. */
  isCompact: boolean;
  /** The keypad takes the room of the receipt row and the alternative totals. */
  isKeypadVisible: boolean;
  onAmountPress: () => void;
  onOpenSheet: (sheet: FormSheetName) => void;
}

/** The amount and the optional fields: everything above the category chips. */
export function FormFields(props: FormFieldsProps): ReactNode {
  const { form, subject, isCompact, isKeypadVisible, onAmountPress, onOpenSheet } = props;
  const detailFields = useDetailFields(form, subject);
  const dateError = form.errors.occurredAt?.message;
  const alternativeTotals = !isKeypadVisible && <AlternativeTotals form={form} />;

  if (isCompact) {
    return (
      <View className="grow gap-1">
        <View className="grow justify-center">
          <AmountField form={form} onPress={onAmountPress} />
        </View>
        {alternativeTotals}
        <FieldError
          message={dateError ?? detailFields.find((field) => field.errorMessage)?.errorMessage}
        />
        <ChipRow>
          <DateAndCurrencyChips {...props} />
          {detailFields.map(({ sheet, icon, label, value, errorMessage }) => (
            <Chip
              key={sheet}
              icon={value ? undefined : icon}
              label={value || label}
              accessibilityLabel={value ? `${label}, ${value}` : label}
              tone={errorMessage ? 'danger' : 'neutral'}
              onPress={() => onOpenSheet(sheet)}
            />
          ))}
        </ChipRow>
      </View>
    );
  }

  return (
    <>
      <View className="grow justify-center gap-2 py-1">
        <AmountField form={form} onPress={onAmountPress} />
        <View className="flex-row flex-wrap justify-center gap-2">
          <DateAndCurrencyChips {...props} />
        </View>
        <FieldError message={dateError} className="text-center" />
      </View>
      {alternativeTotals}
      <RowGroup>
        {detailFields.map(({ sheet, label, value, errorMessage }) => (
          <View key={sheet}>
            <DetailRow label={label} value={value} onPress={() => onOpenSheet(sheet)} />
            <FieldError message={errorMessage} className="px-4 pb-2" />
          </View>
        ))}
        {!isKeypadVisible && subject !== 'recurrenceRule' && (
          <ReceiptRow fileName={form.values.receiptImagePath} onOpen={onOpenSheet} />
        )}
      </RowGroup>
    </>
  );
}

/** A scanned date other than today is highlighted, because a misread one is easy to overlook. */
function getDateTone({ values, errors }: TransactionFormState, today: LocalDate): ChipTone {
  if (errors.occurredAt) return 'danger';
  const { occurredAt, scannedReceipt, prefilledValues } = values;
  const isScanned = scannedReceipt !== null && occurredAt === prefilledValues.occurredAt;
  return isScanned && getDatePart(occurredAt) !== today ? 'warning' : 'neutral';
}

function DateAndCurrencyChips({ form, subject, onOpenSheet }: FormFieldsProps): ReactNode {
  const { occurredAt, recurrence, currency } = form.values;
  const today = useToday();
  const dateTone = getDateTone(form, today);
  const dateText = formatRelativeDate(getDatePart(occurredAt), today, useRegion());
  const dateLabel = recurrence
    ? `${dateText}, ${FREQUENCY_LABELS[recurrence.frequency].toLowerCase()}`
    : dateText;

  return (
    <>
      <Chip
        icon={recurrence || subject === 'occurrence' ? Repeat : Calendar}
        label={dateLabel}
        trailingIcon={dateTone === 'warning' ? ScanText : undefined}
        accessibilityLabel={`Date, ${dateLabel}`}
        tone={dateTone}
        onPress={() => onOpenSheet('date')}
      />
      {subject !== 'recurrenceRule' && (
        <Chip
          label={currency}
          accessibilityLabel={`Currency, ${currency}`}
          trailingIcon={ChevronDown}
          onPress={() => onOpenSheet('currency')}
        />
      )}
    </>
  );
}
