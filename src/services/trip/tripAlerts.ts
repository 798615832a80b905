import { METERS_PER_KM } from '@keelway/domain/geo';
import { getRouteProgress, type GuidanceEvent } from '@keelway/domain/guidance';
import { MS_PER_MINUTE } from '@keelway/domain/time';
import type { TFunction } from 'i18next';

import type { Format } from '../../hooks/useFormat';
import { type Trip, useTripSettingsStore } from '../../stores/tripStore';
import type { FindingText } from '../../utils/findingText';
import { describeManeuver, describeRecalculation, formatEta } from '../../utils/guidanceText';
import { describeVerdict } from '../../utils/routeVerdict';
import { describeStructure } from '../../utils/structureText';
import type { AppServices } from '../AppServices';
import type { HapticIntent } from '../haptics';

/** How long after the last `resetWatchdog` the system reports that guidance has stopped. */
const WATCHDOG_DELAY_MS = 3 * MS_PER_MINUTE;

export interface TripDependencies {
  services: Pick<
    AppServices,
    'backend' | 'clock' | 'crashReporter' | 'files' | 'haptics' | 'location' | 'notifications'
  >;
  t: TFunction;
  format: Format;
}

/** Tells a skipper who is not looking at the screen what happens on the trip. */
export interface TripAlerts {
  announceEvent(trip: Trip, event: GuidanceEvent): void;
  announceNewRoute(trip: Trip): void;
  announceKeptRoute(trip: Trip): void;
  showStatus(trip: Trip): void;
  /** Postpones the alert that the system shows if it suspends or kills the app, which nothing else would reveal. */
  resetWatchdog(): void;
}

export function createTripAlerts({ services, t, format }: TripDependencies): TripAlerts {
  const { crashReporter, haptics, notifications } = services;

  function showAlert(id: string, { title, message }: FindingText, intent: HapticIntent = 'warning'): void {
    const { isMuted } = useTripSettingsStore.getState();
    haptics.play(intent);
    notifications.showAlert({ id, title, body: message, isMuted }).catch(crashReporter.captureError);
  }

  function cancelAlert(id: string): void {
    notifications.cancelAlert(id).catch(crashReporter.captureError);
  }

  function announceStructure(trip: Trip, structureIndex: number, distanceM: number): void {
    const { name, details } = describeStructure(t, format, trip, structureIndex);
    const title = t('live.alerts.structure', { name, distance: format.formatShortDistance(distanceM).text });
    showAlert(`structure-${trip.route.response.structures[structureIndex].id}`, { title, message: details });
  }

  return {
    announceEvent(trip, event) {
      switch (event.type) {
        case 'structureAhead':
          return announceStructure(trip, event.structureIndex, event.distanceM);
        case 'signalLost':
          return showAlert('signal', { title: t('live.noSignal'), message: t('live.noSignalMessage') }, 'error');
        case 'signalRestored':
          return cancelAlert('signal');
        case 'routeRejoined':
          return cancelAlert('route');
        case 'arrived':
          cancelAlert('watchdog');
          return showAlert('route', { title: t('live.arrived'), message: trip.plan.destinationName }, 'success');
      }
    },
    announceNewRoute({ route: { response }, plan }) {
      const distance = t('live.toGo', { distance: format.formatDistance(response.distanceKm).text });
      const verdict = describeVerdict(t, format, response, plan.boat.airDraftM).title;
      showAlert('route', { title: t('live.alerts.recalculated'), message: `${distance} · ${verdict}` }, 'confirmation');
    },
    announceKeptRoute: trip => showAlert('route', describeRecalculation(t, format, trip.recalculation), 'error'),
    showStatus(trip) {
      const { maneuver, maneuverDistanceM, remainingM } = getRouteProgress(trip.route, trip.guidance);
      const instruction = describeManeuver(t, format, maneuver, trip.plan.destinationName);
      const title =
        trip.guidance.signal === 'lost'
          ? t('live.noSignal')
          : `${format.formatShortDistance(maneuverDistanceM).text} · ${instruction}`;
      const distance = t('live.toGo', { distance: format.formatDistance(remainingM / METERS_PER_KM).text });
      const body = `${distance} · ${t('live.eta')} ${formatEta(format, trip).text}`;
      notifications.showTripStatus({ title, body }).catch(crashReporter.captureError);
    },
    resetWatchdog() {
      const alert = { id: 'watchdog', title: t('live.alerts.stopped'), body: t('live.alerts.stoppedMessage') };
      notifications.scheduleAlert({ ...alert, isMuted: false }, WATCHDOG_DELAY_MS).catch(crashReporter.captureError);
    },
  };
}
