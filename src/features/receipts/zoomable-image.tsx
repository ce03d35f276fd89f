import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/theme/tokens';

import { ReceiptImage } from './receipt-image';
import { applyPan, applyZoom, INITIAL_TRANSFORM, type Size, toggleZoom } from './zoom-transform';

const UNMEASURED_SIZE: Size = { width: 1, height: 1 };

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** Fills the remaining space. A pinch or a double tap zooms, and a drag pans. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps): ReactNode {
  const [viewportSize, setViewportSize] = useState(UNMEASURED_SIZE);
  const [imageSize, setImageSize] = useState(UNMEASURED_SIZE);
  const transform = useSharedValue(INITIAL_TRANSFORM);
  const layout = { viewportSize, imageSize };

  const animateZoom = (x: number, y: number): void => {
    'worklet';
    const target = toggleZoom(transform.get(), { x, y }, layout);
    transform.set(withTiming({ ...target }, { duration: ANIMATION_DURATION_MS }));
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(applyZoom(transform.get(), scaleChange, { x: focalX, y: focalY }, layout));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        transform.set(applyPan(transform.get(), { x: changeX, y: changeY }, layout));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      // Without a limit, two quick drags would count as a double tap.
      .maxDistance(24)
      .onStart(({ x, y }) => animateZoom(x, y)),
  );

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityActions={[{ name: 'zoom', label: 'Zoom in or out' }]}
        onAccessibilityAction={() => animateZoom(viewportSize.width / 2, viewportSize.height / 2)}
        onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
        className="flex-1 overflow-hidden"
      >
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          <ReceiptImage
            uri={uri}
            contentFit="contain"
            // An image decoded at the view's size would blur when zoomed.
            allowDownscaling={false}
            onLoad={({ source }) => setImageSize(source)}
            onError={onError}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
