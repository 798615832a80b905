import { MS_PER_HOUR } from '@keelway/domain/time';
import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../tests/support/renderComponent';
import { ConditionsCard } from '../ConditionsCard';
import { WaveCard } from '../ForecastCards';
import { TideCard } from '../TideCard';

const EASTPORT = { lat: 44.9046, lon: -66.9829 };
// Eastern clocks go forward at 07:00 UTC on 14 March 2027.
const EASTERN_OFFSETS = [
  { startMs: 0, offsetMin: -300 },
  { startMs: Date.parse('2027-03-14T07:00:00Z'), offsetMin: -240 },
];

function createForecast(nowMs: number, fields = {}) {
  const current = {
    timeMs: nowMs,
    temperatureC: null,
    windKmh: null,
    gustKmh: null,
    windFromDeg: null,
    weatherCode: null,
    visibilityM: null,
    waveHeightM: null,
    wavePeriodSec: null,
  };
  return {
    position: EASTPORT,
    fetchedAt: new Date(nowMs).toISOString(),
    utcOffsets: EASTERN_OFFSETS,
    current,
    hourly: [current],
    waveStatus: 'available' as const,
    ...fields,
  };
}

test("tide times follow the station's clocks across a daylight-saving change", () => {
  const nowMs = Date.parse('2027-03-14T01:00:00Z');
  const extremes = [
    { type: 'high' as const, timeMs: Date.parse('2027-03-14T03:00:00Z'), heightM: 5.5 },
    { type: 'low' as const, timeMs: Date.parse('2027-03-14T09:10:00Z'), heightM: -0.04 },
  ];
  const station = {
    name: 'Eastport',
    area: null,
    position: EASTPORT,
    distanceKm: 0,
    datum: 'MLLW',
    attribution: '',
    utcOffsets: EASTERN_OFFSETS,
  };
  const curve = [{ timeMs: nowMs - MS_PER_HOUR, heightM: 3 }, ...extremes];

  renderComponent(<TideCard prediction={{ station, extremes, curve }} position={EASTPORT} nowMs={nowMs} />);

  expect(screen.getByLabelText('High: 22:00, 5.5 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Low · Sun: 05:10, 0.0 m')).toBeOnTheScreen();
});

test('sunrise uses the offset of its own time, not that of the night before a change', () => {
  const nowMs = Date.parse('2027-03-14T06:00:00Z');

  renderComponent(<ConditionsCard name="Eastport" forecast={createForecast(nowMs)} nowMs={nowMs} />);

  expect(screen.getByLabelText(/^Sunrise 06:4\d$/)).toBeOnTheScreen();
});

test('a polar day has no sunset', () => {
  const nowMs = Date.parse('2027-06-21T12:00:00Z');

  renderComponent(
    <ConditionsCard
      name="Tromsø"
      forecast={createForecast(nowMs, { position: { lat: 69.65, lon: 18.96 } })}
      nowMs={nowMs}
    />,
  );

  expect(screen.getByText('Midnight sun')).toBeOnTheScreen();
});

test('an unknown wind is not shown as calm', () => {
  renderComponent(<ConditionsCard name="Eastport" forecast={createForecast(0)} nowMs={0} />);

  expect(screen.getByText('Wind unknown')).toBeOnTheScreen();
  expect(screen.queryByText(/km\/h/)).toBeNull();
});

test('a failed marine feed is not shown as flat water', () => {
  renderComponent(<WaveCard forecast={createForecast(0, { waveStatus: 'unavailable' })} nowMs={0} />);

  expect(screen.getByText('No wave forecast right now')).toBeOnTheScreen();
});

test("markup in a station's name stays text", () => {
  const name = `<b>"Tom's"</b> {{distance}} $t(common.back)`;
  const curve = [0, 2].map(timeMs => ({ timeMs, heightM: 1, type: 'high' as const }));
  const station = {
    name,
    area: null,
    position: EASTPORT,
    distanceKm: 0,
    datum: 'MSL',
    attribution: '',
    utcOffsets: EASTERN_OFFSETS,
  };

  renderComponent(<TideCard prediction={{ station, extremes: curve, curve }} position={EASTPORT} nowMs={1} />);

  expect(screen.getByText(`${name} station, 0.0 km · above mean sea level`)).toBeOnTheScreen();
});
