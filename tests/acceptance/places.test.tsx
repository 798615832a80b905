import { isWithinBounds } from '@keelway/domain/geo';
import { parseCoordinates } from '@keelway/domain/places';
import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  getMapCamera,
  launchApp,
  launchToMap,
  longPressMap,
  moveMap,
  pressButton,
  pressMarker,
  searchFor,
} from './support';

const LUEBECK = { lat: 53.872, lon: 10.688 };
const KIEL_CANAL_AT_HOLTENAU = { lat: 54.3655, lon: 10.148 };

const findInStopRow = async (role: string, text: string | RegExp) =>
  within(await screen.findByRole('button', { name: role })).findByText(text);

async function openPlace(name: string) {
  await searchFor(name);
  await pressButton(new RegExp(name));
  await screen.findByRole('button', { name: 'Copy coordinates' });
}

describe('search', () => {
  it('moves the map to a POI found despite a typo', async () => {
    await launchToMap();

    await searchFor('YACHTHAFEN labeo');
    await pressButton(/Yachthafen Laboe/);

    expect(await screen.findByRole('heading', { name: 'Yachthafen Laboe' })).toBeOnTheScreen();
    expect(getMapCamera().center).toEqual({ lat: 54.4035, lon: 10.2145 });
  });

  it('accepts pasted coordinates without a connection', async () => {
    await launchToMap({ setUp: ({ connectivity }) => connectivity.setOnline(false) });

    await searchFor(" 54°30' N 010°15' E\n");
    await pressButton(/Coordinates/);

    expect(getMapCamera().center).toEqual({ lat: 54.5, lon: 10.25 });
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
    moveMap(LUEBECK, 15);

    await pressMarker(/^Hubbrücke Lübeck/);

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
