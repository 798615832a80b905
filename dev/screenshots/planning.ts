import type { BoatType } from '@keelway/domain/boat';
import type { LatLng } from '@keelway/domain/geo';

import type { AppDriver } from './AppDriver';

/** Sets two stops from the Map tab, which opens the planner. */
export async function setStops(app: AppDriver, start: LatLng, end: LatLng): Promise<void> {
  await app.longPressMap(start);
  await app.tap(app.t('map.setStart'));
  await app.longPressMap(end);
  await app.tap(app.t('map.setDestination'));
  await app.getControl(app.t('planner.calculate')).waitFor();
}

/** Chooses a preset boat from the planner. */
export async function choosePresetBoat(app: AppDriver, type: BoatType): Promise<void> {
  await app.tap(app.t('boatPicker.dimensions').split('{{')[0].trim());
  await app.tap(app.t(`boatPicker.presets.${type}`));
}

/** Goes from the Map tab to a route's result, with the active boat or with a preset. */
export async function planRoute(app: AppDriver, start: LatLng, end: LatLng, presetType?: BoatType): Promise<void> {
  await setStops(app, start, end);
  if (presetType) {
    await choosePresetBoat(app, presetType);
  }
  await app.tap(app.t('planner.calculate'));
  await app.waitForText(app.t('result.distance'));
}
