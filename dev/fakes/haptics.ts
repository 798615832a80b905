import type { HapticIntent, HapticsService } from '../../src/services/haptics';

export interface FakeHaptics extends HapticsService {
  playedIntents: HapticIntent[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedIntents: HapticIntent[] = [];
  return { playedIntents, play: intent => void playedIntents.push(intent) };
}
