import { getDestinationPoint, type LatLng } from '@keelway/domain/geo';
import { MS_PER_DAY, MS_PER_HOUR } from '@keelway/domain/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { injectFault, launchApp, launchToMap, moveMap, openTab, pressButton, pressMarker } from './support';

const HELGOLAND_STATION = { lat: 54.179, lon: 7.89 };
const COASTAL_POINT = getDestinationPoint(HELGOLAND_STATION, 180, 10_000);
const WUERZBURG = { lat: 49.8, lon: 9.92 };
const TIDE_LABEL = /^(High|Low)( · \w+)?: \d\d:\d\d, -?\d+\.\d\sm$/;

function openWeatherAt(position: LatLng) {
  moveMap(position, 12);
  openTab('Weather');
}

test('acceptance 10: a coastal point 10 km from a station lists wind, forecast, sunrise, sunset and the next tides', async () => {
  await launchToMap();

  openWeatherAt(COASTAL_POINT);

  expect(await screen.findByText(/^From [NESW]+ · gusts \d+\skm\/h · \d+\sBft$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Wind up to \d+\skm\/h, gusts up to \d+\skm\/h$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Sunrise \d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Sunset \d\d:\d\d$/)).toBeOnTheScreen();
  expect(await screen.findByText(/^Helgoland.* station, (9|10)\.\d\skm · above chart datum/)).toBeOnTheScreen();
  const tideTypes = screen.getAllByLabelText(TIDE_LABEL).map(tide => tide.props['aria-label'].slice(0, 1));
  expect(['HLHL', 'LHLH']).toContain(tideTypes.join(''));
});

test('an inland point has no tide station and no waves', async () => {
  await launchToMap();

  openWeatherAt(WUERZBURG);

  expect(await screen.findByText('No tide station nearby')).toBeOnTheScreen();
  await screen.findByText('Next 48 hours');
  expect(screen.queryByText(/^Waves/)).toBeNull();
});

test('the weather shows although the tides fail', async () => {
  await launchToMap();
  injectFault('tides');

  openWeatherAt(COASTAL_POINT);

  await screen.findByText('Tides could not be loaded');
  expect(await screen.findByText('Next 48 hours')).toBeOnTheScreen();
});

test("a gauge opens the weather at its position, and the map's centre is one tap away", async () => {
  await launchToMap();
  moveMap({ lat: 53.868, lon: 8.719 }, 16);
  await pressMarker(/^Pegel Cuxhaven/);
  moveMap(WUERZBURG, 12);

  await pressButton('Weather & tides');
  await screen.findByRole('heading', { name: /^Pegel Cuxhaven/ });
  await pressButton('Show the map centre instead');

  expect(await screen.findByText('No tide station nearby')).toBeOnTheScreen();
});

describe('after a restart without a connection', () => {
  async function restartOffline(elapsedMs: number) {
    await launchToMap();
    openWeatherAt(COASTAL_POINT);
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('keelway.queries')).toMatch(/(?=.*"forecasts")(?=.*"prediction")/),
    );
    await launchApp({
      setUp({ clock, connectivity }) {
        clock.advance(elapsedMs);
        connectivity.setOnline(false);
      },
    });
    await screen.findByTestId('map');
  }

  test('a point 3 km away shows the cached weather and tides with their age', async () => {
    await restartOffline(5 * MS_PER_HOUR);

    openWeatherAt(getDestinationPoint(COASTAL_POINT, 90, 3000));

    await waitFor(() => expect(screen.getAllByText('Saved copy, updated 5 h ago')).toHaveLength(2));
    expect(screen.getByText('Next 48 hours')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(TIDE_LABEL)).toHaveLength(4);
  });

  test('a distant point shows no copy', async () => {
    await restartOffline(0);

    openWeatherAt(WUERZBURG);

    expect(await screen.findByText('Weather could not be loaded')).toBeOnTheScreen();
  });

  test('a forecast that has ended is not shown as the present weather', async () => {
    await restartOffline(4 * MS_PER_DAY);

    openWeatherAt(COASTAL_POINT);

    expect(await screen.findByText('Weather could not be loaded')).toBeOnTheScreen();
  });
});
