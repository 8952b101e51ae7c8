import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export function playLightHaptic() {
  // A device without a haptic engine may reject, and the action does not depend on the feedback.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
