import { useConfirmation } from '@/components/confirm-provider';
import { useToast } from '@/components/toast-provider';
import type { Budget } from '@/database/budget-queries';
import { deleteBudget, setBudgetActive } from '@/database/budget-writes';
import { useOperation } from '@/features/data/use-operation';

interface BudgetActions {
  togglePaused: () => void;
  /** Deletes after confirmation. */
  requestDeletion: () => Promise<void>;
}

export function useBudgetActions(
  budget: Budget,
  { onDeleted }: { onDeleted: () => void },
): BudgetActions {
  const { showToast } = useToast();
  const requestConfirmation = useConfirmation();

  const activation = useOperation({
    operation: ({ database }, active: boolean) => setBudgetActive(database, budget.id, active),
    errorMessage: "Couldn't change this budget. Try again.",
    onSuccess: (_result, active) =>
      showToast({ message: active ? 'Budget resumed' : 'Budget paused' }),
  });

  const deletion = useOperation({
    operation: ({ database }) => deleteBudget(database, budget.id),
    errorMessage: "Couldn't delete this budget. Try again.",
    onSuccess: () => {
      showToast({ message: 'Budget deleted' });
      onDeleted();
    },
  });

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this budget?',
      message: "Its limits and history go too, and this can't be undone. Your entries stay.",
      confirmLabel: 'Delete budget',
      isDestructive: true,
    });
    if (isConfirmed) deletion.run();
  }

  return { togglePaused: () => activation.run(!budget.active), requestDeletion };
}
