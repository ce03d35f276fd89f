import { useEffect } from 'react';

import { useDatabaseQuery } from '@/features/data/use-database-query';
import { useOperation } from '@/features/data/use-operation';
import { getToday } from '@/lib/dates/local-date';
import { useToday } from '@/services/today-provider';
import { useForegroundEffect } from '@/services/use-foreground-effect';

import { createDueTransactions, listDueRules } from './create-due-transactions';

/** Creates due transactions on launch, on a new day, and after any write that makes a rule due. */
export function useDueTransactions(): void {
  const today = useToday();
  const { data: dueRules } = useDatabaseQuery(['due-rules', today], (database) =>
    listDueRules(database, today),
  );
  const { run } = useOperation({
    operation: (context) => createDueTransactions(context, getToday()),
    errorMessage: "Couldn't add a repeating entry. Free up some storage and reopen Tallyslip.",
  });

  // dueRules keeps its identity while its content is equal, so a failure does not loop.
  useEffect(() => {
    if (dueRules?.length) run();
  }, [dueRules, run]);

  // Retries after a failure.
  useForegroundEffect(() => {
    if (dueRules?.length) run();
  });
}
