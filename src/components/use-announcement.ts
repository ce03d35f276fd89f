import { createContext, useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True while the app lock hides the content, which must then stay silent too. */
export const IsContentHiddenContext = createContext(false);

/** Makes a screen reader speak message each time that it changes. */
export function useAnnouncement(message: string | undefined): void {
  const isHidden = useContext(IsContentHiddenContext);
  useEffect(() => {
    if (message && !isHidden) AccessibilityInfo.announceForAccessibility(message);
  }, [isHidden, message]);
}
