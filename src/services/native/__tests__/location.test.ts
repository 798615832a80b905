import Geolocation from '@react-native-community/geolocation';
import { AppState, Platform } from 'react-native';

import { createNativeLocation } from '../location';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const COORDS = { latitude: 54.3, longitude: 10.1, accuracy: 4, heading: 90, speed: 2.5 };

function changeAppState(state) {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.lastCall[1](state);
}

function emitPosition(coords, timestamp = 1000) {
  jest.mocked(Geolocation.watchPosition).mock.lastCall[0]({ coords, timestamp });
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  AppState.currentState = 'active';
});

describe('fixes', () => {
  it('have their speed in km/h', () => {
    const listener = jest.fn();
    createNativeLocation().watchPosition(listener);
    emitPosition(COORDS);
    expect(listener).toHaveBeenCalledWith({
      position: { lat: 54.3, lon: 10.1 },
      accuracyM: 4,
      headingDeg: 90,
      speedKmh: 9,
      timestampMs: 1000,
    });
  });

  it.each([
    { name: 'the invalid values of iOS', heading: -1, speed: -1, speedKmh: null },
    { name: 'the zeros of a stationary Android phone', heading: 0, speed: 0, speedKmh: 0 },
  ])('have no heading for $name', ({ heading, speed, speedKmh }) => {
    const listener = jest.fn();
    createNativeLocation().watchPosition(listener);
    emitPosition({ ...COORDS, heading, speed });
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ headingDeg: null, speedKmh }));
  });
});

describe('a new watch', () => {
  it.each([
    { ageMs: 2000, expectedCount: 1 },
    { ageMs: 60_000, expectedCount: 0 },
  ])('gets $expectedCount fixes at once when the latest is $ageMs ms old', ({ ageMs, expectedCount }) => {
    const location = createNativeLocation();
    location.watchPosition(jest.fn());
    emitPosition(COORDS, Date.now() - ageMs);
    const listener = jest.fn();
    location.watchPosition(listener);
    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('the native watch', () => {
  it('is shared by all listeners', () => {
    const location = createNativeLocation();
    location.watchPosition(jest.fn());
    location.trackPosition(jest.fn());
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  it('stops in the background without a trip', () => {
    createNativeLocation().watchPosition(jest.fn());
    changeAppState('background');
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });

  it('continues in the background during a trip', () => {
    createNativeLocation().trackPosition(jest.fn());
    changeAppState('background');
    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  });

  it('stops when the trip ends', () => {
    createNativeLocation().trackPosition(jest.fn())();
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });

  it.each([
    { os: 'ios', expectedCount: 2 },
    { os: 'android', expectedCount: 1 },
  ])('has started $expectedCount times on $os when the app becomes active again', ({ os, expectedCount }) => {
    Platform.OS = os;
    createNativeLocation().trackPosition(jest.fn());
    changeAppState('active');
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(expectedCount);
  });

  it('restarts on Android after an error', () => {
    jest.useFakeTimers();
    Platform.OS = 'android';
    createNativeLocation().trackPosition(jest.fn());
    jest.mocked(Geolocation.watchPosition).mock.lastCall[1]({ code: 2 });
    jest.runOnlyPendingTimers();
    jest.useRealTimers();
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });
});

describe('background location on iOS', () => {
  it('is not requested for the map', () => {
    createNativeLocation().watchPosition(jest.fn());
    expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
  });

  it('is requested for a trip', () => {
    createNativeLocation().trackPosition(jest.fn());
    expect(Geolocation.requestAuthorization).toHaveBeenCalledTimes(1);
  });
});
