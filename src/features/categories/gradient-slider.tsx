import { type ReactNode, useId, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { Text } from '@/components/text';

const TRACK_HEIGHT = 24;
const THUMB_SIZE = 36;
const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface GradientSliderProps {
  label: string;
  /** An integer from 0 to maxValue. */
  value: number;
  maxValue: number;
  /** Evenly spaced gradient stops. */
  trackColors: readonly string[];
  thumbColor: string;
  onChange: (value: number) => void;
}

export function GradientSlider({
  label,
  value,
  maxValue,
  trackColors,
  thumbColor,
  onChange,
}: GradientSliderProps): ReactNode {
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const thumbTravel = Math.max(width - THUMB_SIZE, 1);
  const fraction = value / maxValue;

  function setFraction(nextFraction: number): void {
    onChange(Math.round(Math.min(Math.max(nextFraction, 0), 1) * maxValue));
  }

  function handleTouch({ x }: { x: number }): void {
    setFraction((x - THUMB_SIZE / 2) / thumbTravel);
  }

  // minDistance(0) activates this gesture before an enclosing sheet's pan can.
  const panGesture = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onBegin(handleTouch)
    .onUpdate(handleTouch);

  return (
    <View>
      <Text aria-hidden variant="secondary" color="content-muted">
        {label}
      </Text>
      <GestureDetector gesture={panGesture}>
        <View
          accessible
          // role="slider" does not set the adjustable trait on iOS.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={maxValue}
          aria-valuenow={value}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => {
            const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
            setFraction(fraction + direction / ACCESSIBILITY_STEP_COUNT);
          }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          className="h-12 justify-center"
        >
          <Svg width={width} height={TRACK_HEIGHT}>
            <Defs>
              <LinearGradient id={gradientId}>
                {trackColors.map((color, index) => (
                  <Stop key={index} offset={index / (trackColors.length - 1)} stopColor={color} />
                ))}
              </LinearGradient>
            </Defs>
            <Rect
              width={width}
              height={TRACK_HEIGHT}
              rx={TRACK_HEIGHT / 2}
              fill={`url(#${gradientId})`}
            />
          </Svg>
          <View
            className="absolute rounded-full border-2 border-content bg-surface p-[3px]"
            style={{ left: fraction * thumbTravel, width: THUMB_SIZE, height: THUMB_SIZE }}
          >
            <View className="flex-1 rounded-full" style={{ backgroundColor: thumbColor }} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}
