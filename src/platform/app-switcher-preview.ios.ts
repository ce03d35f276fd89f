// The package is linked on iOS only, because on Android it requests READ_MEDIA_IMAGES.
import { enableAppSwitcherProtectionAsync } from 'expo-screen-capture';

const MAX_BLUR_INTENSITY = 1;

export function hideAppSwitcherPreview(): Promise<void> {
  return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
}
