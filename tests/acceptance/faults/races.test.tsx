import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_TRIPS } from '../../../dev/sampleRegion';
import {
  chooseBoat,
  chooseRouteAction,
  holdNextResponse,
  launchSignedIn,
  launchToMap,
  moveMap,
  openMenuRow,
  openTab,
  planRoute,
  pressButton,
  pressTwice,
  searchFor,
  setStops,
  signOut,
  spyOnRequests,
  typeText,
} from '../support';

const { lauenburgToMoelln, luebeckToBerkenthin } = SAMPLE_TRIPS;
const { start, end } = lauenburgToMoelln;
const SAVED_ROUTE = { name: 'To Mölln', start, end };

describe('a double tap', () => {
  test('on Calculate shows one result', async () => {
    await launchToMap();
    await setStops(start, end);

    await pressTwice('Calculate');

    await screen.findByLabelText('Duration: 3:40 h');
    expect(screen.getAllByLabelText('Duration: 3:40 h', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('on Start live routing starts one trip', async () => {
    const { services } = await launchSignedIn({ isPremium: true });
    await planRoute(start, end);
    const trackPosition = jest.spyOn(services.location, 'trackPosition');

    await pressTwice('Start live routing');

    await screen.findByRole('button', { name: 'End' });
    expect(trackPosition).toHaveBeenCalledTimes(1);
  });

  test('on Download downloads once', async () => {
    await launchSignedIn({ isPremium: true, routes: [SAVED_ROUTE] });
    const requestSpy = spyOnRequests('createOfflinePack');
    openTab('Routes');
    await pressButton(`Options for ${SAVED_ROUTE.name}`);

    await pressTwice(/Download for offline/);

    await screen.findByText('Offline');
    expect(requestSpy).toHaveBeenCalledTimes(1);
  });

  test('on Export opens one share sheet', async () => {
    const { sharing } = await launchToMap();
    await planRoute(start, end);

    await pressTwice('Export as GPX');

    await waitFor(() => expect(sharing.sharedFiles).not.toEqual([]));
    expect(sharing.sharedFiles).toHaveLength(1);
  });

  test('on Send sends one support message', async () => {
    await launchToMap();
    const requestSpy = spyOnRequests('feedback');
    await openMenuRow(/Support/);
    await typeText('Message', 'The bridge is lower.');

    await pressTwice('Send message');

    await screen.findByText('Your message has reached us.');
    expect(requestSpy).toHaveBeenCalledTimes(1);
  });

  test('on Delete everything deletes the account once', async () => {
    await launchSignedIn();
    const requestSpy = spyOnRequests('deleteAccount');
    await openMenuRow(/Delete account/);

    await pressTwice('Delete everything');

    await screen.findByText('Your account was deleted');
    expect(requestSpy).toHaveBeenCalledTimes(1);
  });
});

describe('a response is ignored when it arrives after', () => {
  test.each([
    ['the stops', () => pressButton('Reverse')],
    ['the boat', () => chooseBoat('Sailboat')],
  ])('%s of the planner changed', async (_input, changeInput) => {
    await launchToMap();
    await setStops(start, end);
    const heldResponse = holdNextResponse('route');
    await pressButton('Calculate');
    const releaseResponse = await heldResponse;

    await changeInput();
    await releaseResponse();

    expect(screen.queryByLabelText(/^Distance:/, { includeHiddenElements: true })).toBeNull();
  });

  test('a stop was dragged again', async () => {
    await launchToMap();
    await planRoute(start, luebeckToBerkenthin.end);
    const heldResponse = holdNextResponse('route');
    fireEvent(screen.getByLabelText('Destination'), 'dragEnd', luebeckToBerkenthin.start);
    const releaseResponse = await heldResponse;

    fireEvent(screen.getByLabelText('Destination'), 'dragEnd', end);
    await screen.findByLabelText('Duration: 3:40 h');
    await releaseResponse();

    expect(screen.getByLabelText('Duration: 3:40 h')).toBeOnTheScreen();
  });

  test('the search text changed', async () => {
    await launchToMap();
    const heldResponse = holdNextResponse('searchPlaces');
    await searchFor('Laboe');
    const releaseResponse = await heldResponse;

    await typeText('Search', 'Sporthafen Wik');
    await screen.findByRole('button', { name: /Sporthafen Wik/ });
    await releaseResponse();

    expect(screen.queryByText(/Yachthafen Laboe/)).toBeNull();
  });

  test('the position of the tides changed', async () => {
    await launchToMap();
    const heldResponse = holdNextResponse('tides');
    moveMap({ lat: 53.868, lon: 8.719 }, 12);
    openTab('Weather');
    const releaseResponse = await heldResponse;

    openTab('Map');
    moveMap({ lat: 49.8, lon: 9.92 }, 12);
    openTab('Weather');
    await screen.findByText('No tide station nearby');
    await releaseResponse();

    expect(screen.getByText('No tide station nearby')).toBeOnTheScreen();
  });

  test('the user left the list of routes', async () => {
    await launchSignedIn({ routes: [SAVED_ROUTE] });
    openTab('Routes');
    const heldResponse = holdNextResponse('firestore');
    fireEvent.press(await screen.findByText(SAVED_ROUTE.name));
    const releaseResponse = await heldResponse;

    openTab('Menu');
    await releaseResponse();

    expect(screen.queryByLabelText(/^Distance:/)).toBeNull();
  });

  test('the user signed out during a download', async () => {
    const { services } = await launchSignedIn({ isPremium: true, routes: [SAVED_ROUTE] });
    const heldResponse = holdNextResponse('createOfflinePack');
    openTab('Routes');
    await chooseRouteAction(SAVED_ROUTE.name, /Download for offline/);
    const releaseResponse = await heldResponse;

    await signOut();
    await releaseResponse();

    expect(await services.files.listFileNames()).toEqual([]);
  });
});
