import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';

type Store<State> = UseBoundStore<StoreApi<State>>;

const resetCallbacks: (() => void)[] = [];
const loadCallbacks: (() => Promise<void> | void)[] = [];

/** Creates a store that lasts until the process ends or `resetMemoryStores` is called. */
export function createMemoryStore<State>(initialState: State): Store<State> {
  const store = create<State>(() => initialState);
  resetCallbacks.push(() => store.setState(initialState, true));
  return store;
}

export function resetMemoryStores(): void {
  resetCallbacks.forEach(reset => reset());
}

/** The latest failure of device storage. The stores keep working in memory. */
export const useStorageFaultStore = createMemoryStore<{ fault: 'read' | 'write' | null }>({ fault: null });

interface PersistedStoreOptions<State> {
  /** The AsyncStorage key is `keelway.<name>`. */
  name: string;
  /** The stored format's version. */
  version: number;
  /** Stored data that fails this schema is reported, and the store starts with `initialState`. */
  schema: z.ZodType<State>;
  initialState: State;
}

function createStorage<State>({ version, schema, initialState }: PersistedStoreOptions<State>): PersistStorage<State> {
  const storedValueSchema = z.object({ version: z.literal(version), state: schema });
  return {
    async getItem(key) {
      try {
        const text = await AsyncStorage.getItem(key);
        return text === null ? { version, state: initialState } : storedValueSchema.parse(JSON.parse(text));
      } catch {
        useStorageFaultStore.setState({ fault: 'read' });
        return { version, state: initialState };
      }
    },
    setItem: (key, value) =>
      AsyncStorage.setItem(key, JSON.stringify(value)).catch(() => useStorageFaultStore.setState({ fault: 'write' })),
    removeItem: key => AsyncStorage.removeItem(key),
  };
}

/** Creates a store that is saved to AsyncStorage on every change and read by `loadPersistedStores`. */
export function createPersistedStore<State>(options: PersistedStoreOptions<State>): Store<State> {
  const store = create<State>()(
    persist(() => options.initialState, {
      name: `keelway.${options.name}`,
      version: options.version,
      storage: createStorage(options),
      skipHydration: true,
      merge: storedState => storedState as State,
    }),
  );
  loadCallbacks.push(() => store.persist.rehydrate());
  return store;
}

export async function loadPersistedStores(): Promise<void> {
  await Promise.all(loadCallbacks.map(load => load()));
}
