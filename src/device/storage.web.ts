import { createStore, del, get, keys, promisifyRequest } from 'idb-keyval';

import type { Storage } from './storage-types';

// AsyncStorage on the web is localStorage, which is full at about 95 matches.
const database = createStore('ruckside', 'records');

export const storage: Storage = {
  get: (key) => get<string>(key, database),
  set: (key, value) =>
    database('readwrite', (records) => {
      records.put(value, key);
      // Left to commit itself, the write is lost if the tab closes before it hears back.
      records.transaction.commit();
      return promisifyRequest(records.transaction);
    }),
  remove: (key) => del(key, database),
  list: async (prefix) => (await keys<string>(database)).filter((key) => key.startsWith(prefix)),
};
