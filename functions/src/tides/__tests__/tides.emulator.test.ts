import { getDestinationPoint } from '@keelway/domain/geo';
import { getTideState, tidesEndpoint } from '@keelway/domain/tide';
import { getUtcOffsetMin, MS_PER_HOUR } from '@keelway/domain/time';

import { callFunction, createGuest } from '../../../../tests/support';

async function getPrediction(position: object) {
  return (await callFunction(tidesEndpoint, { position }, await createGuest())).prediction;
}

describe.each([
  {
    name: 'Eastport',
    position: { lat: 44.9046, lon: -66.9829 },
    datum: 'MLLW',
    offsetsMin: [-300, -240],
    rangeM: [3.3, 8],
  },
  { name: 'Cuxhaven', position: { lat: 53.868, lon: 8.717 }, datum: 'LAT', offsetsMin: [60, 120], rangeM: [1.6, 4.2] },
])('$name', ({ name, position, datum, offsetsMin, rangeM }) => {
  let prediction;
  beforeAll(async () => {
    prediction = await getPrediction(position);
  });

  test('comes from its own station, with datum and attribution', () => {
    expect(prediction.station).toMatchObject({ name, datum, attribution: expect.stringContaining('Neaps') });
    expect(prediction.station.distanceKm).toBeLessThan(1);
  });

  test("is given in the station's time zone", () => {
    expect(offsetsMin).toContain(getUtcOffsetMin(prediction.station.utcOffsets, Date.now()));
  });

  test('alternates high and low water about every six hours, with the range of the port', () => {
    expect(prediction.extremes.length).toBeGreaterThanOrEqual(26);
    prediction.extremes.slice(1).forEach((extreme, index) => {
      const previous = prediction.extremes[index];
      const riseM = (extreme.heightM - previous.heightM) * (extreme.type === 'high' ? 1 : -1);
      expect(Math.abs((extreme.timeMs - previous.timeMs) / MS_PER_HOUR - 6.2)).toBeLessThan(1.3);
      expect(riseM).toBeGreaterThan(rangeM[0]);
      expect(riseM).toBeLessThan(rangeM[1]);
    });
  });

  test('has a curve that passes through its table', () => {
    const extreme = prediction.extremes[2];

    expect(getTideState(prediction, extreme.timeMs).heightM).toBeCloseTo(extreme.heightM, 1);
  });
});

test('a station that forbids commercial use is passed over', async () => {
  const denHelder = { lat: 52.964, lon: 4.745 };

  expect((await getPrediction(denHelder)).station.name).toBe('Oudeschild');
});

test.each([
  [49, true],
  [51, false],
])('%d km off an island station, having a prediction is %s', async (distanceKm, hasPrediction) => {
  const { station } = await getPrediction({ lat: 32.37, lon: -64.6 });

  const prediction = await getPrediction(getDestinationPoint(station.position, 90, distanceKm * 1000));

  expect(prediction !== null).toBe(hasPrediction);
});
