import { SAMPLE_TRIPS } from '../../sampleRegion';
import type { AppDriver } from '../AppDriver';
import { setStops } from '../planning';
import type { Scene } from '../scene';

const { start, end } = SAMPLE_TRIPS.luebeckToBerkenthin;
const LUEBECK_OLD_TOWN = { lat: 53.8745, lon: 10.6895 };
const DRY_LAND = { lat: 53.78, lon: 10.5 };

async function setThreeStops(app: AppDriver): Promise<void> {
  await app.longPressMap(end);
  await app.tap(app.t('map.setDestination'));
  await app.longPressMap(LUEBECK_OLD_TOWN);
  await app.tap(app.t('map.addVia'));
  await app.longPressMap(start);
  await app.tap(app.t('map.setStart'));
}

export const scenes: Scene[] = [
  {
    name: 'planner',
    isMain: true,
    async run(app) {
      await setThreeStops(app);
      await app.tap(app.t('trip.departure.later'));
      await app.capture('planner');
    },
  },
  {
    name: 'planner-stops',
    async run(app) {
      await setThreeStops(app);
      await app.drag(app.getControl(app.t('planner.reorder', { stop: app.t('planner.destination') })), 0);

      await app.page.getByRole('button', { name: new RegExp(`${app.t('planner.start')}.*Berkenthin`) }).waitFor();
      await app.capture('planner-reordered');
      await app.tap(app.t('planner.reorder', { stop: app.t('planner.via', { number: 1 }) }));
      await app.capture('planner-reorder-menu');
      await app.tap(app.t('common.close'));
      await app.tap(app.t('planner.addVia'));
      await app.tap(app.t('search.chooseOnMap'));
      await app.capture('stop-picker');
      await app.tap(app.t('common.close'));
      await app.tap(app.t('boatPicker.presets.motor'));
      await app.capture('boat-picker');
    },
  },
  {
    name: 'planner-states',
    async run(app) {
      await app.tap(app.t('map.planRoute'));
      await app.capture('planner-empty');
      await app.goBack();
      await setStops(app, start, DRY_LAND);
      await app.breakFunction('route', 'unanswered');
      await app.tap(app.t('planner.calculate'));
      await app.capture('planner-calculating');
      await app.waitForText(app.t('errors.TIMEOUT'));
      await app.capture('planner-timeout');
      await app.restoreFunctions();
      await app.tap(app.t('common.retry'));
      await app.waitForText(app.t('errors.POINT_OFF_WATERWAY'));
      await app.capture('planner-off-waterway');
      await app.setOnline(false);
      await app.capture('planner-offline');
      await app.setOnline(true);
      await app.goBack();
      await app.moveMap(DRY_LAND, 10);
      await app.capture('map-off-waterway');
    },
  },
];
