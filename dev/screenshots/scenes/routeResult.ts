import { SAMPLE_TRIPS } from '../../sampleRegion';
import { signIn } from '../account';
import { planRoute } from '../planning';
import type { Scene } from '../scene';

const { luebeckToBerkenthin, rendsburgToFriedrichstadt, upTheSchwentine, kielToRendsburg } = SAMPLE_TRIPS;
const MARSTAL = { lat: 54.858, lon: 10.53 };
const CUXHAVEN = { lat: 53.8745, lon: 8.708 };
/** The dev feed has no waves for the Mediterranean. */
const PALMA_BAY = { start: { lat: 39.54, lon: 2.66 }, end: { lat: 39.44, lon: 2.7 } };

export const scenes: Scene[] = [
  {
    name: 'result',
    isMain: true,
    async run(app) {
      await app.setNextMorning();
      await planRoute(app, luebeckToBerkenthin.start, luebeckToBerkenthin.end);
      await app.capture('result');
      await app.tap(app.t('result.fits'));
      await app.capture('result-expanded');
      // The wide variants replace the sheet, which returns at its resting height.
      await app.expandSheet();
      await app.scrollToText(app.t('trip.heights.title'));
      await app.capture('result-timeline');
    },
  },
  {
    name: 'result-unverified',
    async run(app) {
      await app.setNextMorning();
      await planRoute(app, rendsburgToFriedrichstadt.start, rendsburgToFriedrichstadt.end, 'sail');
      await app.capture('result-unverified');
      await app.expandSheet();
      await app.capture('result-findings');
    },
  },
  {
    name: 'result-blocked',
    isMain: true,
    async run(app) {
      await signIn(app, { boats: [{ name: 'Aurora', airDraftM: 4 }] });
      await planRoute(app, upTheSchwentine.start, upTheSchwentine.end);
      await app.capture('result-blocked');
    },
  },
  {
    name: 'result-sea',
    async run(app) {
      await app.setNextMorning();
      await planRoute(app, kielToRendsburg.start, MARSTAL, 'sail');
      await app.capture('result-sea');
      await app.tap(app.t('result.edit'));
      await app.capture('result-edit');
      await app.tap(app.t('common.close'));
      await app.expandSheet();
      await app.choose(app.t('trip.tabs.wind'));
      await app.scrollToText(app.t('trip.wind.title'));
      await app.capture('result-wind');
      await app.scrollToText(app.t('trip.sailing.title'));
      await app.capture('result-sailing');
      await app.choose(app.t('trip.tabs.schedule'));
      await app.capture('result-schedule-free');
    },
  },
  {
    name: 'result-waves-unknown',
    async run(app) {
      await planRoute(app, PALMA_BAY.start, PALMA_BAY.end);
      await app.expandSheet();
      await app.choose(app.t('trip.tabs.wind'));
      await app.waitForText(app.t('trip.wind.wavesUnknown'));
      await app.scrollToText(app.t('trip.wind.title'));
      await app.capture('result-waves-unknown');
    },
  },
  {
    name: 'result-unreachable',
    async run(app) {
      await app.breakFunction('weather', 'unreachable');
      await planRoute(app, luebeckToBerkenthin.start, luebeckToBerkenthin.end);
      await app.expandSheet();
      await app.choose(app.t('trip.tabs.wind'));
      await app.waitForText(app.t('trip.wind.failed'));
      await app.capture('result-wind-error');
    },
  },
  {
    name: 'result-schedule',
    async run(app) {
      await app.setNextMorning();
      await signIn(app, { isPremium: true });
      await planRoute(app, kielToRendsburg.start, CUXHAVEN);
      await app.capture('result-canal-to-sea');
      await app.expandSheet();
      await app.choose(app.t('trip.tabs.schedule'));
      await app.scrollToText(app.t('trip.departure.title'));
      await app.capture('result-departures');
      await app.tap(app.t('trip.stages.title'));
      await app.waitForText(app.t('trip.stages.day', { number: 1, name: '' }).trim());
      await app.scrollToText(app.t('trip.stages.title'));
      await app.capture('result-stages');
    },
  },
];
