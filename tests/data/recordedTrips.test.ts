import { getCumulativeDistancesM, getDistanceM } from '@keelway/domain/geo';
import { advanceGuidance, createGuidanceRoute, createGuidanceState, type LocationFix } from '@keelway/domain/guidance';

import { createSyntheticRoute } from '../../dev/simulation/syntheticRoute';
import { readGpxTrack, readNmeaTrack } from './recordedTracks';

const BRIDGE_SPACING_KM = 0.4;

/**
 * Thins the track to one point every `spacingM` and adds bridges. The fixes lie up to `spacingM` beside the line, so
 * below 150 m every recalculation is a false one.
 */
function createRouteFromTrack(fixes: LocationFix[], spacingM: number) {
  const points = [fixes[0].position];
  for (const { position } of fixes) {
    if (getDistanceM(points.at(-1), position) >= spacingM) {
      points.push(position);
    }
  }
  points.push(fixes.at(-1).position);
  const bridgeCount = Math.floor(getCumulativeDistancesM(points).at(-1) / 1000 / BRIDGE_SPACING_KM);
  const structures = Array.from({ length: bridgeCount }, (_, index) => ({
    distanceKm: (index + 0.5) * BRIDGE_SPACING_KM,
  }));
  return createGuidanceRoute(createSyntheticRoute(points, { structures }));
}

function replayTrip(fixes: LocationFix[], spacingM: number) {
  const route = createRouteFromTrack(fixes, spacingM);
  let state = createGuidanceState(fixes[0].timestampMs);
  const events = fixes.flatMap(fix => {
    const step = advanceGuidance(route, state, fix, fix.timestampMs);
    state = step.state;
    return step.events.map(event => ({ ...event, timestampMs: fix.timestampMs }));
  });
  return { route, events };
}

describe.each([
  { name: 'a sail on the Finnish coast', fixes: readNmeaTrack('finland-coast-sail.nmea'), spacingM: 120 },
  { name: 'a row up and down the Cam', fixes: readGpxTrack('river-cam-row.gpx'), spacingM: 60 },
])('$name', ({ fixes, spacingM }) => {
  const { route, events } = replayTrip(fixes, spacingM);

  it('arrives when the boat has reached its final berth', () => {
    const arrival = events.find(event => event.type === 'arrived');
    const laterFixes = fixes.filter(fix => fix.timestampMs >= arrival.timestampMs);
    const distancesM = laterFixes.map(fix => getDistanceM(fix.position, fixes.at(-1).position));
    expect(Math.max(...distancesM)).toBeLessThan(100);
  });

  it('is never recalculated', () => {
    expect(events.filter(event => event.type === 'recalculationDue')).toEqual([]);
  });

  it('gives one alert for each bridge, in order', () => {
    const alerts = events.filter(event => event.type === 'structureAhead');
    expect(alerts.map(alert => alert.structureIndex)).toEqual(route.response.structures.map((_, index) => index));
  });
});
