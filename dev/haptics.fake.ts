import type { Haptics } from '../src/services/haptics';

export interface FakeHaptics extends Haptics {
  impactCount: number;
}

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    impactCount: 0,
    playLightImpact() {
      haptics.impactCount += 1;
    },
  };
  return haptics;
}
