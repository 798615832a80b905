import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { KeepAwakeService } from '../keepAwake';

export const nativeKeepAwake: KeepAwakeService = {
  activate() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
};
