import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ActionTiles } from '@/components/action-tiles';
import { Banner } from '@/components/banner';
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

import { setRulePaused } from './edit-recurrence-rule';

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
  const { paused, hasEnded } = storedRule ?? rule;

  const pauseChange = useOperation({
    operation: ({ database }, shouldPause: boolean) =>
      setRulePaused(database, { id: rule.id, paused: shouldPause }, getToday()),
    errorMessage: "Couldn't change this repeating entry. Try again.",
    onSuccess: (_result, isPaused) =>
      showToast({ message: isPaused ? 'Paused until you resume it' : 'Resumed from today' }),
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
    <>
      {hasEnded && (
        <Banner
          icon={CalendarOff}
          tone="neutral"
          title="This has stopped repeating"
          message="To restart it, tap the date and change its last day."
        />
      )}
      <ActionTiles
        actions={[
          {
            icon: paused ? Play : Pause,
            label: paused ? 'Resume' : 'Pause',
            onPress: () => pauseChange.run(!paused),
          },
          { icon: Trash, label: 'Delete', isDestructive: true, onPress: requestDeletion },
        ]}
      />
    </>
  );
}
