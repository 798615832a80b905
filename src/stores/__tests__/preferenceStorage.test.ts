import AsyncStorage from '@react-native-async-storage/async-storage';

import { useAisLayerStore } from '../aisLayerStore';
import { loadPersistedStores } from '../createStore';
import { useMapCameraStore } from '../mapCameraStore';
import { useMapLayerStore } from '../mapLayerStore';
import { useRecentPlaceStore } from '../recentPlaceStore';
import { useSettingsStore } from '../settingsStore';
import { useTripSettingsStore } from '../tripStore';
import storageV1 from './fixtures/preferenceStorage.v1.json';

it.each([
  ['keelway.aisLayer', useAisLayerStore],
  ['keelway.mapCamera', useMapCameraStore],
  ['keelway.mapLayers', useMapLayerStore],
  ['keelway.recentPlaces', useRecentPlaceStore],
  ['keelway.settings', useSettingsStore],
  ['keelway.tripSettings', useTripSettingsStore],
])('opens version 1 of %s', async (key, store) => {
  await AsyncStorage.setItem(key, JSON.stringify(storageV1[key]));

  await loadPersistedStores();

  expect(store.getState()).toEqual(storageV1[key].state);
});
