/**
 * The device's storage, in memory. It is a global so that it outlives `jest.resetModules()`, which is how
 * a test kills the app. `before(operation, key)` runs ahead of each call: it can throw, wait or look.
 */
export const disk = (globalThis.fakeDisk ??= { data: new Map(), before: undefined });

export function wipeDisk() {
  disk.data = new Map();
  disk.before = undefined;
}

const operation = (name, run) => async (key, value) => {
  await disk.before?.(name, key);
  return run(key, value);
};

export const storage = {
  get: operation('get', (key) => disk.data.get(key)),
  set: operation('set', (key, value) => void disk.data.set(key, value)),
  remove: operation('remove', (key) => void disk.data.delete(key)),
  list: operation('list', (prefix) => [...disk.data.keys()].filter((key) => key.startsWith(prefix))),
};
