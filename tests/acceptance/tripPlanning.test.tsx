import { MS_PER_DAY } from '@keelway/domain/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import moment from 'moment';

import { SAMPLE_TRIPS } from '../../dev/sampleRegion';
import {
  chooseBoat,
  injectFault,
  launchSignedIn,
  launchToMap,
  longPressMap,
  planRoute,
  pressButton,
  setStops,
  spyOnRequests,
  stallRequest,
} from './support';

const { lauenburgToMoelln, luebeckToBerkenthin, towardGeesthachtWeir } = SAMPLE_TRIPS;
/** Through the Rathausschleuse, which a sample notice closes from yesterday for 12 days. */
const THROUGH_CLOSED_LOCK = { start: { lat: 53.5485, lon: 9.9865 }, end: { lat: 53.5548, lon: 9.9955 } };

const getDateInDays = (dayCount: number) => moment(Date.now() + dayCount * MS_PER_DAY).format('YYYY-MM-DD');

function chooseOption(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

async function enterDeparture(text: string) {
  await pressButton(/^Departure time/);
  fireEvent.changeText(await screen.findByLabelText('YYYY-MM-DD HH:mm'), text);
  await pressButton('Done');
}

/** Plans the trip through the closed lock for a day after the closure, and opens the When tab. */
async function planAfterClosure() {
  await launchToMap();
  await setStops(THROUGH_CLOSED_LOCK.start, THROUGH_CLOSED_LOCK.end);
  await chooseBoat('Rowing boat');
  chooseOption('Leave at');
  await enterDeparture(`${getDateInDays(14)} 12:00`);
  await pressButton('Calculate');
  await screen.findByLabelText(/^Duration:/);
  chooseOption('When');
}

test('the timeline gives a lock its time and distance', async () => {
  await launchToMap();
  await planRoute(luebeckToBerkenthin.start, luebeckToBerkenthin.end);

  expect(screen.getByRole('button', { name: /Büssau/ })).toHaveTextContent(/\d\d:\d\dkm 1\d\.\d.*Lock/);
});

test('tapping a bar of the height chart moves the map to its bridge', async () => {
  await launchToMap();
  await planRoute(luebeckToBerkenthin.start, luebeckToBerkenthin.end);

  fireEvent.press(screen.getAllByRole('button', { name: /, Pass under$/ })[0]);

  expect(screen.getByTestId('map').props.camera.zoom).toBe(15);
});

test('another departure time is applied on the phone, without a request', async () => {
  await launchToMap();
  await planRoute(SAMPLE_TRIPS.kielToRendsburg.start, SAMPLE_TRIPS.upTheSchwentine.end);
  const requestSpy = spyOnRequests('route');
  chooseOption('When');

  await enterDeparture(`${getDateInDays(1)} 12:00`);

  expect(await screen.findByText(/Tomorrow 12:00|leave at 12:00/)).toBeOnTheScreen();
  expect(requestSpy).not.toHaveBeenCalled();
});

test('moving the departure into a closure asks for a new route', async () => {
  await planAfterClosure();

  await enterDeparture(`${getDateInDays(2)} 12:00`);

  expect(await screen.findByRole('heading', { name: 'Blocked' })).toBeOnTheScreen();
});

test('no verdict is shown while the new route is being calculated', async () => {
  await planAfterClosure();
  injectFault('route', stallRequest);

  await enterDeparture(`${getDateInDays(2)} 12:00`);

  expect(await screen.findByText('Checking the route again')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Your boat fits|Check \w+)$/)).toBeNull();
});

test('when the new route fails, the shown route keeps its own departure', async () => {
  await planAfterClosure();
  injectFault('route');
  const plannedDate = screen.getByRole('button', { name: /^Departure date/ }).props.accessibilityLabel;

  await enterDeparture(`${getDateInDays(2)} 12:00`);

  expect(await screen.findByText('The route was not changed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: plannedDate })).toBeOnTheScreen();
});

test('day stages split the trip at a mooring', async () => {
  await launchToMap();
  await planRoute(lauenburgToMoelln.start, luebeckToBerkenthin.start);
  chooseOption('When');

  fireEvent.press(screen.getByRole('switch', { name: 'Day stages' }));

  expect(await screen.findByText(/^Day 2: /)).toBeOnTheScreen();
});

test('a day without a mooring in reach says so', async () => {
  await launchToMap();
  await planRoute(lauenburgToMoelln.start, lauenburgToMoelln.end, 'Rowing boat');
  chooseOption('When');
  fireEvent.press(screen.getByRole('switch', { name: 'Day stages' }));

  for (let hours = 6; hours > 2; hours -= 1) {
    await pressButton('Fewer hours a day');
  }

  expect(await screen.findAllByText('No mooring in reach on this day')).not.toHaveLength(0);
});

test('a free user is offered Premium instead of the departure comparison', async () => {
  await launchToMap();
  await planRoute(towardGeesthachtWeir.start, towardGeesthachtWeir.end);
  chooseOption('When');

  expect(screen.getByText('Current-aware timing')).toBeOnTheScreen();
  expect(screen.queryByText('When to leave')).toBeNull();
});

test('a premium user sees the current on each stretch and the departures', async () => {
  await launchSignedIn({ isPremium: true });
  await planRoute(towardGeesthachtWeir.start, towardGeesthachtWeir.end);
  chooseOption('When');

  expect(screen.getByText(/5.0 km\/h against you/)).toBeOnTheScreen();
  expect(screen.getAllByRole('radio', { name: /Arrive/ })).toHaveLength(24);
});

test('the wind tab shows the forecast along the route', async () => {
  await launchToMap();
  await planRoute(lauenburgToMoelln.start, lauenburgToMoelln.end);
  chooseOption('Wind');

  expect(await screen.findAllByText(/^Gusts \d+ km\/h$/)).not.toHaveLength(0);
});

test('reversing the route turns the current round', async () => {
  await launchToMap();
  await planRoute(towardGeesthachtWeir.start, towardGeesthachtWeir.end, 'Rowing boat');
  expect(screen.getByText('Strong current')).toBeOnTheScreen();

  await pressButton('Edit route');
  await pressButton('Reverse route');

  await waitFor(() => expect(screen.queryByText('Strong current')).not.toBeOnTheScreen());
});

test('dragging a stop on the map calculates the route again', async () => {
  await launchToMap();
  await planRoute(lauenburgToMoelln.start, luebeckToBerkenthin.end);

  fireEvent(screen.getByLabelText('Destination'), 'dragEnd', lauenburgToMoelln.end);

  expect(await screen.findByLabelText('Duration: 3:40 h')).toBeOnTheScreen();
});

test('moving a via point down makes it the destination', async () => {
  await launchToMap();
  longPressMap(lauenburgToMoelln.start);
  await pressButton('Set as start');
  longPressMap(lauenburgToMoelln.end);
  await pressButton('Add as via point');
  longPressMap(lauenburgToMoelln.start);
  await pressButton('Set as destination');

  await pressButton('Reorder Via 1');
  await pressButton('Move down');
  await pressButton('Remove via 1');
  await pressButton('Calculate');

  expect(await screen.findByLabelText('Distance: 30.0 km')).toBeOnTheScreen();
});

test('the exported GPX file has the route and its named locks', async () => {
  const { sharing } = await launchToMap();
  await planRoute(luebeckToBerkenthin.start, luebeckToBerkenthin.end);

  await pressButton('Export as GPX');

  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  const [{ fileName, text }] = sharing.sharedFiles;
  const properties = gpx(new DOMParser().parseFromString(text, 'text/xml')).features.map(feature => feature.properties);
  expect(fileName).toMatch(/^[\p{L}\d-]+\.gpx$/u);
  expect(properties.filter(entry => entry?._gpxType === 'rte')).toHaveLength(1);
  expect(properties.filter(entry => entry?.type === 'lock').map(entry => entry?.name)).toEqual([
    expect.stringContaining('Büssau'),
    expect.stringContaining('Krummesse'),
  ]);
});
