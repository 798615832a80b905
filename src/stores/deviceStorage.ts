import AsyncStorage from '@react-native-async-storage/async-storage';

import { createMemoryStore } from './memoryStore';

/** The latest failure of device storage, which `ToastHost` shows. */
export const useStorageFaultStore = createMemoryStore<{ fault: 'read' | 'write' | null }>({ fault: null });

/** AsyncStorage, except that a failed write is reported instead of rejected, so the app continues on a full disk. */
export const deviceStorage = {
  getItem: (key: string): Promise<string | null> => AsyncStorage.getItem(key),
  setItem: (key: string, text: string): Promise<void> =>
    AsyncStorage.setItem(key, text).catch(() => useStorageFaultStore.setState({ fault: 'write' })),
  removeItem: (key: string): Promise<void> => AsyncStorage.removeItem(key),
};
