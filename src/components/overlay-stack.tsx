import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useState,
} from 'react';
import { BackHandler, Keyboard, Platform, View, type ViewProps } from 'react-native';

import { useRequiredContext } from '@/services/use-required-context';

const OverlayIdsContext = createContext<readonly string[]>([]);
const SetOverlayIdsContext = createContext<Dispatch<SetStateAction<string[]>> | null>(null);

/** Tracks the open sheets and dialogs, in the order that they opened. */
export function OverlayStackProvider({ children }: PropsWithChildren): ReactNode {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <SetOverlayIdsContext value={setOverlayIds}>
      <OverlayIdsContext value={overlayIds}>{children}</OverlayIdsContext>
    </SetOverlayIdsContext>
  );
}

/** Hides children from screen readers while an overlay is open; Android ignores aria-modal. */
export function OverlayBackground({ children }: PropsWithChildren): ReactNode {
  const isCovered = useContext(OverlayIdsContext).length > 0;
  return (
    <View aria-hidden={isCovered} collapsable={false} className="flex-1">
      {children}
    </View>
  );
}

/** The root view of an overlay's content. VoiceOver's escape gesture calls onClose. */
export function OverlayContent({
  onClose,
  ...props
}: ViewProps & { onClose: () => void }): ReactNode {
  // A collapsable view is not its children's native parent, so the gesture would not reach it.
  return <View collapsable={false} onAccessibilityEscape={onClose} {...props} />;
}

/**
 * Registers an overlay while isOpen: Android Back calls onClose, and the keyboard is dismissed when
 * the overlay opens and closes. Returns whether it is the topmost overlay.
 */
export function useOverlay(isOpen: boolean, onClose: () => void): boolean {
  const overlayId = useId();
  const setOverlayIds = useRequiredContext(SetOverlayIdsContext, 'OverlayStackProvider');
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => {
      Keyboard.dismiss();
      setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
    };
  }, [isOpen, overlayId, setOverlayIds]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    // The most recently added listener runs first, so the topmost overlay closes first.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isOpen]);

  return useContext(OverlayIdsContext).at(-1) === overlayId;
}
