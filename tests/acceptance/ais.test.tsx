import { MS_PER_DAY, MS_PER_MINUTE } from '@keelway/domain/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { postAisBatch } from '../../dev/feeds/aisReceiver';
import { SAMPLE_TRIPS } from '../../dev/sampleRegion';
import { encodeName, encodePosition } from '../../functions/src/feeds/__tests__/sentences';
import {
  addresses,
  injectFault,
  launchApp,
  launchSignedIn,
  moveMap,
  openTab,
  pressButton,
  pressMarker,
} from './support';

const POSITION = { lat: 54.75, lon: 10.25 };
const SAVED_ROUTE = { name: 'Kiel Canal', ...SAMPLE_TRIPS.kielToRendsburg };

beforeEach(() => {
  const sentences = [
    encodeName('NORDLICHT', 211000101),
    encodePosition({ mmsi: 211000101, ...POSITION, cog: 135 }),
    encodePosition({ mmsi: 211000102, lat: 54.755, lon: 10.25, sog: 102.35, cog: 360, hdg: 511 }),
  ];
  return postAisBatch(addresses.functionsUrl, sentences.join('\n'));
});

async function showVessels(routes = []) {
  const { services } = await launchSignedIn({ isPremium: true, routes });
  moveMap(POSITION, 12);
  await screen.findByLabelText('NORDLICHT');
  return services;
}

async function expectNoAisAndReadableRoute() {
  await pressButton('Map layers');
  expect(await screen.findByRole('button', { name: /AIS vessels/ })).toHaveTextContent(/Premium/);
  expect(screen.queryByLabelText('NORDLICHT')).toBeNull();
  expect(screen.queryByText(/^AIS: |Loading AIS/)).toBeNull();

  openTab('Routes');
  await pressButton(new RegExp(`^${SAVED_ROUTE.name}`));
  expect(await screen.findByLabelText(/^Distance: \d/)).toBeOnTheScreen();
}

test('acceptance 11: after the subscription expires, the reopened app hides AIS and still opens saved routes', async () => {
  const { billing } = await showVessels([SAVED_ROUTE]);
  act(() => billing.setState('expired'));
  await waitFor(() => expect(screen.queryByLabelText('NORDLICHT')).not.toBeOnTheScreen());

  await launchApp();

  await expectNoAisAndReadableRoute();
});

test('acceptance 11: the same holds when the paid term ends while the app is closed', async () => {
  await showVessels([SAVED_ROUTE]);

  await launchApp({ setUp: ({ clock }) => clock.advance(366 * MS_PER_DAY) });

  await expectNoAisAndReadableRoute();
});

test('a vessel points along its course', async () => {
  await showVessels();

  expect(screen.getByLabelText('NORDLICHT')).toHaveProp('rotationDeg', 135);
});

test('values that a vessel reports as not available are shown as unknown', async () => {
  await showVessels();

  await pressMarker('Vessel 211000102');

  expect(await screen.findAllByLabelText(/^(Speed|Course|Heading): Unknown$/)).toHaveLength(3);
});

test('while the polls fail, a vessel turns stale after 3 minutes and goes after 10', async () => {
  const services = await showVessels();
  injectFault('ais');

  services.clock.advance(3.1 * MS_PER_MINUTE);
  expect(await screen.findByLabelText('NORDLICHT, old position')).toBeOnTheScreen();
  expect(await screen.findByText('AIS last updated 3 min ago')).toBeOnTheScreen();

  services.clock.advance(7 * MS_PER_MINUTE);
  await waitFor(() => expect(screen.queryByLabelText(/^NORDLICHT/)).not.toBeOnTheScreen());
});

test('a vessel that arrives later appears with the next poll', async () => {
  await showVessels();

  await postAisBatch(addresses.functionsUrl, encodePosition({ mmsi: 211000103, lat: 54.745, lon: 10.25 }));

  expect(await screen.findByLabelText('Vessel 211000103')).toBeOnTheScreen();
});

test('the layer switch hides the vessels', async () => {
  await showVessels();
  await pressButton('Map layers');

  fireEvent.press(await screen.findByRole('switch', { name: 'AIS vessels' }));

  expect(screen.queryByLabelText('NORDLICHT')).toBeNull();
});
