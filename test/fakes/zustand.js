const zustand = jest.requireActual('zustand');

const stores = new Set();

function track(initializer) {
  const store = zustand.create(initializer);
  stores.add(store);
  return store;
}

/** The real library, with a list of its stores so that a test can empty the app's memory. */
export const { createStore, useStore } = zustand;
export const create = (initializer) => (initializer ? track(initializer) : track);

export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
