import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ActionTiles } from '@/components/action-tiles';
import { useConfirmation } from '@/components/confirm-provider';
import { useToast } from '@/components/toast-provider';
import {
  deleteRecurrenceRule,
  findRecurrenceRule,
  type RecurrenceRule,
} from '@/database/recurrence-rules';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { useOperation } from '@/features/data/use-operation';
import { getToday } from '@/lib/dates/local-date';

import { toggleRulePaused } from './toggle-rule-paused';

interface RecurrenceRuleActionsProps {
  /** The rule as it was when the form opened. */
  rule: RecurrenceRule;
  onDeleted: () => void;
}

export function RecurrenceRuleActions({ rule, onDeleted }: RecurrenceRuleActionsProps): ReactNode {
  const { showToast } = useToast();
  const requestConfirmation = useConfirmation();
  const { data: storedRule } = useDatabaseQuery(['recurrence-rule', rule.id], (database) =>
    findRecurrenceRule(database, rule.id),
  );
  const { paused } = storedRule ?? rule;

  const pauseToggle = useOperation({
    operation: ({ database }) => toggleRulePaused(database, rule.id, getToday()),
    errorMessage: "Couldn't change this repeating entry. Try again.",
    onSuccess: () =>
      showToast({ message: paused ? 'Resumed from today' : 'Paused until you resume it' }),
  });

  const deletion = useOperation({
    operation: ({ database }) => deleteRecurrenceRule(database, rule.id),
    errorMessage: "Couldn't delete this repeating entry. Try again.",
    onSuccess: () => {
      showToast({ message: 'Repeating entry deleted' });
      onDeleted();
    },
  });

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this repeating entry?',
      message: 'No more will be added. The entries it has already added stay.',
      confirmLabel: 'Delete repeating entry',
      isDestructive: true,
    });
    if (isConfirmed) deletion.run();
  }

  return (
    <ActionTiles
      actions={[
        {
          icon: paused ? Play : Pause,
          label: paused ? 'Resume' : 'Pause',
          onPress: pauseToggle.run,
        },
        { icon: Trash, label: 'Delete', isDestructive: true, onPress: requestDeletion },
      ]}
    />
  );
}
