import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDevAccount } from '../../dev/accounts/createDevAccount';
import { SAMPLE_TRIPS } from '../../dev/sampleRegion/trips';
import { readSavedRoutes } from '../../src/services/account/savedRouteRepository';
import {
  addresses,
  chooseRouteAction,
  dropResponse,
  goBack,
  injectFault,
  injectFaultOnce,
  launchSignedIn,
  launchToMap,
  openMenuRow,
  openTab,
  planRoute,
  pressButton,
  pressTwice,
  submitPassword,
  typeText,
} from './support';

const { kielToRendsburg, upTheSchwentine } = SAMPLE_TRIPS;
const KIEL_ROUTE = { name: 'Kiel Canal', ...kielToRendsburg };
const THREE_ROUTES = ['First', 'Second', 'Third'].map(name => ({ ...KIEL_ROUTE, name }));

async function readRouteNames({ services, account }) {
  const routes = await readSavedRoutes({ firestore: services.backend.firestore, uid: account.uid });
  return routes.map(route => route.name);
}

async function planAndStartSaving() {
  await planRoute(kielToRendsburg.start, kielToRendsburg.end);
  await pressButton('Save');
}

async function openRoute(name: string) {
  openTab('Routes');
  fireEvent.press(await screen.findByText(name));
  await screen.findByLabelText(/^Distance:/);
}

async function deleteRoute(name: string) {
  openTab('Routes');
  await chooseRouteAction(name, 'Delete');
}

describe('saving', () => {
  test("acceptance 6: a free user's fourth save opens the Premium screen", async () => {
    const session = await launchSignedIn({ routes: THREE_ROUTES });

    await planAndStartSaving();
    await pressButton('Save route');

    expect(await screen.findByRole('heading', { name: 'Keelway Premium' })).toBeVisible();
    expect(await readRouteNames(session)).toHaveLength(3);
  });

  test('a guest signs in and continues with the same route', async () => {
    const account = await createDevAccount(addresses);
    const services = await launchToMap();

    await planAndStartSaving();
    await submitPassword(account);
    await typeText('Name', ' <b>{{name}}</b> ');
    await pressButton('Save route');

    await screen.findByRole('button', { name: 'Saved' });
    expect(await readRouteNames({ services, account })).toEqual(['<b>{{name}}</b>']);
  });

  test('a retry after a lost response, tapped twice, saves one route', async () => {
    const session = await launchSignedIn();
    injectFaultOnce('saveRoute', dropResponse);

    await planAndStartSaving();
    await pressButton('Save route');
    await screen.findByText('Not saved');
    await pressTwice('Save route');

    await screen.findByRole('button', { name: 'Saved' });
    expect(await readRouteNames(session)).toHaveLength(1);
  });
});

describe('saving a changed version of a saved route', () => {
  async function reverseAndStartSaving(name: string) {
    await openRoute(name);
    await pressButton('Edit route');
    await pressButton(/Reverse route/);
    await pressButton('Save');
  }

  test('replacing it keeps its name and needs no free slot', async () => {
    const session = await launchSignedIn({ routes: THREE_ROUTES });

    await reverseAndStartSaving('Second');
    await pressButton('Replace saved route');

    await screen.findByRole('button', { name: 'Saved' });
    expect(await readRouteNames(session)).toEqual(['Second', 'Third', 'First']);
  });

  test('saving it as a new route keeps the original', async () => {
    const session = await launchSignedIn({ routes: [KIEL_ROUTE] });

    await reverseAndStartSaving('Kiel Canal');
    await pressButton('Save as a new route');
    await typeText('Name', 'Back to Kiel');
    await pressButton('Save route');

    await screen.findByRole('button', { name: 'Saved' });
    expect(await readRouteNames(session)).toEqual(['Back to Kiel', 'Kiel Canal']);
  });
});

describe('opening', () => {
  test('a blocked route reopens with its warning', async () => {
    await launchSignedIn({
      boats: [{ name: 'Tall One', airDraftM: 4 }],
      routes: [{ name: 'Upriver', ...upTheSchwentine }],
    });

    await openRoute('Upriver');

    expect(screen.getAllByText(/Your boat needs 4.3 m, the bridge is 4.1 m/)[0]).toBeVisible();
  });

  test('the verdict is withheld once the boat has changed, until the route is calculated again', async () => {
    await launchSignedIn({ boats: [{ name: 'Marlin' }], routes: [{ name: 'Upriver', ...upTheSchwentine }] });
    await openMenuRow(/Boats/);
    await pressButton(/^Air draft/);
    await typeText('Air draft', '4');
    await pressButton('Save boat');
    await screen.findByText(/Air draft 4.0 m/);
    await goBack();

    await openRoute('Upriver');
    expect(screen.getByText('Marlin has changed since you planned this')).toBeVisible();
    expect(screen.queryByText('Your boat fits')).toBeNull();

    await pressButton('Calculate again for Marlin');
    expect(await screen.findByRole('heading', { name: 'Blocked' })).toBeVisible();
  });

  test('the verdict for a boat that is not active is withheld', async () => {
    const boats = [{ name: 'Svala', type: 'sail' }, { name: 'Marlin' }];
    await launchSignedIn({ boats, routes: [{ ...KIEL_ROUTE, boatName: 'Marlin' }] });

    await openRoute('Kiel Canal');

    expect(screen.getByText('Planned for Marlin, not your active boat')).toBeVisible();
    expect(screen.queryByText('Your boat fits')).toBeNull();
  });

  test('deleting a boat that a route uses asks first, and the route then shows a deleted boat', async () => {
    await launchSignedIn({ boats: [{ name: 'Marlin' }], routes: [KIEL_ROUTE] });
    await openMenuRow(/Boats/);

    await pressButton('Delete Marlin');
    expect(await screen.findByText(/1 saved route uses this boat/)).toBeVisible();
    await pressButton('Delete boat');
    await screen.findByText('No boats yet');
    await goBack();
    openTab('Routes');

    expect(await screen.findByText(/^Deleted boat ·/)).toBeVisible();
    expect(screen.queryByText('Your boat fits')).toBeNull();
  });
});

describe('the list', () => {
  test('a renamed route keeps its new name', async () => {
    const session = await launchSignedIn({ routes: [KIEL_ROUTE] });
    openTab('Routes');

    await chooseRouteAction('Kiel Canal', /Rename/);
    await typeText('Name', 'Summer trip');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Options for Summer trip' })).toBeVisible();
    expect(await readRouteNames(session)).toEqual(['Summer trip']);
  });

  test('Undo keeps a deleted route, and the next deletion goes through after its undo period', async () => {
    const session = await launchSignedIn({ routes: THREE_ROUTES.slice(0, 2) });

    await deleteRoute('First');
    await pressButton('Undo');
    await deleteRoute('Second');

    await waitFor(async () => expect(await readRouteNames(session)).toEqual(['First']), { interval: 500 });
    expect(screen.getByText('First')).toBeVisible();
  });

  test('a deletion that fails says so and brings the route back', async () => {
    await launchSignedIn({ routes: [KIEL_ROUTE] });
    injectFault('firestore');

    await deleteRoute('Kiel Canal');

    expect(await screen.findByText('“Kiel Canal” was not deleted')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Options for Kiel Canal' })).toBeVisible();
  });
});
