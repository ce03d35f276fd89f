import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionBar } from '@/components/action-bar';
import { Button } from '@/components/button';
import { triggerLightHaptic } from '@/components/haptics';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useToast } from '@/components/toast-provider';
import type { Budget } from '@/database/budget-queries';
import type { BudgetInput } from '@/database/budget-writes';
import type { Category } from '@/database/categories';
import { PERIOD_LABELS } from '@/features/budgets/budget-labels';
import { useMoneyFormatter } from '@/features/data/use-money-formatter';
import { useOperation } from '@/features/data/use-operation';
import { BUDGET_PERIOD_UNITS, BUDGET_PERIODS } from '@/lib/budgets/budget-period';

import { BudgetEditorActions } from './budget-editor-actions';
import { CategoriesField } from './categories-field';
import { ChangeNotice } from './change-notice';
import { FieldGroup } from './field-group';
import { LimitField } from './limit-field';
import { saveBudget } from './save-budget';
import { ThresholdField } from './threshold-field';
import { useBudgetForm } from './use-budget-form';

const PERIOD_OPTIONS = BUDGET_PERIODS.map((value) => ({ value, label: PERIOD_LABELS[value] }));

interface BudgetFormProps {
  /** null for a new budget. */
  budget: Budget | null;
  categories: readonly Category[];
}

export function BudgetForm({ budget, categories }: BudgetFormProps): ReactNode {
  const { showToast } = useToast();
  const formatBaseMoney = useMoneyFormatter();
  const form = useBudgetForm(budget);
  const { values, errors, limitMinor } = form;
  const saveLabel =
    limitMinor === undefined
      ? 'Save budget'
      : `Save ${formatBaseMoney(limitMinor)} a ${BUDGET_PERIOD_UNITS[values.period]}`;

  /** Also leaves the History screen below the editor, whose budget has ended or been deleted. */
  function returnToBudgets(): void {
    form.close();
    router.dismissTo('/budgets');
  }

  const saving = useOperation({
    operation: ({ database }, input: BudgetInput) =>
      saveBudget(database, { id: budget?.id, input }),
    errorMessage: "Couldn't save this budget. Free up some storage and try again.",
    runsOnce: true,
    onSuccess: (savedId) => {
      triggerLightHaptic();
      showToast({ message: 'Budget saved' });
      if (budget && savedId !== budget.id) returnToBudgets();
      else form.close();
    },
  });

  return (
    <>
      <ScreenHeader isModal title={budget ? 'Edit budget' : 'New budget'} />
      <ScreenScrollView bottomPadding={12}>
        <FieldGroup>
          <TextField
            label="Name"
            value={values.name}
            onChangeText={(text) => form.setField('name', text)}
            errorMessage={errors.name?.message}
            placeholder="Everyday spending"
            returnKeyType="done"
          />
        </FieldGroup>
        <CategoriesField
          form={form}
          categories={categories.filter(({ type }) => type === 'expense')}
        />
        <FieldGroup label="Period">
          <SegmentedControl
            label="Period"
            options={PERIOD_OPTIONS}
            value={values.period}
            onChange={(period) => form.setField('period', period)}
          />
          {budget && <ChangeNotice budget={budget} selectedPeriod={values.period} />}
        </FieldGroup>
        <LimitField form={form} />
        <ThresholdField form={form} />
        {budget && <BudgetEditorActions budget={budget} onDeleted={returnToBudgets} />}
      </ScreenScrollView>
      <ActionBar>
        {/* The field with the error may be scrolled out of view. */}
        {Object.keys(errors).length > 0 && (
          <Text variant="secondary" color="danger-content" className="text-center">
            Check the marked fields above
          </Text>
        )}
        <Button label={saveLabel} onPress={() => form.submit(saving.run)} />
      </ActionBar>
    </>
  );
}
