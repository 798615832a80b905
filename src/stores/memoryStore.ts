import { create, type StoreApi, type UseBoundStore } from 'zustand';

export type Store<State> = UseBoundStore<StoreApi<State>>;

const resetCallbacks: (() => void)[] = [];

/** Creates a store that lasts until the process ends or `resetMemoryStores` is called. */
export function createMemoryStore<State>(initialState: State): Store<State> {
  const store = create<State>(() => initialState);
  resetCallbacks.push(() => store.setState(initialState, true));
  return store;
}

export function resetMemoryStores(): void {
  resetCallbacks.forEach(reset => reset());
}
