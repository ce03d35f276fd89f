import type { BottomSheetModal, BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { type RefObject, useEffect, useRef } from 'react';

import { ANIMATION_DURATION_MS } from '@/theme/tokens';

export const SHARED_MODAL_PROPS: Partial<BottomSheetModalProps> = {
  // When the modal itself is accessible, iOS hides its content from VoiceOver.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  stackBehavior: 'push',
  animationConfigs: { duration: ANIMATION_DURATION_MS },
};

/** Returns a ref that keeps a BottomSheetModal presented while the caller is mounted. */
export function usePresentedModal(): RefObject<BottomSheetModal | null> {
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    const modal = modalRef.current;
    modal?.present();
    // The library's own close on unmount can be cancelled by the keyboard hiding; dismiss cannot.
    return () => modal?.dismiss();
  }, []);

  return modalRef;
}
