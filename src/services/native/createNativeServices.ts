import { getLocales, uses24HourClock } from 'react-native-localize';

import type { AppServices } from '../AppServices';
import { type BackendConfig, createBackend } from '../backend';
import type { CrashReporter } from '../crashReporter';
import { nativeAuthPersistence } from './authPersistence';
import { unavailableBilling } from './billing';
import { nativeClipboard } from './clipboard';
import { createNativeConnectivity } from './connectivity';
import { NativeDateTimePicker } from './DateTimePicker';
import { nativeFiles } from './files';
import { nativeHaptics } from './haptics';
import { nativeKeepAwake } from './keepAwake';
import { createNativeLocation } from './location';
import { googleMap } from './map';
import { createNativeNotifications } from './notifications';
import { nativeSharing } from './sharing';

export function createNativeServices(
  backendConfig: BackendConfig,
  crashReporter: CrashReporter,
  connectivity = createNativeConnectivity(),
): AppServices {
  return {
    backend: createBackend(backendConfig, nativeAuthPersistence, connectivity),
    billing: unavailableBilling,
    clipboard: nativeClipboard,
    clock: { getTimeMs: Date.now },
    connectivity,
    crashReporter,
    DateTimePicker: NativeDateTimePicker,
    files: nativeFiles,
    haptics: nativeHaptics,
    keepAwake: nativeKeepAwake,
    locale: {
      // After a change of language, Android mounts the app again in the same process.
      get languageCodes() {
        return getLocales().map(locale => locale.languageCode);
      },
      uses24HourClock: uses24HourClock(),
    },
    location: createNativeLocation(),
    map: googleMap,
    notifications: createNativeNotifications(),
    sharing: nativeSharing,
  };
}
