import { createStore, get, keys, promisifyRequest } from 'idb-keyval';

import type { Storage } from './storage-types';

// AsyncStorage on the web is localStorage, which is full at about 95 matches.
const database = createStore('ruckside', 'records');

let persistence: Promise<boolean> | undefined;

function write(change: (records: IDBObjectStore) => void): Promise<void> {
  // Asked once there is something to keep, since Firefox puts the question to the user.
  persistence ??= navigator.storage?.persist().catch(() => false);
  return database('readwrite', (records) => {
    change(records);
    // Left to commit itself, the write is lost if the tab closes before it hears back.
    records.transaction.commit();
    return promisifyRequest(records.transaction);
  });
}

export const storage: Storage = {
  get: (key) => get<string>(key, database),
  set: (key, value) => write((records) => records.put(value, key)),
  remove: (key) => write((records) => records.delete(key)),
  list: async (prefix) => (await keys<string>(database)).filter((key) => key.startsWith(prefix)),
};
