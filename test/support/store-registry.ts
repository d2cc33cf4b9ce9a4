import type { StoreApi } from 'zustand';

const mockStores: StoreApi<unknown>[] = [];

// Jest loads this file before each test file, so that it sees every store being created.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  function createStore(initializer: unknown) {
    const store = zustand.create(initializer);
    mockStores.push({ ...store });
    return store;
  }
  return { ...zustand, create: createStore };
});

/** Returns every store to the state that it has in a new process. */
export function resetStores() {
  for (const store of mockStores) store.setState(store.getInitialState(), true);
}
