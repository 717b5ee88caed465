import AsyncStorage from '@react-native-async-storage/async-storage';

import { secondCopy } from './second-copy';
import { INDEX_KEY, type Storage } from './storage-types';

// On Android, AsyncStorage deletes its database when it fails to open it, so each record is a file too.

/** Android cannot read back a row over 2 MB, so a longer record is a file only. Records are nearly all ASCII. */
const MAX_ROW_LENGTH = 1_500_000;

let last: Promise<unknown> = Promise.resolve();

/** One call at a time, so that a recovered record never lands on top of a newer one. */
function inTurn<T>(call: () => Promise<T>): Promise<T> {
  const result = last.then(call);
  last = result.catch(() => undefined);
  return result;
}

async function read(key: string): Promise<string | undefined> {
  const stored = await AsyncStorage.getItem(key);
  if (stored !== null) return stored;
  const copy = secondCopy.get(key);
  // If the database has no room for it now, the next read tries again.
  if (copy && copy.length <= MAX_ROW_LENGTH) await AsyncStorage.setItem(key, copy).catch(() => undefined);
  return copy;
}

async function write(key: string, value: string): Promise<void> {
  if (value.length > MAX_ROW_LENGTH) {
    secondCopy.set(key, value);
    return AsyncStorage.removeItem(key);
  }
  if (key === INDEX_KEY) secondCopy.remove(key);
  await AsyncStorage.setItem(key, value);
  if (key !== INDEX_KEY) secondCopy.set(key, value);
}

export const storage: Storage = {
  get: (key) => inTurn(() => read(key)),
  set: (key, value) => inTurn(() => write(key, value)),
  remove: (key) =>
    inTurn(async () => {
      // The copy goes first: left alone by a kill, it would bring the record back.
      secondCopy.remove(key);
      await AsyncStorage.removeItem(key);
    }),
  list: (prefix) =>
    inTurn(async () => {
      const keys = new Set([...(await AsyncStorage.getAllKeys()), ...secondCopy.keys()]);
      return [...keys].filter((key) => key.startsWith(prefix));
    }),
};
