import { useCallback } from 'react';
import { type FieldErrors, useForm, useWatch } from 'react-hook-form';

import { useDiscardGuard } from '@/components/use-discard-guard';
import { createFormResolver } from '@/features/data/create-form-resolver';
import { useSettings } from '@/features/data/settings-context';
import { useDraftCleanup } from '@/features/receipts/use-draft-cleanup';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

import type { TransactionFormValues } from './form-values';
import { createTransactionFormSchema, type TransactionSubmission } from './transaction-form-schema';

export interface TransactionFormState {
  values: TransactionFormValues;
  /** Empty until the first submission, and updated on each change after it. */
  errors: FieldErrors<TransactionFormValues>;
  getValues: () => TransactionFormValues;
  setValues: (changes: Partial<TransactionFormValues>) => void;
  submit: (onValid: (submission: TransactionSubmission) => void) => void;
  /** Closes the screen without asking to discard changes. */
  close: () => void;
}

export function useTransactionForm(defaultValues: TransactionFormValues): TransactionFormState {
  const { baseCurrency } = useSettings();
  const schema = createTransactionFormSchema({
    baseCurrency,
    today: useToday(),
    region: useRegion(),
  });
  const { control, formState, getValues, handleSubmit, setValue, trigger } = useForm({
    defaultValues,
    resolver: createFormResolver(schema),
    // By default the resolver aborts the schema's pipe at the first invalid field.
    criteriaMode: 'all',
  });
  const { errors, isDirty, isSubmitted } = formState;
  const values = useWatch({ control, compute: (currentValues) => currentValues });
  // A form that starts from a scan holds unsaved work before its first change.
  const close = useDiscardGuard(isDirty || defaultValues.scannedReceipt !== null);
  useDraftCleanup(values.receiptImagePath);

  const setValues = useCallback(
    (changes: Partial<TransactionFormValues>) => {
      for (const [name, value] of Object.entries(changes)) {
        setValue(name as keyof TransactionFormValues, value, { shouldDirty: true });
      }
      // The rules span fields, so every field is validated again.
      if (isSubmitted) void trigger();
    },
    [isSubmitted, setValue, trigger],
  );

  return {
    values,
    errors,
    getValues,
    setValues,
    submit: (onValid) => void handleSubmit((submission) => onValid(submission))(),
    close,
  };
}

export interface FormSheetProps {
  form: TransactionFormState;
  onClose: () => void;
}
