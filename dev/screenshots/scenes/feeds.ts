import { MS_PER_HOUR } from '@keelway/domain/time';

import { signIn } from '../account';
import type { AppDriver } from '../AppDriver';
import { setStops } from '../planning';
import type { Scene } from '../scene';

const CUXHAVEN = { lat: 53.8745, lon: 8.708 };
const KIEL_FJORD = { lat: 54.405, lon: 10.205 };
const MOELLN = { lat: 53.6282, lon: 10.679 };
const WUERZBURG = { lat: 49.8, lon: 9.92 };
const SEHESTEDT = { lat: 54.364, lon: 9.821 };
const FLEMHUDE_ANCHORAGE = { lat: 54.3365, lon: 9.9655 };

/** Vessels move and can overlap, so this does not go by the pointer's position. */
async function tapMarker(app: AppDriver, name: string): Promise<void> {
  await app.getControl(name).dispatchEvent('click');
}

export const scenes: Scene[] = [
  {
    name: 'weather',
    isMain: true,
    async run(app) {
      await app.moveMap(CUXHAVEN, 12);
      await app.waitForText(app.t('weather.shortCredit'));
      await app.capture('weather-on-map');
      await app.openTab('weather');
      await app.waitForText(app.t('tides.showWeek'));
      await app.waitForText(app.t('waterLevels.title'));
      await app.capture('weather');
      await app.scrollToText(app.t('weather.outlook'));
      await app.capture('weather-details');
    },
  },
  {
    name: 'weather-states',
    async run(app) {
      await app.moveMap(MOELLN, 12);
      await app.breakFunction('weather', 'unanswered');
      await app.breakFunction('tides', 'unreachable');
      await app.openTab('weather');
      await app.waitForText(app.t('tides.loadError'));
      await app.capture('weather-loading-and-error');
      await app.restoreFunctions();

      await app.openTab('map');
      await app.moveMap(WUERZBURG, 12);
      await app.waitUntilSettled();
      await app.openTab('weather');
      await app.waitForText(app.t('tides.noStation'));
      await app.capture('weather-inland');

      await app.openTab('map');
      await app.moveMap(KIEL_FJORD, 12);
      await app.waitUntilSettled();
      await app.openTab('weather');
      await app.tap(app.t('tides.showWeek'));
      await app.scrollToText(app.t('weather.forecast'));
      await app.capture('weather-tide-week');

      await app.setTime(new Date(Date.now() + 5 * MS_PER_HOUR).toISOString());
      await app.setOnline(false);
      await app.openTab('map');
      await app.openTab('weather');
      await app.page.getByText(app.t('weather.forecast')).evaluate(element => element.scrollIntoView({ block: 'end' }));
      await app.capture('weather-offline');
    },
  },
  {
    name: 'weather-search',
    async run(app) {
      await app.openTab('weather');
      await app.tap(app.t('weather.search'));
      await app.capture('search-weather');
      await app.search('Cuxhaven');
      await app.tap(app.t('placeKinds.town'));
      await app.page.getByRole('heading', { name: 'Cuxhaven' }).waitFor();
      await app.waitForText(app.t('tides.showWeek'));
      await app.capture('weather-chosen-place');
      await app.tap(app.t('weather.useMapCenter'));
      await app.page.getByRole('heading', { name: 'Cuxhaven' }).waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'news',
    isMain: true,
    async run(app) {
      await app.openTab('news');
      await app.waitForText(app.t('news.thisWeek'));
      await app.capture('news');
      await app.tap('Rathausschleuse');
      await app.capture('news-detail');
    },
  },
  {
    name: 'news-states',
    async run(app) {
      await app.breakFunction('news', 'unanswered');
      await app.openTab('news');
      await app.capture('news-loading');
      await app.waitForText(app.t('news.loadError'));
      await app.capture('news-error');
      await app.restoreFunctions();

      await app.page.route('**/news', route => route.fulfill({ json: { result: { notices: [], nextCursor: null } } }));
      await app.tap(app.t('common.retry'));
      await app.waitForText(app.t('news.emptyTitle'));
      await app.capture('news-empty');
      await app.restoreFunctions();

      await app.tap(app.t('news.refresh'));
      await app.waitForText(app.t('news.thisWeek'));
      await app.setOnline(false);
      await app.capture('news-offline');
    },
  },
  {
    name: 'notice-on-route',
    async run(app) {
      await setStops(app, SEHESTEDT, FLEMHUDE_ANCHORAGE);
      await app.tap(app.t('planner.calculate'));
      await app.waitForText(app.t('news.readNotice'));
      await app.capture('notice-on-route');
    },
  },
  {
    name: 'ais',
    async run(app) {
      await signIn(app, { isPremium: true });
      await app.moveMap(KIEL_FJORD, 10.8);
      await app.waitForText(app.t('ais.label'));
      await app.capture('ais');
      await tapMarker(app, 'NORDLICHT');
      await app.capture('ais-vessel');
      await app.tap(app.t('common.close'));
      await app.moveMap(KIEL_FJORD, 10.8);
      await tapMarker(app, 'SEESTERN');
      await app.capture('ais-stale-vessel');
    },
  },
];
