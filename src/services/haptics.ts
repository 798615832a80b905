export type HapticIntent = 'selection' | 'confirmation' | 'success' | 'warning' | 'error';

export interface HapticsService {
  play(intent: HapticIntent): void;
}
