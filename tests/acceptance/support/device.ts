import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

/** Returns every stored key and value as one text. */
export async function readDeviceStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Tells the app's current listeners that it has returned to the foreground, as from the system settings. */
export function returnToForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  calls
    .filter((_call, index) => results[index].value.remove.mock.calls.length === 0)
    .forEach(([, listener]) => listener('active'));
}
