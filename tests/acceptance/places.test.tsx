import { isWithinBounds } from '@keelway/domain/geo';
import { parseCoordinates } from '@keelway/domain/places';
import { MS_PER_HOUR } from '@keelway/domain/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { addresses, launchApp, launchToMap, longPressMap, moveMap, pressButton } from './support';

const LUEBECK = { lat: 53.872, lon: 10.688 };
const KIEL_CANAL_AT_HOLTENAU = { lat: 54.3655, lon: 10.148 };

const getCamera = () => screen.getByTestId('map').props.camera;
const findMarker = (label: RegExp) => screen.findByLabelText(label);

const findInStopRow = async (role: string, text: string | RegExp) =>
  within(await screen.findByRole('button', { name: role })).findByText(text);

async function showLuebeck() {
  moveMap(LUEBECK, 15);
  await findMarker(/^Hubbrücke Lübeck/);
}

async function searchFor(query: string) {
  await pressButton(/Search places/);
  fireEvent.changeText(await screen.findByLabelText('Search'), query);
}

async function openPlace(name: string) {
  await searchFor(name);
  await pressButton(new RegExp(name));
  await screen.findByRole('button', { name: 'Copy coordinates' });
}

/** Resolves once the device storage holds `text` under `key`; the query cache is written with a delay. */
async function waitUntilStored(key: string, text: string) {
  await waitFor(async () => expect(await AsyncStorage.getItem(key)).toContain(text));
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
    expect(getCamera()).toMatchObject({ center: LUEBECK, zoom: 15 });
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

    expect(getCamera().zoom).toBe(10);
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
    await waitUntilStored('keelway.queries', 'Hubbrücke Lübeck');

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

describe('search', () => {
  it('moves the map to a POI found despite a typo', async () => {
    await launchToMap();

    await searchFor('YACHTHAFEN labeo');
    await pressButton(/Yachthafen Laboe/);

    expect(await screen.findByRole('heading', { name: 'Yachthafen Laboe' })).toBeOnTheScreen();
    expect(getCamera().center).toEqual({ lat: 54.4035, lon: 10.2145 });
  });

  it('accepts pasted coordinates without a connection', async () => {
    await launchToMap({ setUp: ({ connectivity }) => connectivity.setOnline(false) });

    await searchFor(" 54°30' N 010°15' E\n");
    await pressButton(/Coordinates/);

    expect(getCamera().center).toEqual({ lat: 54.5, lon: 10.25 });
  });

  it('offers a chosen place again after a restart', async () => {
    await launchToMap();
    await openPlace('Yachthafen Laboe');

    await launchApp();
    await pressButton(/Search places/);

    expect(await screen.findByRole('button', { name: /Yachthafen Laboe/ })).toBeOnTheScreen();
  });

  it("sets a planner's stop", async () => {
    await launchToMap();
    await pressButton('Plan route');

    await pressButton(/^Start/);
    fireEvent.changeText(await screen.findByLabelText('Search'), 'sporthafen wik');
    await pressButton(/Sporthafen Wik/);

    expect(await findInStopRow('Start', 'Sporthafen Wik')).toBeOnTheScreen();
  });

  it('names a stop that was set by a long press', async () => {
    await launchToMap();

    longPressMap(KIEL_CANAL_AT_HOLTENAU);
    await pressButton('Set as start');
    await pressButton('Plan route');

    expect(await findInStopRow('Start', /^Nord-Ostsee-Kanal/)).toBeOnTheScreen();
  });
});

describe('POI detail', () => {
  it("shows an opening bridge's verdict, heights, hours and VHF channel", async () => {
    await launchToMap();
    await showLuebeck();

    fireEvent.press(await findMarker(/^Hubbrücke Lübeck/));

    expect(await screen.findByText('Hours today')).toBeOnTheScreen();
    expect(screen.getByText(/^Must open for/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Height closed: 2.4 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Height open: 5.4 m')).toBeOnTheScreen();
    expect(screen.getByText('VHF channel')).toBeOnTheScreen();
  });

  it("shows a lock's dimensions and that it is in service", async () => {
    await launchToMap();

    await openPlace('Schleuse Kiel-Holtenau');

    expect(screen.getByLabelText('Length: 310.0 m')).toBeOnTheScreen();
    expect(screen.getByText('In service')).toBeOnTheScreen();
  });

  it('copies the coordinates', async () => {
    const { clipboard } = await launchToMap();
    await openPlace('Yachthafen Laboe');

    await pressButton('Copy coordinates');

    expect(parseCoordinates(clipboard.getText())).toEqual({
      lat: expect.closeTo(54.4035, 4),
      lon: expect.closeTo(10.2145, 4),
    });
  });

  it.each([
    ['Route here', 'Destination'],
    ['Route from here', 'Start'],
  ])('opens the planner from "%s"', async (buttonName, role) => {
    await launchToMap();
    await openPlace('Yachthafen Laboe');

    await pressButton(buttonName);

    expect(await findInStopRow(role, 'Yachthafen Laboe')).toBeOnTheScreen();
  });

  it('shows a name with markup, quotes and braces as text', async () => {
    const name = `<b>"O'Neil"</b> & {{count}} $t(common.close)`;
    const poi = { id: 'marina-x', type: 'marina', name, ...LUEBECK };
    await launchToMap({
      setUp({ backend: { api } }) {
        const call = api.call;
        api.call = (endpoint, request, options) =>
          request.kind === 'area'
            ? Promise.resolve({ pois: isWithinBounds(poi, request.bounds) ? [poi] : [], clusters: [] })
            : call(endpoint, request, options);
      },
    });
    moveMap(LUEBECK, 15);

    fireEvent.press(await screen.findByLabelText(name));

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });
});
