import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { CategoryTile } from '@/components/category-tile';
import { useConfirmation } from '@/components/confirm-provider';
import { IconButton } from '@/components/icon-button';
import { OptionRow } from '@/components/option-row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast-provider';
import { type Category, setCategoryDeleted } from '@/database/categories';
import { useOperation } from '@/features/data/use-operation';
import { isReplacementRequired } from '@/lib/categories/category-usage';
import { useRegion } from '@/services/region-provider';

import {
  createDeletionConfirmation,
  formatLastOfTypeReason,
  formatReplacementPrompt,
} from './category-messages';
import { deleteCategory } from './delete-category';
import type { StoredCategory } from './get-category-form-data';

interface DeleteCategoryButtonProps {
  stored: StoredCategory;
  otherCategories: readonly Category[];
  onDeleted: () => void;
}

/** Deletes an unused category at once, with Undo. A used one requires a replacement first. */
export function DeleteCategoryButton({
  stored,
  otherCategories,
  onDeleted,
}: DeleteCategoryButtonProps): ReactNode {
  const { category, usage } = stored;
  const region = useRegion();
  const { showToast } = useToast();
  const requestConfirmation = useConfirmation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const replacements = otherCategories.filter(({ type }) => type === category.type);

  const restoration = useOperation({
    operation: ({ database }) => setCategoryDeleted(database, category.id, false),
    errorMessage: `Couldn't bring back ${category.name}. Add it again.`,
  });

  const deletion = useOperation({
    operation: ({ database }, replacementId: string | null) =>
      deleteCategory(database, category.id, replacementId),
    errorMessage: `Couldn't delete ${category.name}, so nothing was moved. Try again.`,
    runsOnce: true,
    onSuccess: (_result, replacementId) => {
      showToast({
        message: `${category.name} deleted`,
        action: replacementId === null ? { label: 'Undo', onPress: restoration.run } : undefined,
      });
      onDeleted();
    },
  });

  function requestDeletion(): void {
    if (usage.isLastOfType) {
      const message = `Couldn't delete ${category.name}. ${formatLastOfTypeReason(category)}`;
      showToast({ message, isError: true });
    } else if (isReplacementRequired(usage)) {
      setIsSheetOpen(true);
    } else {
      deletion.run(null);
    }
  }

  async function confirmReplacement(replacement: Category): Promise<void> {
    setIsSheetOpen(false);
    const isConfirmed = await requestConfirmation(
      createDeletionConfirmation(stored, replacement, region),
    );
    if (isConfirmed) deletion.run(replacement.id);
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label="Delete category"
        color="danger-content"
        onPress={requestDeletion}
      />
      {isSheetOpen && (
        <Sheet title={`${category.name} is in use`} onClose={() => setIsSheetOpen(false)}>
          <Text color="content-muted">{formatReplacementPrompt(usage, region)}</Text>
          <RowGroup inset="tile">
            {replacements.map((replacement) => (
              <OptionRow
                key={replacement.id}
                label={replacement.name}
                leading={<CategoryTile icon={replacement.icon} colorHex={replacement.colorHex} />}
                isSelected={false}
                onPress={() => confirmReplacement(replacement)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
