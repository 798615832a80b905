import { readFileSync } from 'node:fs';

import { PRESET_BOATS } from '@keelway/domain/boat';
import { getDistanceM } from '@keelway/domain/geo';
import { type Notice, noticeDraftsSchema } from '@keelway/domain/notice';
import { routeRequestSchema } from '@keelway/domain/route';
import { loadNetwork, planRoute } from '@keelway/router';

import { buildCachedNetwork } from '../../dev/network/buildCachedNetwork';
import { getDataPath } from './dataDirectory';

const SNAPSHOT_TIME = '2027-01-02T00:00:00Z';

/** Maps the snapshot to the publishing format. A notice number can have several entries, so the index is in the id. */
function readNotices(): Notice[] {
  const entries = JSON.parse(readFileSync(getDataPath('data/notices-netherlands.json'), 'utf8'));
  const rows = entries.map(
    ({ number, location, waterway, limitationCode, validFrom, validUntil, positions }, index) => ({
      id: `${number}-${index}`,
      title: location,
      body: limitationCode,
      region: waterway,
      limitationCode,
      validFrom,
      validUntil,
      positions,
    }),
  );
  return noticeDraftsSchema.parse(rows).map(draft => ({ ...draft, publishedAt: SNAPSHOT_TIME }));
}

const notices = readNotices();
const network = loadNetwork(
  buildCachedNetwork({
    name: 'netherlands',
    sourceFiles: [getDataPath('data/netherlands.geojsonl.gz')],
    builderOptions: [],
  }),
);

test('every entry of the snapshot can be published', () => {
  expect(notices).toHaveLength(479);
});

describe('the closure of Zeesluis Workum from 19 October 2026 to 8 March 2027', () => {
  const notice = notices.find(({ title }) => title === 'Zeesluis Workum');
  const trip = { start: { lat: 52.9645, lon: 5.4165 }, end: { lat: 52.9835, lon: 5.4595 }, boat: PRESET_BOATS.motor };

  function planTrip(departureAt: string) {
    const route = planRoute(network, routeRequestSchema.parse({ ...trip, departureAt }), {
      nowMs: Date.parse(departureAt),
      notices,
    });
    const passesLock = route.structures.some(
      ({ kind, position }) => kind === 'lock' && getDistanceM(position, notice.positions[0]) < 100,
    );
    return { ...route, passesLock };
  }

  test('a route during it detours round the lock, and is not blocked', () => {
    const route = planTrip('2027-01-20T08:00:00Z');

    expect(route.passesLock).toBe(false);
    expect(route.navigability).not.toBe('blocked');
  });

  test.each(['2026-10-12T08:00:00Z', '2027-04-20T08:00:00Z'])('a route on %s passes the lock', departureAt => {
    expect(planTrip(departureAt).passesLock).toBe(true);
  });
});
