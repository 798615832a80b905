import { readFileSync } from 'node:fs';

import { startStubFeed } from '../../functions/src/feeds/__tests__/stubFeed';
import { decodeAisBatch } from '../../functions/src/feeds/nmea';
import { createForecastFeed, createMarineFeed } from '../../functions/src/feeds/openMeteo';
import { createPegelonlineFeed } from '../../functions/src/feeds/pegelonline';
import { createUsgsFeed } from '../../functions/src/feeds/usgs';
import { getDataPath } from './dataDirectory';

const POSITION = { lat: 52, lon: 5 };
const NOW_MS = Date.parse('2027-01-01T00:00:00Z');

function readSample(name: string) {
  return readFileSync(getDataPath('samples', name), 'utf8');
}

/** Returns the options of a feed that answers with recorded text. */
async function serve(getText: (url: URL) => string) {
  const { baseUrl } = await startStubFeed((response, url) => response.end(getText(url)));
  return { baseUrl, getNowMs: () => NOW_MS };
}

describe('Open-Meteo', () => {
  test('a recorded forecast', async () => {
    const [{ current, hourly }] = await createForecastFeed(await serve(() => readSample('open-meteo/forecast.json')))(
      [POSITION],
      3,
    );

    expect(current).toEqual({
      timeMs: Date.parse('2026-10-03T10:30:00Z'),
      temperatureC: 17.7,
      windKmh: 3.6,
      gustKmh: 11.9,
      windFromDeg: 259,
      weatherCode: 2,
      visibilityM: 36080,
    });
    expect(hourly.map(step => step.windKmh)).toEqual([9, 8.3, 6.8]);
  });

  test('a recorded marine forecast', async () => {
    const [{ current, hourly }] = await createMarineFeed(await serve(() => readSample('open-meteo/marine.json')))(
      [POSITION],
      3,
    );

    expect(current).toEqual({ timeMs: Date.parse('2026-10-03T11:45:00Z'), waveHeightM: 0.76, wavePeriodSec: 3.85 });
    expect(hourly.map(step => step.waveHeightM)).toEqual([0.76, 0.78, 0.82]);
  });

  test('the end of a recorded 16-day forecast is unknown', async () => {
    const fetchSeries = createForecastFeed(await serve(() => readSample('open-meteo/forecast_16_days.json')));

    expect(await fetchSeries([POSITION], 4)).toMatchObject([
      { current: null, hourly: Array(4).fill({ temperatureC: null, windKmh: null }) },
    ]);
  });
});

describe('PEGELONLINE', () => {
  async function listGauges(text = readSample('pegelonline/stations-2026-10-23.json')) {
    return createPegelonlineFeed(await serve(() => text)).listGauges(POSITION);
  }

  test('every recorded station with coordinates and a level becomes a gauge', async () => {
    const expectedIds = JSON.parse(readSample('pegelonline/stations-2026-10-23.json'))
      .filter(station => station.latitude && station.timeseries.some(series => series.shortname === 'W'))
      .map(station => station.uuid);

    expect((await listGauges()).map(gauge => gauge.gaugeId)).toEqual(expectedIds);
  });

  test.each([
    {
      name: 'Passau Donau',
      waterwayName: 'Donau',
      valueCm: 387,
      highestNavigableCm: 780,
      measuredAt: '2026-10-23T13:00:00.000Z',
    },
    { name: 'Emmerich', valueCm: -6, highestNavigableCm: 870 },
    { name: 'Mellumplate', valueCm: 611, measuredAt: '2026-10-11T08:54:00.000Z' },
  ])('$name', async expectedGauge => {
    expect(await listGauges()).toContainEqual(expect.objectContaining(expectedGauge));
  });

  test('the level is read, not the flow velocity beside it', async () => {
    const text = readSample('pegelonline/station-wuerzburg-va.json');
    const level = JSON.parse(text).timeseries.find(series => series.shortname === 'W').currentMeasurement.value;

    expect(await listGauges(`[${text}]`)).toMatchObject([{ name: 'Würzburg', valueCm: level }]);
  });

  test('a bridge clearance is not read as a level', async () => {
    expect(await listGauges(`[${readSample('pegelonline/station-hanau-dfh.json')}]`)).toEqual([]);
  });
});

describe('USGS', () => {
  async function createFeed() {
    return createUsgsFeed(await serve(url => readSample(`usgs/${url.pathname.split('/')[2]}.json`)));
  }

  test('the gauge height is read, not the discharge beside it', async () => {
    expect(await (await createFeed()).listGauges(POSITION)).toMatchObject([
      { gaugeId: 'b36569a0067443ac9425e850a3ac7baa', valueCm: 4, measuredAt: '2026-10-29T13:45:00.000Z' },
    ]);
  });

  test('a recorded history', async () => {
    const feed = await createFeed();
    const [gauge] = await feed.listGauges(POSITION);

    expect(await feed.listReadings(gauge)).toEqual([
      { timeMs: Date.parse('2025-09-22T16:00:00Z'), valueCm: 11.9 },
      { timeMs: Date.parse('2025-09-22T16:15:00Z'), valueCm: 11.9 },
    ]);
  });
});

describe('AIS', () => {
  const gpsdMessages = readSample('ais/gpsd-types.expected.jsonl')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));

  test("positions agree with gpsd's decodes", () => {
    const expectedReports = gpsdMessages
      .filter(message => 'lat' in message)
      .map(({ mmsi, lat, lon, speed, course, heading }) => ({
        mmsi: String(mmsi),
        lat: expect.closeTo(lat, 5),
        lon: expect.closeTo(lon, 5),
        sogKn: speed,
        cogDeg: course,
        headingDeg: heading === 511 ? null : heading,
      }));

    expect(decodeAisBatch(readSample('ais/gpsd-types.nmea'), NOW_MS).reports).toMatchObject(expectedReports);
  });

  test("names agree with gpsd's decodes", () => {
    const expectedNames = gpsdMessages
      .filter(message => message.shipname)
      .map(({ mmsi, shipname }) => [String(mmsi), shipname]);

    expect([...decodeAisBatch(readSample('ais/gpsd-types.nmea'), NOW_MS).nameByMmsi]).toEqual(expectedNames);
  });

  test('tag blocks date the reports, and fragments join around another message', () => {
    const { reports, nameByMmsi } = decodeAisBatch(readSample('ais/libais-tagblock.nmea'), NOW_MS);

    expect(reports.map(report => report.receivedAt)).toEqual([
      '2014-12-10T00:41:53.000Z',
      '2014-12-10T00:35:22.000Z',
      '2014-12-10T00:32:41.000Z',
    ]);
    expect(nameByMmsi.size).toBe(1);
  });

  test('a receiver log from Harlingen has only positions in its area, and no "not available" value as a number', () => {
    const { reports } = decodeAisBatch(readSample('ais/signalk-harlingen.nmea'), NOW_MS);

    expect(reports.length).toBeGreaterThan(400);
    expect(reports.filter(({ lat, lon }) => Math.abs(lat - 53.2) > 1 || Math.abs(lon - 5.4) > 1.5)).toEqual([]);
    expect(
      reports.filter(({ sogKn, cogDeg, headingDeg }) => sogKn > 102 || cogDeg >= 360 || headingDeg >= 360),
    ).toEqual([]);
  });
});
