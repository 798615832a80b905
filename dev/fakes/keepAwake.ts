import type { KeepAwakeService } from '../../src/services/keepAwake';

export interface FakeKeepAwake extends KeepAwakeService {
  isActive(): boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  let isActive = false;
  return {
    activate() {
      isActive = true;
      return () => {
        isActive = false;
      };
    },
    isActive: () => isActive,
  };
}
