import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

/** A short tap under the finger. A device without the hardware stays silent. */
export function bump(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}
