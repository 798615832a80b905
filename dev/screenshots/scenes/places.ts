import type { AppDriver } from '../AppDriver';
import type { Scene } from '../scene';

const KIEL_FJORD = { lat: 54.375, lon: 10.175 };
const KIEL_APPROACH = { lat: 54.44, lon: 10.225 };
const LUEBECK = { lat: 53.872, lon: 10.688 };

async function openPlaceSheet(app: AppDriver, name: string): Promise<void> {
  await app.tap(app.t('search.placeholder'));
  await app.search(name);
  await app.page.getByText(app.t('search.nearby')).waitFor({ state: 'hidden' });
  await app.tap(name);
}

async function openPlace(app: AppDriver, name: string): Promise<void> {
  await openPlaceSheet(app, name);
  await app.getControl(app.t('poi.copyCoordinates')).waitFor();
}

async function capturePoi(app: AppDriver, name: string, fileName: string): Promise<void> {
  await openPlace(app, name);
  await app.capture(fileName);
  await app.tap(app.t('common.close'));
}

export const scenes: Scene[] = [
  {
    name: 'map-places',
    isMain: true,
    async run(app) {
      await app.moveMap(LUEBECK, 13.4);
      await app.getControl('Holstenbrücke').waitFor();
      await app.capture('map-places');
      await app.tap(app.t('layers.title'));
      await app.tap(app.t('layers.types.anchorage'));
      await app.capture('map-layers');
      await app.tap(app.t('common.close'));
      await capturePoi(app, 'Hubbrücke Lübeck', 'poi-opening-bridge');
    },
  },
  {
    name: 'map-chart',
    async run(app) {
      await app.moveMap(KIEL_FJORD, 11.5);
      await app.getControl('Yachthafen Laboe').waitFor();
      await app.capture('map-chart');
      await app.moveMap(KIEL_APPROACH, 13);
      await app.capture('map-chart-close');
      await app.tap(app.t('layers.title'));
      await app.tap(app.t('layers.appearances.night'));
      await app.capture('map-night');
    },
  },
  {
    name: 'poi-types',
    async run(app) {
      await capturePoi(app, 'Holstenbrücke', 'poi-low-bridge');
      await capturePoi(app, 'Schleuse Büssau', 'poi-lock');
      await capturePoi(app, 'Yachthafen Laboe', 'poi-marina');
      await capturePoi(app, 'Bootstankstelle Strande', 'poi-fuel');
      await capturePoi(app, 'Pegel Kiel-Holtenau', 'poi-gauge');
    },
  },
  {
    name: 'search',
    isMain: true,
    async run(app) {
      await app.moveMap(KIEL_FJORD, 11.5);
      await openPlace(app, 'Yachthafen Laboe');
      await app.tap(app.t('poi.routeTo'));
      await app.tap(app.t('planner.choosePoint'));
      await app.capture('search-start');
      await app.search('kiel');
      await app.waitForText('Schleuse Kiel-Holtenau');
      await app.capture('search-results');
    },
  },
  {
    name: 'map-states',
    async run(app) {
      await app.moveMap(LUEBECK, 12);
      await app.getControl(app.t('poi.clusterObstacle')).waitFor();
      await app.capture('map-clusters');
      await app.longPressMap(LUEBECK);
      await app.capture('map-pressed-point');
      await app.tap(app.t('common.close'));
      await app.page.evaluate(() => window.preview.services.location.setPermission('blocked'));
      await app.tap(app.t('map.locate'));
      await app.waitForText(app.t('map.locationOffTitle'));
      await app.capture('map-location-off');
      await app.tap(app.t('common.cancel'));
      await app.breakFunction('pois', 'unreachable');
      await openPlaceSheet(app, 'Schleuse Büssau');
      await app.waitForText(app.t('poi.detailFailed'));
      await app.capture('poi-error');
    },
  },
  {
    name: 'place-states',
    async run(app) {
      await app.moveMap(LUEBECK, 13.4);
      await app.getControl('Holstenbrücke').waitFor();
      await app.tap(app.t('search.placeholder'));
      await app.search('xyzzyq');
      await app.waitForText(app.t('search.emptyTitle'));
      await app.capture('search-empty');
      await app.setOnline(false);
      await app.search('laboe');
      await app.waitForText(app.t('search.errorTitle'));
      await app.capture('search-offline');
      await app.tap(app.t('common.back'));
      await app.capture('map-offline');
      await app.moveMap(KIEL_FJORD, 12);
      await app.capture('map-offline-new-area');
    },
  },
];
