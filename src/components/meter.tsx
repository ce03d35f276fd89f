import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import { Rect, Svg } from 'react-native-svg';

import { ANIMATION_DURATION_MS } from '@/theme/tokens';

import { useMeasuredWidth } from './use-measured-width';

const METER_HEIGHT = 8;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface MeterProps {
  label: string;
  /** A value above 100 fills the meter. */
  valuePct: number;
  colorHex: string;
  /** Draws a tick at this position. */
  markerPct?: number;
}

export function Meter({ label, valuePct, colorHex, markerPct }: MeterProps): ReactNode {
  const { width, onLayout } = useMeasuredWidth();
  const fillPct = Math.min(valuePct, 100);
  const fillWidth = fillPct > 0 ? Math.max((width * fillPct) / 100, METER_HEIGHT) : 0;
  const fillProps = useAnimatedProps(() => ({
    width: withTiming(fillWidth, { duration: ANIMATION_DURATION_MS }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      // The native accessibility value must be an integer.
      aria-valuenow={Math.floor(fillPct)}
      aria-valuetext={`${Math.floor(valuePct)}%`}
      onLayout={onLayout}
      className="justify-center rounded-full bg-surface-muted"
      style={{ height: METER_HEIGHT }}
    >
      <View className="pointer-events-none absolute">
        <Svg width={width} height={METER_HEIGHT}>
          <AnimatedRect
            testID="meter-fill"
            animatedProps={fillProps}
            height={METER_HEIGHT}
            rx={METER_HEIGHT / 2}
            fill={colorHex}
          />
        </Svg>
      </View>
      {markerPct !== undefined && (
        <View
          className="absolute -ml-px h-3.5 w-0.5 rounded-full bg-content"
          style={{ left: `${markerPct}%` }}
        />
      )}
    </View>
  );
}
