import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/theme/tokens';

const THUMB_TRAVEL = 20;

/** Draws a switch's state. The row that contains it handles presses and accessibility. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const transitionDuration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  return (
    <View className={`h-7 w-12 rounded-full p-[3px] ${isOn ? 'bg-success' : 'bg-outline-muted'}`}>
      <Animated.View
        style={{
          transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
          transitionProperty: 'transform',
          transitionDuration,
        }}
      >
        <View className="h-[22px] w-[22px] rounded-full bg-surface" />
      </Animated.View>
    </View>
  );
}
