import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { triggerLightHaptic } from '@/components/haptics';
import { useToast } from '@/components/toast-provider';
import type { RecurrenceRule } from '@/database/recurrence-rules';
import { useOperation } from '@/features/data/use-operation';
import { createFormValues } from '@/features/transaction-form/form-values';
import { TransactionForm } from '@/features/transaction-form/transaction-form';
import {
  type FormChoices,
  TransactionFormLoader,
} from '@/features/transaction-form/transaction-form-loader';
import type { TransactionSubmission } from '@/features/transaction-form/transaction-form-schema';
import { useTransactionForm } from '@/features/transaction-form/use-transaction-form';
import { getToday } from '@/lib/dates/local-date';
import { combineDateAndTime } from '@/lib/dates/offset-date-time';

import { findEditableRule, saveRecurrenceRule } from './edit-recurrence-rule';
import { RecurrenceRuleActions } from './recurrence-rule-actions';

export function EditRecurrenceRuleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <TransactionFormLoader
      sourceKey={['recurrence-rule', id]}
      loadSource={(database) => findEditableRule(database, id, getToday())}
    >
      {(rule, choices) => <RecurrenceRuleForm rule={rule} choices={choices} />}
    </TransactionFormLoader>
  );
}

function RecurrenceRuleForm({
  rule,
  choices,
}: {
  rule: RecurrenceRule;
  choices: FormChoices;
}): ReactNode {
  const { showToast } = useToast();
  const form = useTransactionForm({
    ...createFormValues({
      ...rule,
      rateToBase: choices.lastRates[rule.currency] ?? '1',
      occurredAt: combineDateAndTime(rule.nextDate, rule.localTime),
      receiptImagePath: null,
    }),
    recurrence: { frequency: rule.frequency, endDate: rule.endDate },
  });

  const update = useOperation({
    operation: ({ database }, { input, recurrence }: TransactionSubmission) =>
      saveRecurrenceRule(
        database,
        { initialRule: rule, input, options: recurrence ?? rule },
        getToday(),
      ),
    errorMessage: "Couldn't save this repeating entry. Free up some storage and try again.",
    runsOnce: true,
    onSuccess: () => {
      triggerLightHaptic();
      showToast({ message: 'Saved. Past entries stay as they were.' });
      form.close();
    },
  });

  return (
    <TransactionForm form={form} choices={choices} subject="recurrenceRule" onSubmit={update.run}>
      <RecurrenceRuleActions rule={rule} onDeleted={form.close} />
    </TransactionForm>
  );
}
