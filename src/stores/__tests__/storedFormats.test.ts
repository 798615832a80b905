import AsyncStorage from '@react-native-async-storage/async-storage';

import { useAccountCopyStore, useSessionStore } from '../accountStore';
import { useAisLayerStore } from '../aisLayerStore';
import { useMapCameraStore } from '../mapCameraStore';
import { useMapLayerStore } from '../mapLayerStore';
import { loadPersistedStores } from '../persistedStore';
import { useRecentPlaceStore } from '../recentPlaceStore';
import { useSettingsStore } from '../settingsStore';
import { useTripSettingsStore } from '../tripStore';
import accountStorageV1 from './fixtures/accountStorage.v1.json';
import preferenceStorageV1 from './fixtures/preferenceStorage.v1.json';

// The AsyncStorage values of format version 1. Phones hold such data: never regenerate them.
const storageV1 = { ...accountStorageV1, ...preferenceStorageV1 };

it.each([
  ['keelway.accountCopies', useAccountCopyStore],
  ['keelway.aisLayer', useAisLayerStore],
  ['keelway.mapCamera', useMapCameraStore],
  ['keelway.mapLayers', useMapLayerStore],
  ['keelway.recentPlaces', useRecentPlaceStore],
  ['keelway.session', useSessionStore],
  ['keelway.settings', useSettingsStore],
  ['keelway.tripSettings', useTripSettingsStore],
])('opens version 1 of %s', async (key, store) => {
  await AsyncStorage.setItem(key, JSON.stringify(storageV1[key]));

  await loadPersistedStores();

  expect(store.getState()).toEqual(storageV1[key].state);
});
