import type { NotificationService, NotificationText, TripAlert } from '../../src/services/notifications';

export interface FakeNotifications extends NotificationService {
  setPermitted(isPermitted: boolean): void;
  /** The foreground service's notification; null while the service is stopped. */
  tripStatus: NotificationText | null;
  /** Every alert that was shown, in order. */
  shownAlerts: TripAlert[];
  scheduledAlerts: Map<string, TripAlert>;
}

export function createFakeNotifications(): FakeNotifications {
  let isPermitted = true;
  const fake: FakeNotifications = {
    tripStatus: null,
    shownAlerts: [],
    scheduledAlerts: new Map(),
    prepare: async () => {},
    isPermitted: async () => isPermitted,
    setPermitted(value) {
      isPermitted = value;
    },
    async showTripStatus(status) {
      fake.tripStatus = status;
    },
    async hideTripStatus() {
      fake.tripStatus = null;
    },
    async showAlert(alert) {
      fake.shownAlerts.push(alert);
    },
    async scheduleAlert(alert) {
      fake.scheduledAlerts.set(alert.id, alert);
    },
    async cancelAlert(id) {
      fake.scheduledAlerts.delete(id);
    },
    async cancelAllAlerts() {
      fake.scheduledAlerts.clear();
    },
  };
  return fake;
}
