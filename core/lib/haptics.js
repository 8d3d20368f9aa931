import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function playHaptic() {
  return impactAsync(ImpactFeedbackStyle.Light);
}
