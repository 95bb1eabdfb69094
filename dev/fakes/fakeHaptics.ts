import type { Haptics } from '../../src/services/deviceServices';

type HapticEffect = 'success' | 'warning' | 'selection';

export interface FakeHaptics extends Haptics {
  playedEffects: HapticEffect[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = [];
  return {
    playedEffects,
    playSuccess: () => playedEffects.push('success'),
    playWarning: () => playedEffects.push('warning'),
    playSelection: () => playedEffects.push('selection'),
  };
}
