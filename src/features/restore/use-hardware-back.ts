import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android Back while the component is mounted. Without onBack, Back does nothing. */
export function useHardwareBack(onBack?: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
