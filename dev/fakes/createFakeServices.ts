import type { Persistence } from 'firebase/auth';

import type { AppServices, DeviceLocale } from '../../src/services/AppServices';
import { createBackend } from '../../src/services/backend';
import type { MapComponents } from '../../src/services/map';
import type { BackendAddresses } from '../backend/addresses';
import { createFakeBilling, type FakeBilling } from './billing';
import { createFakeClipboard, type FakeClipboard } from './clipboard';
import { createFakeClock, type FakeClock } from './clock';
import { createFakeConnectivity, type FakeConnectivity } from './connectivity';
import { createFakeCrashReporter, type FakeCrashReporter } from './crashReporter';
import { FakeDateTimePicker } from './DateTimePicker';
import { connectEmulators, getEmulatorBackendConfig } from './emulatorBackend';
import { createFakeFiles, type FakeFiles } from './files';
import { createFakeHaptics, type FakeHaptics } from './haptics';
import { createFakeKeepAwake, type FakeKeepAwake } from './keepAwake';
import { createFakeLocation, type FakeLocation } from './location';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createFakeSharing, type FakeSharing } from './sharing';

export interface FakeServices extends AppServices {
  billing: FakeBilling;
  clipboard: FakeClipboard;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  crashReporter: FakeCrashReporter;
  files: FakeFiles;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  location: FakeLocation;
  notifications: FakeNotifications;
  sharing: FakeSharing;
}

interface FakeServicesOptions {
  addresses: BackendAddresses;
  authPersistence: Persistence;
  locale: DeviceLocale;
  map: MapComponents;
}

/** The services of the browser preview and the acceptance tests: the real emulators, and a fake device. */
export function createFakeServices({ addresses, authPersistence, locale, map }: FakeServicesOptions): FakeServices {
  const clock = createFakeClock();
  const connectivity = createFakeConnectivity();
  const backend = createBackend(getEmulatorBackendConfig(addresses), authPersistence, connectivity);
  connectEmulators(backend, addresses);
  return {
    backend,
    billing: createFakeBilling(clock.getTimeMs),
    clipboard: createFakeClipboard(),
    clock,
    connectivity,
    crashReporter: createFakeCrashReporter(),
    DateTimePicker: FakeDateTimePicker,
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    locale,
    location: createFakeLocation({ permission: 'undetermined', getNowMs: clock.getTimeMs }),
    map,
    notifications: createFakeNotifications(),
    sharing: createFakeSharing(),
  };
}
