import { getLocales, uses24HourClock } from 'react-native-localize';

import type { AppServices } from '../AppServices';
import { type BackendConfig, createBackend } from '../backend';
import type { CrashReporter } from '../crashReporter';
import { nativeAuthPersistence } from './authPersistence';
import { unavailableBilling } from './billing';
import { nativeClipboard } from './clipboard';
import { createNativeConnectivity } from './connectivity';
import { nativeHaptics } from './haptics';
import { createNativeLocation } from './location';
import { googleMap } from './map';

export function createNativeServices(backendConfig: BackendConfig, crashReporter: CrashReporter): AppServices {
  const connectivity = createNativeConnectivity();
  return {
    backend: createBackend(backendConfig, nativeAuthPersistence, connectivity),
    billing: unavailableBilling,
    clipboard: nativeClipboard,
    clock: { getTimeMs: Date.now },
    connectivity,
    crashReporter,
    haptics: nativeHaptics,
    locale: { languageCodes: getLocales().map(locale => locale.languageCode), uses24HourClock: uses24HourClock() },
    location: createNativeLocation(),
    map: googleMap,
  };
}
