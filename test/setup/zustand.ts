/** zustand, with a function that returns every store to its initial state. */
import type { StateCreator, StoreApi } from 'zustand';

const zustand = jest.requireActual<typeof import('zustand')>('zustand');
const stores = new Set<StoreApi<unknown>>();

function createTrackedStore(initializer: StateCreator<unknown>) {
  const store = zustand.create(initializer);
  stores.add(store);
  return store;
}

export function create(initializer?: StateCreator<unknown>) {
  return initializer ? createTrackedStore(initializer) : createTrackedStore;
}

export const { createStore, useStore } = zustand;

export function resetStores() {
  stores.forEach(store => store.setState(store.getInitialState(), true));
}
