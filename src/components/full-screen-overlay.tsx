import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { ANIMATION_DURATION_MS } from '@/theme/tokens';

import { useOverlay } from './overlay-stack';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };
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
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    const modal = modalRef.current;
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      snapPoints={SNAP_POINTS}
      animationConfigs={ANIMATION_CONFIG}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      backgroundComponent={null}
      handleComponent={null}
    >
      <View aria-hidden={!isTopmost} onAccessibilityEscape={onClose} className="flex-1">
        {children}
      </View>
    </BottomSheetModal>
  );
}
