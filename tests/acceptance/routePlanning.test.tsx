import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_TRIPS } from '../../dev/sampleRegion';
import { launchSignedIn, launchToMap, longPressMap, planRoute, pressButton, setStops } from './support';

const {
  kielToRendsburg,
  lauenburgToMoelln,
  luebeckToBerkenthin,
  rendsburgToFriedrichstadt,
  towardGeesthachtWeir,
  upTheSchwentine,
} = SAMPLE_TRIPS;
const DRY_LAND = { lat: 54.05, lon: 9.95 };

test('acceptance 3: a 4.1 m bridge on the only path warns a boat with 4.0 m air draft', async () => {
  await launchSignedIn({ boats: [{ name: 'Aurora', airDraftM: 4 }] });
  await screen.findByText('Aurora');
  await planRoute(upTheSchwentine.start, upTheSchwentine.end);

  expect(screen.getByRole('heading', { name: 'Blocked' })).toBeOnTheScreen();
  expect(screen.getAllByText('Your boat needs 4.3 m, the bridge is 4.1 m.')).not.toHaveLength(0);
  expect(screen.getByLabelText(/^Min. clearance: 4.1 m/)).toBeOnTheScreen();
});

test('acceptance 4: a rowing boat at 6 km/h is warned of a 5 km/h current', async () => {
  await launchToMap();
  await planRoute(towardGeesthachtWeir.start, towardGeesthachtWeir.end, 'Rowing boat');

  expect(screen.getByRole('button', { name: /5.0 km\/h against you/ })).toHaveTextContent(
    /Your boat cannot make headway against the current here./,
  );
});

test('acceptance 5: 30 km and 2 locks at 10 km/h take 3:40', async () => {
  await launchToMap();
  await planRoute(lauenburgToMoelln.start, lauenburgToMoelln.end);

  expect(screen.getByLabelText('Duration: 3:40 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 30.0 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Locks: 2')).toBeOnTheScreen();
});

test('a route with unknown values is never shown as fitting', async () => {
  await launchToMap();
  await planRoute(rendsburgToFriedrichstadt.start, rendsburgToFriedrichstadt.end);

  expect(screen.getByRole('heading', { name: 'Not checked' })).toBeOnTheScreen();
  expect(screen.queryByText('Your boat fits')).toBeNull();
});

test('a point on dry land is refused at that point', async () => {
  await launchToMap();
  await setStops(kielToRendsburg.start, DRY_LAND);
  await pressButton('Calculate');

  const stopRow = await screen.findByRole('button', { name: 'Point is not on a navigable waterway' });
  expect(stopRow).toHaveTextContent(/Destination/);
});

test('a via point is part of the route', async () => {
  await launchToMap();
  longPressMap(luebeckToBerkenthin.start);
  await pressButton('Set as start');
  longPressMap(luebeckToBerkenthin.end);
  await pressButton('Add as via point');
  longPressMap(luebeckToBerkenthin.start);
  await pressButton('Set as destination');
  await pressButton('Calculate');

  expect(await screen.findByLabelText('Locks: 4')).toBeOnTheScreen();
});

test('tapping a warning moves the map to it', async () => {
  await launchToMap();
  await planRoute(luebeckToBerkenthin.start, luebeckToBerkenthin.end, 'Sailboat');

  fireEvent.press(screen.getAllByRole('button', { name: /is too low/ })[0]);

  expect(screen.getByTestId('map').props.camera.zoom).toBe(15);
});

test('choosing another boat on a blocked route calculates it again', async () => {
  await launchToMap();
  await planRoute(luebeckToBerkenthin.start, luebeckToBerkenthin.end, 'Sailboat');

  await pressButton('Change boat');
  fireEvent.press(await screen.findByRole('radio', { name: /Motorboat/ }));

  expect(await screen.findByText('Your boat fits')).toBeOnTheScreen();
});

test('Calculate is disabled when the connection is lost', async () => {
  const { connectivity } = await launchToMap();
  await setStops(kielToRendsburg.start, kielToRendsburg.end);

  connectivity.setOnline(false);

  expect(await screen.findByRole('button', { name: 'Calculate', disabled: true })).toBeOnTheScreen();
});
