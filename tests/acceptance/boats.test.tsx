import { screen } from '@testing-library/react-native';

import { SAMPLE_TRIPS } from '../../dev/sampleRegion/trips';
import {
  fillBoatFields,
  fillNewBoat,
  launchApp,
  launchSignedIn,
  openMenuRow,
  planRoute,
  pressButton,
  pressRadio,
  pressTwice,
  typeText,
} from './support';

test('acceptance 2: the empty state shows, draft 0 is refused, and a valid boat is listed as active', async () => {
  await launchSignedIn();
  await openMenuRow(/Boats/);
  expect(await screen.findByText('No boats yet')).toBeVisible();

  await pressButton('Add a boat');
  await fillBoatFields({ Draft: '0' });
  await pressButton('Save boat');
  expect(await screen.findByText('Enter a draft above 0 and up to 5 m.')).toBeVisible();

  await typeText('Draft', '0.9');
  await pressButton('Save boat');
  expect(await screen.findByText('Active')).toBeVisible();
  expect(screen.getByText('Marlin')).toBeVisible();
  expect(screen.getByText('Air draft 2.4 m · Draft 0.9 m')).toBeVisible();
});

test('a rowing boat starts with a cruise speed of 6 km/h', async () => {
  await launchSignedIn();
  await fillNewBoat();

  await pressRadio('Row');

  expect(await screen.findByDisplayValue('6')).toBeVisible();
});

test('a double tap on Save adds one boat', async () => {
  await launchSignedIn();
  await fillNewBoat();

  await pressTwice('Save boat');

  await screen.findByText('Active');
  expect(screen.getAllByRole('button', { name: 'Delete Marlin' })).toHaveLength(1);
});

test('a route is checked against the boat that was made active', async () => {
  await launchSignedIn({ boats: [{ name: 'Marlin' }, { name: 'Tall One', airDraftM: 4 }] });

  await planRoute(SAMPLE_TRIPS.upTheSchwentine.start, SAMPLE_TRIPS.upTheSchwentine.end, 'Tall One');

  expect(screen.getAllByText(/Your boat needs 4.3 m, the bridge is 4.1 m/)[0]).toBeVisible();
});

test('the active boat is there after a cold start without a connection', async () => {
  await launchSignedIn({ boats: [{ name: 'Marlin' }] });

  await launchApp({ setUp: services => services.connectivity.setOnline(false) });

  expect(await screen.findByRole('button', { name: /Marlin/ })).toBeVisible();
});
