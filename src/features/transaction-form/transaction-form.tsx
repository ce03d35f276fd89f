import { type PropsWithChildren, type ReactNode, useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { ScreenHeader } from '@/components/screen-header';
import { SegmentedControl } from '@/components/segmented-control';
import { useIsShortScreen } from '@/components/use-is-short-screen';
import { useSettings } from '@/features/data/settings-context';
import { TRANSACTION_TYPE_OPTIONS } from '@/features/transactions/transaction-type-options';
import { formatMoney } from '@/lib/money/format-money';
import { useRegion } from '@/services/region-provider';

import { AmountKeypad } from './amount-keypad';
import { CategoryField } from './category-field';
import { FormFields } from './form-fields';
import { type FormSheetName, FormSheets } from './form-sheets';
import type { FormSubject } from './form-subject';
import type { TransactionFormValues } from './form-values';
import { ReceiptHeaderButton } from './receipt-controls';
import { CategoryHint, ScanBanner } from './scan-hints';
import type { FormChoices } from './transaction-form-loader';
import type { TransactionSubmission } from './transaction-form-schema';
import type { TransactionFormState } from './use-transaction-form';
import { validateAmount } from './validate-amount';

interface TransactionFormProps extends PropsWithChildren {
  form: TransactionFormState;
  choices: FormChoices;
  subject: FormSubject;
  onSubmit: (submission: TransactionSubmission) => void;
}

/** The form of Quick Add, Edit and the recurrence rule editor. children follow the fields. */
export function TransactionForm({
  form,
  choices,
  subject,
  onSubmit,
  children,
}: TransactionFormProps): ReactNode {
  const { values, errors, setValues } = form;
  const insets = useSafeAreaInsets();
  const [openSheet, setOpenSheet] = useState<FormSheetName | null>(null);
  const [isKeypadVisible, setIsKeypadVisible] = useState(values.amountExpression === '');
  const isShortScreen = useIsShortScreen();
  const isCompact = isShortScreen && isKeypadVisible;
  // A scan's hints take the room of the rows, as the keypad does.
  const areFieldsCompact = isCompact || (isShortScreen && values.scannedReceipt !== null);
  const saveLabel = useSaveLabel(values);
  const selectCategory = useCallback(
    (categoryId: string) => setValues({ categoryId, isCategorySuggested: false }),
    [setValues],
  );

  function handleSave(): void {
    // Choosing a new currency asks for its rate at once. A scanned one has not asked yet.
    if (values.scannedReceipt && values.rateToBase === null) setOpenSheet('rate');
    else form.submit(onSubmit);
  }

  return (
    <>
      <ScreenHeader isModal>
        <View className="flex-1 items-center">
          <View className="w-full max-w-[208px]">
            <SegmentedControl
              label="Type"
              options={TRANSACTION_TYPE_OPTIONS}
              value={values.type}
              onChange={(type) => setValues({ type, categoryId: null })}
            />
          </View>
        </View>
        <View className="w-12">
          {subject !== 'recurrenceRule' && (
            <ReceiptHeaderButton
              fileName={values.receiptImagePath}
              hasReceiptRow={!areFieldsCompact && !isKeypadVisible}
              onOpen={setOpenSheet}
            />
          )}
        </View>
      </ScreenHeader>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-3 px-gutter">
        <ScanBanner values={values} isKeypadVisible={isKeypadVisible} />
        <FormFields
          form={form}
          subject={subject}
          isCompact={areFieldsCompact}
          isKeypadVisible={isKeypadVisible}
          onAmountPress={() => setIsKeypadVisible(true)}
          onOpenSheet={setOpenSheet}
        />
        {children}
      </ScrollView>
      <View
        className={`px-gutter ${isCompact ? 'gap-1.5 pt-0.5' : 'gap-2.5 pt-2.5'}`}
        style={{ paddingBottom: insets.bottom + 14 }}
      >
        <FieldError message={errors.categoryId?.message} className="-mb-1" />
        {!isCompact && <CategoryHint values={values} categories={choices.categories} />}
        <CategoryField
          categories={choices.categories}
          type={values.type}
          selectedId={values.categoryId}
          onChange={selectCategory}
        />
        {isKeypadVisible && <AmountKeypad form={form} isCompact={isCompact} />}
        <Button label={saveLabel} onPress={handleSave} className="mt-0.5" />
      </View>
      <FormSheets
        form={form}
        subject={subject}
        lastRates={choices.lastRates}
        openSheet={openSheet}
        onOpenSheetChange={setOpenSheet}
        onReceiptAttached={() => setIsKeypadVisible(form.getValues().amountExpression === '')}
      />
    </>
  );
}

function useSaveLabel(values: TransactionFormValues): string {
  const region = useRegion();
  const showCode = values.currency !== useSettings().baseCurrency;
  const { amountMinor } = validateAmount(values, region);
  return amountMinor === undefined
    ? 'Save'
    : `Save ${formatMoney(amountMinor, values.currency, region, { showCode })}`;
}
