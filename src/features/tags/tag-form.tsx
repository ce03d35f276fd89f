import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as v from 'valibot';

import { ActionBar } from '@/components/action-bar';
import { Button } from '@/components/button';
import { useConfirmation } from '@/components/confirm-provider';
import { triggerLightHaptic } from '@/components/haptics';
import { IconButton } from '@/components/icon-button';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useToast } from '@/components/toast-provider';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { deleteTag, renameTag, type UsedTag } from '@/database/tags';
import { createFormResolver } from '@/features/data/create-form-resolver';
import { useOperation } from '@/features/data/use-operation';
import { normalizeTagName, tagNameSchema } from '@/lib/tags/tag-name';
import { formatUsageCounts } from '@/lib/transactions/format-usage-counts';
import { useRegion } from '@/services/region-provider';

const tagFormSchema = v.object({ name: tagNameSchema });

interface TagFormProps {
  tag: UsedTag;
  allTags: readonly UsedTag[];
}

export function TagForm({ tag, allTags }: TagFormProps): ReactNode {
  const usageText = formatUsageCounts(tag, useRegion());
  const { showToast } = useToast();
  const requestConfirmation = useConfirmation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name: tag.name },
    resolver: createFormResolver(tagFormSchema),
  });
  const { field: nameField, fieldState } = useController({ control, name: 'name' });
  const closeScreen = useDiscardGuard(formState.isDirty);
  const typedName = normalizeTagName(nameField.value);
  const isMerge = allTags.some(({ id, name }) => name === typedName && id !== tag.id);

  function closeWithToast(message: string): void {
    triggerLightHaptic();
    showToast({ message });
    closeScreen();
  }

  const renaming = useOperation({
    operation: ({ database }, name: string) => renameTag(database, tag.id, name),
    errorMessage: "Couldn't rename this tag. Try again.",
    runsOnce: true,
    onSuccess: () => closeWithToast(isMerge ? 'Tags merged' : 'Tag saved'),
  });

  const deletion = useOperation({
    operation: ({ database }) => deleteTag(database, tag.id),
    errorMessage: "Couldn't delete this tag. Try again.",
    runsOnce: true,
    onSuccess: () => closeWithToast('Tag deleted'),
  });

  const submitForm = handleSubmit(async ({ name }) => {
    const isConfirmed =
      !isMerge ||
      (await requestConfirmation({
        title: `Merge #${tag.name} into #${name}?`,
        message: `${usageText} will be tagged #${name} instead. You can't undo this.`,
        confirmLabel: 'Merge tags',
      }));
    if (isConfirmed) renaming.run(name);
  });

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete #${tag.name}?`,
      message: `The tag will come off ${usageText}. No entry is deleted.`,
      confirmLabel: 'Delete tag',
      isDestructive: true,
    });
    if (isConfirmed) deletion.run();
  }

  return (
    <>
      <ScreenHeader isModal title="Edit tag">
        <IconButton
          icon={Trash}
          label="Delete tag"
          color="danger-content"
          onPress={requestDeletion}
        />
      </ScreenHeader>
      <ScreenScrollView>
        <TextField
          label="Name"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          leading={<Text color="content-muted">#</Text>}
          value={nameField.value}
          onChangeText={nameField.onChange}
          onSubmitEditing={() => submitForm()}
          errorMessage={fieldState.error?.message}
        />
        <Text aria-live="polite" variant="secondary" color="content-muted">
          {isMerge
            ? `You already have #${typedName}, so the two tags will become one.`
            : `Used on ${usageText}. To merge it with another tag, give it that tag's name.`}
        </Text>
      </ScreenScrollView>
      <ActionBar>
        <Button label={isMerge ? `Merge into #${typedName}` : 'Save tag'} onPress={submitForm} />
      </ActionBar>
    </>
  );
}
