import AsyncStorage from '@react-native-async-storage/async-storage';

import { useAccountCopyStore, useSessionStore } from '../accountStore';
import { loadPersistedStores } from '../createStore';
// The AsyncStorage values of format version 1. Devices have these: never regenerate them.
import storage from './fixtures/accountStorage.v1.json';

test.each([
  ['keelway.session', useSessionStore],
  ['keelway.accountCopies', useAccountCopyStore],
])('opens version 1 of %s', async (key, store) => {
  await AsyncStorage.setItem(key, JSON.stringify(storage[key]));

  await loadPersistedStores();

  expect(store.getState()).toEqual(storage[key].state);
});
