import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function triggerLightHaptic(): void {
  // A device without a vibration motor rejects; the action that asked for feedback has succeeded.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
