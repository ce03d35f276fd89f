import { useToast } from '@/components/toast-provider';
import { type Operation, useOperation } from '@/features/data/use-operation';

import { undoImport } from './undo-import';

/** The operation takes an import's id. */
export function useImportUndo(): Operation<string> {
  const { showToast } = useToast();
  return useOperation({
    operation: undoImport,
    errorMessage: "Couldn't undo the import. Nothing was removed. Try again.",
    onSuccess: () => showToast({ message: 'Import undone' }),
  });
}
