import { createSyntheticRoute } from '../../../../../dev/simulation/syntheticRoute';
import { PRESET_BOATS } from '../../boat';
import { getPlannedBoatStatus, summarizeRoute } from '..';

describe('summarizeRoute', () => {
  const points = [
    { lat: 54, lon: 10 },
    { lat: 54.1, lon: 10 },
  ];
  const stops = points.map(position => ({ name: null, position }));
  const response = createSyntheticRoute(points);

  it('marks the thumbnail only where a warning blocks', () => {
    const createWarning = (fraction, isBlocking) => {
      const distanceKm = response.distanceKm * fraction;
      return { reason: 'height', isBlocking, startKm: distanceKm, endKm: distanceKm };
    };
    const warnings = [createWarning(0.1, false), createWarning(0.51, true)];

    const { thumbnail } = summarizeRoute({ stops, response: { ...response, warnings } });

    expect(thumbnail.blockedEdgeIndexes).toEqual([40]);
  });

  it('counts unknown heights, and notes unknown depth', () => {
    const dataGaps = [{ kind: 'clearance' }, { kind: 'clearance' }, { kind: 'openWaterDepth' }];

    expect(summarizeRoute({ stops, response: { ...response, dataGaps } })).toMatchObject({
      unknownClearanceCount: 2,
      hasUnknownDepth: true,
    });
  });
});

describe('getPlannedBoatStatus', () => {
  const boat = { ...PRESET_BOATS.motor, id: 'boat', name: 'Marlin' };
  const route = { boatId: 'boat', boatProfile: PRESET_BOATS.motor };

  it.each([
    ['a renamed boat', [{ ...boat, name: 'Svala' }], 'unchanged'],
    ['a taller boat', [{ ...boat, airDraftM: 2.81 }], 'changed'],
    ['another type', [{ ...boat, type: 'sail' }], 'changed'],
    ['a missing boat', [], 'deleted'],
  ])('reports %s', (_description, boats, expectedStatus) => {
    expect(getPlannedBoatStatus(route, boats)).toBe(expectedStatus);
  });

  it('never reports a preset as deleted', () => {
    expect(getPlannedBoatStatus({ ...route, boatId: null }, [])).toBe('unchanged');
  });
});
