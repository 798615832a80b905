import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';

import { App } from '../../../App';
import { getBackendAddresses } from '../../../dev/backend/addresses';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { fakeMap } from '../../../dev/fakes/map';
import { nativeAuthPersistence } from '../../../src/services/native/authPersistence';
import { resetMemoryStores } from '../../../src/stores/memoryStore';
import { abortRequests } from './network';

// A function's first call starts its process.
configure({ asyncUtilTimeout: 30_000 });

// The query cache's timers last for days, and one of them writes to device storage, so `killApp` must clear them.
const queryTimers: NodeJS.Timeout[] = [];

function trackTimer(timer: NodeJS.Timeout) {
  queryTimers.push(timer);
  return timer;
}

timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => trackTimer(setTimeout(callback, delayMs).unref()),
  clearTimeout,
  setInterval: (callback, delayMs) => trackTimer(setInterval(callback, delayMs).unref()),
  clearInterval,
});

export const addresses = getBackendAddresses('test');

interface LaunchOptions {
  /** Prepares or replaces services before the first render. */
  setUp?: (services: FakeServices) => unknown;
  languageCode?: string;
}

/** Ends the app as the system would: memory, timers and requests are lost, and device storage stays. */
export async function killApp() {
  await cleanupAsync();
  await abortRequests();
  queryTimers.splice(0).forEach(clearTimeout);
  resetMemoryStores();
  await Promise.all(getApps().map(deleteApp));
}

/** Starts the real app against the emulators, on whatever device storage holds. A running app is killed first. */
export async function launchApp({ setUp, languageCode = 'en' }: LaunchOptions = {}) {
  await killApp();
  const services = createFakeServices({
    addresses,
    authPersistence: nativeAuthPersistence,
    locale: { languageCodes: [languageCode], uses24HourClock: true },
    map: fakeMap,
  });
  await setUp?.(services);
  render(<App services={services} />);
  return services;
}

/** Launches a fresh install and accepts the safety notice. */
export async function launchToMap(options?: LaunchOptions) {
  const services = await launchApp(options);
  fireEvent.press(await screen.findByRole('button', { name: /I understand|Verstanden/ }));
  await screen.findByTestId('map');
  return services;
}

// Real responses and timers update the app at any moment, so these tests wait with findBy instead of wrapping in act.
beforeAll(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));
beforeEach(() => AsyncStorage.clear());
afterEach(killApp);
