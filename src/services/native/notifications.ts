import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  type Notification,
  type NotificationAndroid,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotificationService, NotificationText, TripAlert } from '../notifications';

const STATUS_NOTIFICATION_ID = 'tripStatus';
const ALERT_VIBRATION_PATTERN_MS = [100, 400, 200, 400];

const ANDROID_OPTIONS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  category: AndroidCategory.NAVIGATION,
  visibility: AndroidVisibility.PUBLIC,
  // Opens the app.
  pressAction: { id: 'default' },
};

function convertToNotification({ id, title, body, isMuted }: TripAlert): Notification {
  return {
    id,
    ...escapeText({ title, body }),
    // Android fixes the sound when a channel is created, so muting selects another channel.
    android: { ...ANDROID_OPTIONS, channelId: isMuted ? 'mutedAlerts' : 'alerts' },
    ios: { interruptionLevel: 'timeSensitive', ...(isMuted ? {} : { sound: 'default' }) },
  };
}

/** Notifee renders the title and body as HTML on Android, and they hold names from map data. */
function escapeText({ title, body }: NotificationText): NotificationText {
  const escapeHtml = (text: string): string => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return Platform.OS === 'android' ? { title: escapeHtml(title), body: escapeHtml(body) } : { title, body };
}

/** Must be called while the entry file loads, because Android can start the service's task without any screen. */
export function createNativeNotifications(): NotificationService {
  let isServiceRequested = false;
  let finishServiceTask: (() => void) | undefined;

  // React Native keeps JavaScript timers running in the background for as long as this task's promise is pending.
  // A service that the system restarted after killing the app has no trip to serve.
  notifee.registerForegroundService(() =>
    isServiceRequested
      ? new Promise(resolve => {
          finishServiceTask = resolve;
        })
      : notifee.stopForegroundService(),
  );
  // Notifee requires a handler. A press only opens the app, which needs no code.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    async prepare(channelNames) {
      const alertOptions = { importance: AndroidImportance.HIGH, vibrationPattern: ALERT_VIBRATION_PATTERN_MS };
      await notifee.createChannels([
        { id: 'status', name: channelNames.status, importance: AndroidImportance.LOW, vibration: false },
        { id: 'alerts', name: channelNames.alerts, ...alertOptions, sound: 'default' },
        { id: 'mutedAlerts', name: channelNames.mutedAlerts, ...alertOptions },
      ]);
      await notifee.requestPermission();
    },
    async isPermitted() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      // Android also lets the user turn off a single channel.
      return authorizationStatus === AuthorizationStatus.AUTHORIZED && !(await notifee.isChannelBlocked('alerts'));
    },
    async showTripStatus(status) {
      if (Platform.OS !== 'android') {
        return;
      }
      isServiceRequested = true;
      await notifee.displayNotification({
        id: STATUS_NOTIFICATION_ID,
        ...escapeText(status),
        android: {
          ...ANDROID_OPTIONS,
          channelId: 'status',
          asForegroundService: true,
          // Without a type the service is a `shortService`, which Android 14 ends after three minutes.
          foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
          ongoing: true,
          onlyAlertOnce: true,
        },
      });
    },
    async hideTripStatus() {
      if (isServiceRequested) {
        isServiceRequested = false;
        await notifee.stopForegroundService();
        finishServiceTask?.();
      }
    },
    async showAlert(alert) {
      await notifee.displayNotification(convertToNotification(alert));
    },
    async scheduleAlert(alert, delayMs) {
      await notifee.createTriggerNotification(convertToNotification(alert), {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.now() + delayMs,
      });
    },
    cancelAlert: id => notifee.cancelNotification(id),
    cancelAllAlerts: () => notifee.cancelAllNotifications(),
  };
}
