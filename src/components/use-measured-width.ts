import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface MeasuredWidth {
  /** 0 until the first layout. */
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useMeasuredWidth(): MeasuredWidth {
  const [width, setWidth] = useState(0);
  // A hidden screen reports a width of 0.
  return { width, onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width) };
}
