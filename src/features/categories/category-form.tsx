import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { ActionBar } from '@/components/action-bar';
import { Button } from '@/components/button';
import { CategoryTile } from '@/components/category-tile';
import { useConfirmation } from '@/components/confirm-provider';
import { FieldError } from '@/components/field-error';
import { triggerLightHaptic } from '@/components/haptics';
import { RowGroup } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { Section } from '@/components/section';
import { SegmentedControl } from '@/components/segmented-control';
import { SwitchRow } from '@/components/switch-row';
import { TextField } from '@/components/text-field';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { insertCategory } from '@/database/categories';
import { createFormResolver } from '@/features/data/create-form-resolver';
import { useOperation } from '@/features/data/use-operation';
import { TRANSACTION_TYPE_OPTIONS } from '@/features/transactions/transaction-type-options';
import { hasCategorizedRecords } from '@/lib/categories/category-usage';
import { useRegion } from '@/services/region-provider';

import { type CategoryFormValues, createCategoryFormSchema } from './category-form-schema';
import { createTypeChangeConfirmation } from './category-messages';
import { ColorField } from './color-field';
import { DeleteCategoryButton } from './delete-category-button';
import type { CategoryFormData } from './get-category-form-data';
import { IconField } from './icon-field';
import { saveCategory } from './save-category';

interface CategoryFormProps extends CategoryFormData {
  title: string;
  defaultValues: CategoryFormValues;
}

export function CategoryForm({
  title,
  defaultValues,
  stored,
  otherCategories,
}: CategoryFormProps): ReactNode {
  const region = useRegion();
  const requestConfirmation = useConfirmation();
  const { control, formState, handleSubmit, trigger } = useForm({
    defaultValues,
    resolver: createFormResolver(createCategoryFormSchema({ stored, otherCategories })),
  });
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: colorField } = useController({ control, name: 'colorHex' });
  const { field: iconField } = useController({ control, name: 'icon' });
  const { field: favoriteField } = useController({ control, name: 'isFavorite' });
  const closeScreen = useDiscardGuard(formState.isDirty);

  const save = useOperation({
    operation: async ({ database }, values: CategoryFormValues) => {
      if (stored) await saveCategory(database, { ...values, id: stored.category.id });
      else await insertCategory(database, values);
    },
    errorMessage: "Couldn't save this category. Free up some storage and try again.",
    runsOnce: true,
    // No toast: the previous screen shows the result, and in Quick Add a toast covers the keypad.
    onSuccess: () => {
      triggerLightHaptic();
      closeScreen();
    },
  });

  const submitForm = handleSubmit(async (values) => {
    const convertsRecords =
      stored && values.type !== stored.category.type && hasCategorizedRecords(stored.usage);
    const isConfirmed =
      !convertsRecords || (await requestConfirmation(createTypeChangeConfirmation(stored, region)));
    if (isConfirmed) save.run(values);
  });

  return (
    <>
      <ScreenHeader isModal title={title}>
        {stored && (
          <DeleteCategoryButton
            stored={stored}
            otherCategories={otherCategories}
            onDeleted={closeScreen}
          />
        )}
      </ScreenHeader>
      {/* Outside the scroll view, so that the preview tile and the name's error stay visible. */}
      <View className="px-gutter pb-3">
        <Controller
          control={control}
          name="name"
          render={({ field, fieldState }) => (
            <TextField
              label="Name"
              autoFocus={!stored}
              placeholder={
                typeField.value === 'expense' ? 'Pets, Coffee, Travel' : 'Gifts, Interest'
              }
              returnKeyType="done"
              value={field.value}
              onChangeText={field.onChange}
              errorMessage={fieldState.error?.message}
              leading={
                <View className="-ml-1.5 mr-1 py-2.5">
                  <CategoryTile icon={iconField.value} colorHex={colorField.value} />
                </View>
              }
            />
          )}
        />
      </View>
      <ScreenScrollView bottomPadding={0}>
        <SegmentedControl
          label="Type"
          options={TRANSACTION_TYPE_OPTIONS}
          value={typeField.value}
          onChange={(type) => {
            typeField.onChange(type);
            void trigger('type');
          }}
        />
        <FieldError message={formState.errors.type?.message} />
        <RowGroup>
          <SwitchRow
            icon={Star}
            label="Favourite"
            description="Listed first for new entries"
            value={favoriteField.value}
            onChange={favoriteField.onChange}
          />
        </RowGroup>
        <Section title="Colour">
          <ColorField
            value={colorField.value}
            icon={iconField.value}
            onChange={colorField.onChange}
          />
        </Section>
        <Section title="Icon">
          <IconField
            value={iconField.value}
            colorHex={colorField.value}
            onChange={iconField.onChange}
          />
        </Section>
      </ScreenScrollView>
      <ActionBar>
        {/* The type control may be scrolled out of view. */}
        {formState.isSubmitted && formState.errors.type && (
          <FieldError message="Check the type above" className="text-center" />
        )}
        <Button label="Save category" onPress={submitForm} />
      </ActionBar>
    </>
  );
}
