import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ActionTiles } from '@/components/action-tiles';
import type { Budget } from '@/database/budget-queries';
import { useBudgetActions } from '@/features/budgets/use-budget-actions';

interface BudgetEditorActionsProps {
  budget: Budget;
  onDeleted: () => void;
}

export function BudgetEditorActions({ budget, onDeleted }: BudgetEditorActionsProps): ReactNode {
  const { togglePaused, requestDeletion } = useBudgetActions(budget, { onDeleted });
  return (
    <ActionTiles
      actions={[
        budget.active
          ? { icon: Pause, label: 'Pause', onPress: togglePaused }
          : { icon: Play, label: 'Resume', onPress: togglePaused },
        { icon: Trash, label: 'Delete', isDestructive: true, onPress: requestDeletion },
      ]}
    />
  );
}
