import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { triggerLightHaptic } from './haptics';
import { Icon } from './icon';
import { Text } from './text';

const ACTION_WIDTH = 84;
// Never reached, so that a closed row leaves a drag to the right to the system's back gesture.
const DISABLED_DRAG_OFFSET = 10_000;

export interface SwipeAction {
  icon: LucideIcon;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface SwipeableRowProps {
  /** Identifies the item. The row closes when a recycling list gives it another one. */
  itemKey: string;
  /** The caller also offers these as accessibility actions of children. */
  actions: readonly SwipeAction[];
  /** Called when the row starts to open. closeRow is the same function on every call. */
  onOpenStart: (closeRow: () => void) => void;
  /** While isOpen, a tap closes the row, so the content should ignore presses. */
  children: (isOpen: boolean) => ReactNode;
}

/** Reveals actions when children are dragged to the left. */
export function SwipeableRow({
  itemKey,
  actions,
  onOpenStart,
  children,
}: SwipeableRowProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openItemKey, setOpenItemKey] = useState<string | null>(null);
  const isOpen = openItemKey === itemKey;
  const closeRow = useCallback(() => swipeableRef.current?.close(), []);

  useLayoutEffect(() => {
    if (openItemKey === null || openItemKey === itemKey) return;
    swipeableRef.current?.reset();
    // reset() skips the animation, but only close() turns off the open row's tap gesture.
    swipeableRef.current?.close();
  }, [itemKey, openItemKey]);

  function handleOpenStart(): void {
    setOpenItemKey(itemKey);
    onOpenStart(closeRow);
  }

  function handleActionPress(action: SwipeAction): void {
    triggerLightHaptic();
    closeRow();
    action.onPress();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      dragOffsetFromLeftEdge={isOpen ? undefined : DISABLED_DRAG_OFFSET}
      onSwipeableOpenStartDrag={handleOpenStart}
      onSwipeableClose={() => setOpenItemKey(null)}
      renderRightActions={() => (
        // Swipeable measures this view when a drag starts, before the buttons have mounted.
        <View className="flex-row" style={{ width: actions.length * ACTION_WIDTH }}>
          {isOpen &&
            actions.map((action) => (
              <ActionButton
                key={action.label}
                {...action}
                onPress={() => handleActionPress(action)}
              />
            ))}
        </View>
      )}
    >
      {children(isOpen)}
    </Swipeable>
  );
}

function ActionButton({ icon, label, isDestructive, onPress }: SwipeAction): ReactNode {
  const color = isDestructive ? 'background' : 'inverse-content';
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`flex-1 items-center justify-center gap-0.5 active:opacity-80 ${isDestructive ? 'bg-danger-content' : 'bg-inverse-surface'}`}
    >
      <Icon icon={icon} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}
