import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export interface Haptics {
  playLightImpact(): void;
}

export const deviceHaptics: Haptics = {
  playLightImpact() {
    // The call rejects on devices without a vibrator, which must not affect the save that triggered it.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  },
};
