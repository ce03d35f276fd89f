import { router } from 'expo-router';

import { triggerLightHaptic } from '@/components/haptics';
import type { ToastOptions } from '@/components/toast';
import { useToast } from '@/components/toast-provider';
import { useOperation } from '@/features/data/use-operation';
import {
  saveTransaction,
  type SaveTransactionRequest,
} from '@/features/transactions/save-transaction';
import { formatShortDate } from '@/lib/dates/format-date';
import type { LocalDate } from '@/lib/dates/local-date';
import { getDatePart } from '@/lib/dates/offset-date-time';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

export function useSaveTransaction({
  onSaved,
}: {
  onSaved: () => void;
}): (request: SaveTransactionRequest) => void {
  const region = useRegion();
  const today = useToday();
  const { showToast } = useToast();

  function createSavedToast(date: LocalDate): ToastOptions {
    if (date === today) return { message: 'Entry saved' };
    return {
      message: `Entry saved for ${formatShortDate(date, today, region)}`,
      action: {
        label: 'View',
        onPress: () =>
          router.navigate({ pathname: '/transaction-list', params: { period: 'day', date } }),
      },
    };
  }

  const { run } = useOperation({
    operation: saveTransaction,
    errorMessage: "Couldn't save this entry. Free up some storage and try again.",
    runsOnce: true,
    onSuccess: (_id, { input }) => {
      triggerLightHaptic();
      showToast(createSavedToast(getDatePart(input.occurredAt)));
      onSaved();
    },
  });
  return run;
}
