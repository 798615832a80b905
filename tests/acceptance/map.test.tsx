import { MS_PER_HOUR } from '@keelway/domain/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addresses, getMapCamera, launchApp, launchToMap, moveMap, pressButton, readDeviceStorage } from './support';

const LUEBECK = { lat: 53.872, lon: 10.688 };

const findMarker = (label: RegExp) => screen.findByLabelText(label);

async function showLuebeck() {
  moveMap(LUEBECK, 15);
  await findMarker(/^Hubbrücke Lübeck/);
}

// The emulator starts a process for each concurrent call, which on a busy machine outlasts the app's request timeout.
// A map view makes up to four `pois` calls at once; these preflight requests start their processes.
beforeAll(async () => {
  const functionNames = ['pois', 'pois', 'pois', 'pois', 'createTileToken', 'reverseGeocode', 'weather'];
  await Promise.all(functionNames.map(name => fetch(`${addresses.functionsUrl}/${name}`, { method: 'OPTIONS' })));
}, 120_000);

describe('locate', () => {
  const denyLocation = services => services.location.setPermission('blocked');

  it('acceptance 9: with the location permission denied, locate shows a settings prompt', async () => {
    const { location } = await launchToMap({ setUp: denyLocation });

    await pressButton('Show my position');
    expect(await screen.findByText('Location is off')).toBeOnTheScreen();
    await pressButton('Open settings');

    expect(location.getOpenSettingsCount()).toBe(1);
    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });

  it('returns to the last viewed area after a restart without the permission', async () => {
    await launchToMap();
    await showLuebeck();

    await launchApp({ setUp: denyLocation });

    await screen.findByTestId('map');
    expect(getMapCamera()).toMatchObject({ center: LUEBECK, zoom: 15 });
  });
});

describe('markers', () => {
  it('marks a bridge that the active boat does not fit, with its height', async () => {
    await launchToMap();

    await showLuebeck();

    expect(await findMarker(/^Holstenbrücke · 2.2\sm · Your boat does not fit$/)).toBeOnTheScreen();
    expect(await findMarker(/^Hubbrücke Lübeck · 2.4\sm$/)).toBeOnTheScreen();
  });

  it('judges the markers again when the boat changes', async () => {
    await launchToMap();
    await showLuebeck();

    await pressButton(/Change boat/);
    fireEvent.press(await screen.findByRole('radio', { name: /Sailboat/ }));

    expect(await findMarker(/^Hubbrücke Lübeck · 5.4\sm · Your boat does not fit$/)).toBeOnTheScreen();
  });

  it('zooms in on a pressed cluster', async () => {
    await launchToMap();
    moveMap(LUEBECK, 8);

    fireEvent.press((await screen.findAllByLabelText(/^\d+ places$/))[0]);

    expect(getMapCamera().zoom).toBe(10);
  });

  it('remembers a hidden POI type after a restart', async () => {
    await launchToMap();
    await showLuebeck();
    await pressButton('Map layers');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Bridges' }));

    await launchApp();

    await findMarker(/^Hansa-Marina Lübeck/);
    expect(screen.queryByLabelText(/^Hubbrücke Lübeck/)).toBeNull();
  });

  it('shows cached POIs with their age after a restart without a connection', async () => {
    await launchToMap();
    await showLuebeck();
    await waitFor(async () => expect(await readDeviceStorage()).toContain('Hubbrücke Lübeck'));

    await launchApp({
      setUp({ clock, connectivity }) {
        connectivity.setOnline(false);
        clock.setTime(Date.now() + 3.5 * MS_PER_HOUR);
      },
    });

    expect(await findMarker(/^Hubbrücke Lübeck/)).toBeOnTheScreen();
    expect(await screen.findByText('Saved copy, updated 3 h ago')).toBeOnTheScreen();
  });

  it('says that places are missing in an area that was never loaded', async () => {
    const { connectivity } = await launchToMap();
    await showLuebeck();

    act(() => connectivity.setOnline(false));
    moveMap({ lat: 52.09, lon: 5.12 }, 15);

    expect(await screen.findByText('Places not loaded')).toBeOnTheScreen();
  });
});

describe('nautical overlay', () => {
  it('has a URL that the tile function accepts', async () => {
    await launchToMap();

    const { urlTemplate } = (await screen.findByTestId('map-tiles')).props;
    const response = await fetch(urlTemplate.replace('{z}/{x}/{y}', '12/2163/1307'));

    expect([response.status, response.headers.get('Content-Type')]).toEqual([200, 'image/png']);
  });

  it('can be turned off, and the credits stay', async () => {
    await launchToMap();
    await screen.findByTestId('map-tiles');

    await pressButton('Map layers');
    fireEvent.press(screen.getByRole('switch', { name: 'Nautical chart' }));

    expect(screen.queryByTestId('map-tiles')).toBeNull();
    expect(screen.getByText(/OpenStreetMap contributors/)).toBeOnTheScreen();
  });
});
