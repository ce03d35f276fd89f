import { BottomSheetModal } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';

import { OverlayContent, useOverlay } from './overlay-stack';
import { SHARED_MODAL_PROPS, usePresentedModal } from './use-presented-modal';

const SNAP_POINTS = ['100%'];

/**
 * Covers the screen while it is mounted, for a step that returns a result to the screen below.
 * Children render in a portal, as a Sheet's do, and bring their own background and close button.
 */
export function FullScreenOverlay({
  onClose,
  children,
}: PropsWithChildren<{ onClose: () => void }>): ReactNode {
  const isTopmost = useOverlay(true, onClose);
  const modalRef = usePresentedModal();

  return (
    <BottomSheetModal
      ref={modalRef}
      {...SHARED_MODAL_PROPS}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      backgroundComponent={null}
      handleComponent={null}
    >
      <OverlayContent aria-hidden={!isTopmost} onClose={onClose} className="flex-1">
        {children}
      </OverlayContent>
    </BottomSheetModal>
  );
}
