import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { triggerLightHaptic } from '@/components/haptics';
import { useToast } from '@/components/toast-provider';
import { useCloseScreen } from '@/components/use-close-screen';
import { type Operation, useOperation } from '@/features/data/use-operation';
import { formatCount } from '@/lib/text/format-count';
import { useRegion } from '@/services/region-provider';

import { type ImportRequest, importTransactions } from './import-transactions';
import { useImportUndo } from './use-import-undo';

/** Runs an import, then closes the screen and offers Undo. */
export function useImportSubmission(): Operation<ImportRequest> {
  const region = useRegion();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { showToast } = useToast();
  const undo = useImportUndo();
  const hasCommittedRef = useRef(false);

  const submission = useOperation({
    operation: importTransactions,
    errorMessage: "Couldn't import this file. Nothing was added. Try again.",
    runsOnce: true,
    onSuccess: ({ importId, importedCount }) => {
      hasCommittedRef.current = true;
      triggerLightHaptic();
      showToast({
        message: `${formatCount(importedCount, 'entry', region)} imported`,
        action: importId ? { label: 'Undo', onPress: () => undo.run(importId) } : undefined,
      });
      closeScreen();
    },
  });

  // The import holds the database, so no other screen could load until it commits.
  usePreventRemove(submission.isPending, ({ data }) => {
    if (hasCommittedRef.current) navigation.dispatch(data.action);
  });

  return submission;
}
