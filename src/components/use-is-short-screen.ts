import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The height that Quick Add needs to show its rows and a full-size keypad together.
const MIN_REGULAR_HEIGHT = 720;

/** True on a small phone, and on any phone with large text. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (height - top - bottom) / Math.max(fontScale, 1) < MIN_REGULAR_HEIGHT;
}
