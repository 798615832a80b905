import notifee, { AndroidForegroundServiceType, AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNativeNotifications } from '../notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const STATUS = { title: 'Live routing', body: '9.5 km to go' };
const ALERT = { id: 'lock', title: 'Lock in 500 m', body: 'VHF 12', isMuted: false };

function runServiceTask() {
  return jest.mocked(notifee.registerForegroundService).mock.lastCall[0]({});
}

function getDisplayedNotification() {
  return jest.mocked(notifee.displayNotification).mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
});

describe('the foreground service', () => {
  it('starts with the type location', async () => {
    await createNativeNotifications().showTripStatus(STATUS);
    expect(getDisplayedNotification().android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
    });
  });

  it('keeps its task pending during a trip', async () => {
    await createNativeNotifications().showTripStatus(STATUS);
    const nextTask = new Promise(resolve => setTimeout(() => resolve('pending')));
    expect(await Promise.race([runServiceTask(), nextTask])).toBe('pending');
  });

  it('stops and finishes its task when the trip ends', async () => {
    const notifications = createNativeNotifications();
    await notifications.showTripStatus(STATUS);
    const task = runServiceTask();
    await notifications.hideTripStatus();
    await task;
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  it('stops when the system restarts it without a trip', async () => {
    createNativeNotifications();
    await runServiceTask();
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  it('does not exist on iOS', async () => {
    Platform.OS = 'ios';
    await createNativeNotifications().showTripStatus(STATUS);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});

describe('alerts', () => {
  it.each([
    { authorizationStatus: AuthorizationStatus.AUTHORIZED, expected: true },
    { authorizationStatus: AuthorizationStatus.DENIED, expected: false },
  ])('are permitted ($expected) with status $authorizationStatus', async ({ authorizationStatus, expected }) => {
    jest.mocked(notifee.getNotificationSettings).mockResolvedValue({ authorizationStatus });
    expect(await createNativeNotifications().isPermitted()).toBe(expected);
  });

  it('are not permitted when their channel is turned off', async () => {
    const authorizationStatus = AuthorizationStatus.AUTHORIZED;
    jest.mocked(notifee.getNotificationSettings).mockResolvedValue({ authorizationStatus });
    jest.mocked(notifee.isChannelBlocked).mockResolvedValueOnce(true);
    expect(await createNativeNotifications().isPermitted()).toBe(false);
  });

  it('have a sound', async () => {
    await createNativeNotifications().showAlert(ALERT);
    expect(getDisplayedNotification()).toMatchObject({ android: { channelId: 'alerts' }, ios: { sound: 'default' } });
  });

  it('have no sound when muted', async () => {
    await createNativeNotifications().showAlert({ ...ALERT, isMuted: true });
    const { android, ios } = getDisplayedNotification();
    expect([android.channelId, ios.sound]).toEqual(['mutedAlerts', undefined]);
  });

  it('keep markup in a name as text', async () => {
    await createNativeNotifications().showAlert({ ...ALERT, title: 'Rail & <road> bridge' });
    expect(getDisplayedNotification().title).toBe('Rail &amp; &lt;road> bridge');
  });
});
