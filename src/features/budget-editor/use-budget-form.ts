import { type FieldErrors, useForm, type UseFormSetValue, useWatch } from 'react-hook-form';

import { useDiscardGuard } from '@/components/use-discard-guard';
import type { Budget } from '@/database/budget-queries';
import type { BudgetInput } from '@/database/budget-writes';
import { createFormResolver } from '@/features/data/create-form-resolver';
import { useSettings } from '@/features/data/settings-context';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

import {
  type BudgetFormValues,
  createBudgetFormSchema,
  createBudgetFormValues,
  validateLimit,
} from './budget-form-schema';

export interface BudgetFormState {
  values: BudgetFormValues;
  /** Empty until the first submission, and updated on each change after it. */
  errors: FieldErrors<BudgetFormValues>;
  /** undefined while limitText is invalid. */
  limitMinor: number | undefined;
  setField: UseFormSetValue<BudgetFormValues>;
  submit: (onValid: (input: BudgetInput) => void) => void;
  /** Closes the screen without asking to discard changes. */
  close: () => void;
}

/** budget is null for a new one. */
export function useBudgetForm(budget: Budget | null): BudgetFormState {
  const moneyFormat = { baseCurrency: useSettings().baseCurrency, region: useRegion() };
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: createBudgetFormValues(budget, useToday(), moneyFormat),
    resolver: createFormResolver(createBudgetFormSchema(moneyFormat)),
  });
  const { errors, isDirty, isSubmitted } = formState;
  const values = useWatch({ control, compute: (currentValues) => currentValues });

  return {
    values,
    errors,
    limitMinor: validateLimit(values.limitText, moneyFormat).amountMinor,
    setField: (name, value) =>
      setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted }),
    submit: (onValid) => void handleSubmit((input) => onValid(input))(),
    close: useDiscardGuard(isDirty),
  };
}
