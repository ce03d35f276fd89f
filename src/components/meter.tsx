import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/theme/tokens';

const METER_HEIGHT = 8;

interface MeterProps {
  label: string;
  /** A value above 100 fills the meter. */
  valuePct: number;
  colorHex: string;
  /** Draws a tick at this position. */
  markerPct?: number;
}

export function Meter({ label, valuePct, colorHex, markerPct }: MeterProps): ReactNode {
  const transitionDuration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  const fillPct = Math.min(valuePct, 100);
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
      className="justify-center rounded-full bg-surface-muted"
    >
      <Animated.View
        testID="meter-fill"
        style={{
          width: `${fillPct}%`,
          minWidth: valuePct > 0 ? METER_HEIGHT : 0,
          height: METER_HEIGHT,
          borderRadius: METER_HEIGHT / 2,
          backgroundColor: colorHex,
          transitionProperty: 'width',
          transitionDuration,
        }}
      />
      {markerPct !== undefined && (
        <View
          className="absolute -ml-px h-3.5 w-0.5 rounded-full bg-content"
          style={{ left: `${markerPct}%` }}
        />
      )}
    </View>
  );
}
