import type { BoatHold } from '../../preview/client/boatDriver';
import { SAMPLE_TRIPS } from '../../sampleRegion';
import { signIn } from '../account';
import type { AppDriver } from '../AppDriver';
import { planRoute } from '../planning';
import type { Scene } from '../scene';

const CANAL_TRIP = SAMPLE_TRIPS.luebeckToBerkenthin;
const SAVED_ROUTES = [
  { name: 'Lübeck to Berkenthin', ...CANAL_TRIP },
  { name: 'Kiel to Rendsburg', ...SAMPLE_TRIPS.kielToRendsburg },
];
const BOATS = [{ name: 'Marlin' }];

async function startTrip(app: AppDriver): Promise<void> {
  await signIn(app, { isPremium: true, boats: BOATS });
  await app.setNextMorning();
  await planRoute(app, CANAL_TRIP.start, CANAL_TRIP.end);
  await app.tap(app.t('live.start'));
  await app.waitForText(app.t('live.speed'));
}

function holdBoat(app: AppDriver, hold: BoatHold): Promise<void> {
  return app.page.evaluate(value => window.preview.boat.hold(value), hold);
}

async function downloadRoute(app: AppDriver, name: string): Promise<void> {
  await app.tap(app.t('routes.showMenu', { name }));
  await app.tap(app.t('offlinePack.download'));
}

export const scenes: Scene[] = [
  {
    name: 'live-routing',
    isMain: true,
    async run(app) {
      await startTrip(app);
      await holdBoat(app, { beforeStructure: 'lock', distanceM: 270 });
      await app.capture('live-routing');
      await app.tap(app.t('live.structures'));
      await app.capture('live-structures');
    },
  },
  {
    name: 'live-states',
    async run(app) {
      await startTrip(app);
      await app.capture('live-searching');
      await holdBoat(app, { beforeStructure: 'bridge', distanceM: 320 });
      await app.tap(app.t('live.nightOn'));
      await app.capture('live-night');
      await app.tap(app.t('live.nightOff'));

      await app.setOnline(false);
      await holdBoat(app, { beforeStructure: 'lock', distanceM: 900, offsetM: 220 });
      await app.waitForText(app.t('live.offRoute'));
      await app.capture('live-off-route');
      await app.page.evaluate(() => window.preview.boat.loseSignal());
      await app.waitForText(app.t('live.noSignal'));
      await app.capture('live-no-signal');
      await holdBoat(app, { distanceM: 20 });
      await app.waitForText(app.t('live.arrived'));
      await app.capture('live-arrived');
    },
  },
  {
    name: 'live-unavailable',
    async run(app) {
      await signIn(app, { isPremium: true });
      await app.page.evaluate(() => window.preview.services.location.setPermission('blocked'));
      await planRoute(app, CANAL_TRIP.start, CANAL_TRIP.end);
      await app.waitForText(app.t('live.unavailable.location'));
      await app.capture('live-needs-location');
    },
  },
  {
    name: 'offline-pack',
    async run(app) {
      const [canalRoute, fjordRoute] = SAVED_ROUTES;
      await signIn(app, { isPremium: true, boats: BOATS, routes: SAVED_ROUTES });
      await app.openTab('routes');
      await downloadRoute(app, fjordRoute.name);
      await app.waitForText(new RegExp(`^${app.t('offlinePack.badge')}$`));
      await app.breakFunction('createOfflinePack', 'unanswered');
      await downloadRoute(app, canalRoute.name);
      await app.capture('offline-downloading');
      await app.tap(app.t('routes.showMenu', { name: fjordRoute.name }));
      await app.capture('offline-menu');
      await app.tap(app.t('common.close'));
      await app.setOnline(false);
      await app.page.getByText(fjordRoute.name).click();
      await app.waitForText(app.t('result.distance'));
      await app.capture('offline-route');
      await app.expandSheet();
      await app.scrollToText(app.t('common.sources'));
      await app.capture('offline-route-details');
      await app.setNextMorning();
      await app.tap(app.t('live.start'));
      await app.waitForText(app.t('live.speed'));
      await holdBoat(app, { beforeStructure: 'lock', distanceM: 600 });
      await app.capture('offline-live-routing');
    },
  },
];
