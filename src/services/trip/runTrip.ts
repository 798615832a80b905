import { advanceGuidance, type LocationFix, resumeGuidanceState, timeRemainingRoute } from '@keelway/domain/guidance';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@keelway/domain/time';
import { AppState, type NativeEventSubscription } from 'react-native';

import { getTrip, type Trip, updateTrip } from '../../stores/tripStore';
import { recalculateTrip } from './recalculateTrip';
import { createTripAlerts, type TripDependencies } from './tripAlerts';
import { createTripSaver, discardStoredTrip } from './tripStorage';

const TICK_INTERVAL_MS = MS_PER_SECOND;
const REFRESH_INTERVAL_MS = 10 * MS_PER_SECOND;
const REFRESH_DISTANCE_M = 200;
const WATCHDOG_RESET_INTERVAL_MS = MS_PER_MINUTE;

/**
 * Guides the trip in the store until it arrives or the returned function is called. Location fixes and one timer drive
 * it, and nothing in it waits for React, so it works alike with the screen off. Needs the location permission.
 */
export function runTrip(dependencies: TripDependencies): () => void {
  const { services, t } = dependencies;
  const { clock, crashReporter, files, location, notifications } = services;
  const alerts = createTripAlerts(dependencies);
  const saveTrip = createTripSaver(files);
  let lastRefresh: { timeMs: number; trip: Trip } | undefined;
  let watchdogResetAtMs = -Infinity;
  let isRunning = true;
  let stopTracking: (() => void) | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;
  let appStateSubscription: NativeEventSubscription | undefined;

  function isRefreshDue(trip: Trip, nowMs: number): boolean {
    return (
      lastRefresh?.trip.route !== trip.route ||
      Math.abs(nowMs - lastRefresh.timeMs) >= REFRESH_INTERVAL_MS ||
      Math.abs(trip.guidance.progressM - lastRefresh.trip.guidance.progressM) >= REFRESH_DISTANCE_M
    );
  }

  /** Updates what is too costly to update for every fix: the stored trip and the notifications. */
  function refreshTrip(trip: Trip, nowMs: number): void {
    lastRefresh = { timeMs: nowMs, trip };
    // On a full disk the trip continues; it only cannot resume.
    saveTrip(nowMs).catch(() => undefined);
    alerts.showStatus(trip);
    if (Math.abs(nowMs - watchdogResetAtMs) >= WATCHDOG_RESET_INTERVAL_MS) {
      watchdogResetAtMs = nowMs;
      alerts.resetWatchdog();
    }
  }

  function advanceTrip(fix: LocationFix | null): void {
    const previous = getTrip();
    if (!previous || !isRunning) {
      return;
    }
    const nowMs = clock.getTimeMs();
    const { state: guidance, events } = advanceGuidance(previous.route, previous.guidance, fix, nowMs);
    const trip = { ...previous, guidance };
    const needsRefresh = events.length > 0 || isRefreshDue(trip, nowMs);
    if (needsRefresh) {
      trip.timing = timeRemainingRoute(trip.route.response, guidance.progressM, nowMs);
    }
    if (guidance.recalculationDueAtMs === null) {
      trip.recalculation = { status: 'none' };
    }
    if (needsRefresh || guidance !== previous.guidance) {
      updateTrip(trip);
    }

    events.forEach(event => alerts.announceEvent(trip, event));
    if (events.some(event => event.type === 'recalculationDue')) {
      recalculateTrip(services, alerts).catch(crashReporter.captureError);
    }
    if (guidance.hasArrived) {
      stopTrip();
      discardStoredTrip(files).catch(crashReporter.captureError);
    } else if (needsRefresh) {
      refreshTrip(trip, nowMs);
    }
  }

  function stopTrip(): void {
    if (isRunning) {
      isRunning = false;
      clearInterval(timer);
      stopTracking?.();
      appStateSubscription?.remove();
      notifications.hideTripStatus().catch(crashReporter.captureError);
    }
  }

  function checkNotificationPermission(): void {
    notifications.isPermitted().then(canNotify => updateTrip({ canNotify }), crashReporter.captureError);
  }

  function startGuidance(): void {
    const trip = getTrip();
    if (trip && isRunning) {
      // The time spent in the permission prompt is not time without a signal.
      updateTrip({ guidance: resumeGuidanceState(trip.guidance, clock.getTimeMs()) });
      timer = setInterval(() => advanceTrip(null), TICK_INTERVAL_MS);
      stopTracking = location.trackPosition(advanceTrip);
      appStateSubscription = AppState.addEventListener('change', checkNotificationPermission);
      checkNotificationPermission();
      advanceTrip(null);
    }
  }

  // The channels must exist before the first alert.
  notifications
    .prepare({
      status: t('live.channels.status'),
      alerts: t('live.channels.alerts'),
      mutedAlerts: t('live.channels.mutedAlerts'),
    })
    .catch(crashReporter.captureError)
    .then(startGuidance);
  return stopTrip;
}
