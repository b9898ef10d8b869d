const zustand = jest.requireActual('zustand');
const stores = [];

/** Stands in for zustand's own, and keeps each store so that it can be reset. */
export function create(initializer) {
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

/** Forgets what a process would forget when it ends. */
export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
