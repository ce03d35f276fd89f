import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/theme-provider';

import { IconButton } from './icon-button';
import { OverlayContent, useOverlay } from './overlay-stack';
import { Text } from './text';
import { SHARED_MODAL_PROPS, usePresentedModal } from './use-presented-modal';

const FULL_HEIGHT_SNAP_POINTS = ['92%'];
// By default a drag in any direction moves the sheet, so Android cannot scroll a ChipRow in it.
const DRAG_ACTIVATION_OFFSETS_Y: [number, number] = [-10, 10];

export const IsInSheetContext = createContext(false);

export interface SheetProps extends PropsWithChildren {
  title: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** For children that bring their own list. By default the sheet fits and scrolls its content. */
  isFullHeight?: boolean;
}

/**
 * A bottom sheet that is open while it is mounted. Children render in a portal at the app's root:
 * they do not see a screen's context, and they update one render after their parent. Keep the state
 * of a text input in a child component, or leave the input uncontrolled.
 */
export function Sheet({ title, onClose, isFullHeight = false, children }: SheetProps): ReactNode {
  const modalRef = usePresentedModal();
  const insets = useSafeAreaInsets();
  const isTopmost = useOverlay(true, onClose);

  function handleDismiss(): void {
    // The library also reports the end of the closing animation that follows an unmount.
    if (modalRef.current) onClose();
  }

  const content = (
    <IsInSheetContext value>
      <OverlayContent
        aria-hidden={!isTopmost}
        onClose={onClose}
        className={`gap-3 px-gutter ${isFullHeight ? 'flex-1' : ''}`}
        style={{ paddingBottom: isFullHeight ? 0 : insets.bottom + 20 }}
      >
        <View className="-mb-1 -mr-3 flex-row items-center">
          <Text role="heading" variant="heading" className="flex-1">
            {title}
          </Text>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
        {children}
      </OverlayContent>
    </IsInSheetContext>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      {...SHARED_MODAL_PROPS}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      topInset={insets.top}
      activeOffsetY={DRAG_ACTIVATION_OFFSETS_Y}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      {isFullHeight ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps): ReactNode {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="pointer-events-none rounded-t-sheet bg-background" />;
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center pb-1 pt-2.5">
      <View className="h-1 w-9 rounded-full bg-outline-muted" />
    </View>
  );
}
