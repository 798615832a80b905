import { act, screen, waitFor } from '@testing-library/react-native';

import { createRouteFix } from '../../../dev/controls/tripSimulator';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { getTrip } from '../../../src/stores/tripStore';
import { pressButton } from './actions';

/** Goes from a route's result to the Live routing screen. */
export async function startLiveRouting(services: FakeServices) {
  await pressButton('Start live routing');
  await screen.findByRole('button', { name: 'End' });
  await waitFor(() => expect(services.location.isTrackingInBackground()).toBe(true));
}

/** Keeps the boat `offsetM` to starboard of a point of the trip's route for `durationSec`, with a fix every 5 s. */
export async function placeBoat(services: FakeServices, distanceM: number, { offsetM = 0, durationSec = 0 } = {}) {
  const { position, headingDeg, speedKmh } = createRouteFix(getTrip().route, distanceM, offsetM, 9);
  await act(async () => {
    for (let elapsedSec = 0; elapsedSec <= durationSec; elapsedSec += 5) {
      services.clock.advance(elapsedSec === 0 ? 0 : 5000);
      services.location.emitFix(position, { headingDeg, speedKmh });
    }
  });
  return position;
}

export function getAlertTitles(services: FakeServices) {
  return services.notifications.shownAlerts.map(alert => alert.title.replaceAll('\u00a0', ' '));
}
