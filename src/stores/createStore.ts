import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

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

interface PersistedStoreOptions<State> {
  /** The AsyncStorage key is `keelway.<name>`. */
  name: string;
  /** The stored format's version. */
  version: number;
  /** Stored data that fails this schema is replaced by `initialState`. */
  schema: z.ZodType<State>;
  initialState: State;
}

/** Creates a store that is saved to AsyncStorage on every change and read by `loadPersistedStores`. */
export function createPersistedStore<State>({
  name,
  version,
  schema,
  initialState,
}: PersistedStoreOptions<State>): Store<State> {
  const store = create<State>()(
    persist(() => initialState, {
      name: `keelway.${name}`,
      version,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      merge: storedState => schema.safeParse(storedState).data ?? initialState,
    }),
  );
  loadCallbacks.push(() => store.persist.rehydrate());
  return store;
}

export async function loadPersistedStores(): Promise<void> {
  await Promise.all(loadCallbacks.map(load => load()));
}
