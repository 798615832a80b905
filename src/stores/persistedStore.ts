import { z } from 'zod';
import { create } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';

import { deviceStorage, useStorageFaultStore } from './deviceStorage';
import type { Store } from './memoryStore';

const loadCallbacks: (() => Promise<void> | void)[] = [];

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
        const text = await deviceStorage.getItem(key);
        return text === null ? { version, state: initialState } : storedValueSchema.parse(JSON.parse(text));
      } catch {
        useStorageFaultStore.setState({ fault: 'read' });
        return { version, state: initialState };
      }
    },
    setItem: (key, value) => deviceStorage.setItem(key, JSON.stringify(value)),
    removeItem: deviceStorage.removeItem,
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
