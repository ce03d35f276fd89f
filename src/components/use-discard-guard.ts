import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { useConfirmation } from './confirm-provider';
import { useToast } from './toast-provider';
import { useCloseScreen } from './use-close-screen';

/**
 * Asks for confirmation before a button, a swipe or Android Back leaves a form with unsaved
 * changes. Returns a function that closes the screen without asking, for use after a save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const closeScreen = useCloseScreen();
  const isBypassedRef = useRef(false);
  const { dismissSuccessToast } = useToast();

  // An earlier screen's toast would cover the form, and its action could lead away from it.
  useEffect(() => dismissSuccessToast(), [dismissSuccessToast]);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isBypassedRef.current ||
      (await requestConfirmation({
        title: 'Discard changes?',
        message: "What you entered here hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return () => {
    isBypassedRef.current = true;
    closeScreen();
  };
}
