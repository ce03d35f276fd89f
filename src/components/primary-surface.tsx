import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

const SHADOW_OFFSET_STYLE = { transform: [{ translateX: 2 }, { translateY: 3 }] };

interface PrimarySurfaceProps extends PropsWithChildren {
  isPressed: boolean;
  radiusClassName: string;
  className: string;
}

/**
 * The outlined surface of a screen's one primary action. It moves onto its shadow when pressed.
 * The shadow is a sibling view, which Android draws on every version and never clips.
 */
export function PrimarySurface({
  isPressed,
  radiusClassName,
  className,
  children,
}: PrimarySurfaceProps): ReactNode {
  return (
    <View>
      <View
        className={`absolute inset-0 bg-shadow ${radiusClassName}`}
        style={SHADOW_OFFSET_STYLE}
      />
      <View
        className={`items-center justify-center border-2 border-outline bg-primary ${radiusClassName} ${className}`}
        style={isPressed ? SHADOW_OFFSET_STYLE : { transform: [] }}
      >
        {children}
      </View>
    </View>
  );
}
