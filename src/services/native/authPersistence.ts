import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';

import { deviceStorage } from '../../stores/deviceStorage';

// The React Native build of firebase/auth exports this function, but the package's types omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** With a storage whose writes reject, the SDK would sign the user out at every launch on a full disk. */
export const nativeAuthPersistence: Persistence = getReactNativePersistence(deviceStorage);
