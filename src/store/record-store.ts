import * as v from 'valibot';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { storage } from '@/device/storage';
import { now } from '@/device/time';

import { decode } from './decode';
import { queueWrite } from './write-queue';

type Update<T> = (current: T) => T;

interface RecordOptions<T> {
  key: string;
  version: number;
  schema: v.GenericSchema<unknown, T>;
  /** The value until one is saved. */
  initial: NoInfer<T>;
}

export interface RecordStore<T> {
  useRecord: UseBoundStore<StoreApi<T>>;
  load: () => Promise<void>;
  change: (update: Update<T>) => void;
}

/** A store for one small record, checked when read and saved on every change. */
export function createRecordStore<T>({ key, version, schema, initial }: RecordOptions<T>): RecordStore<T> {
  const storedSchema = v.object({ version: v.literal(version), value: schema });
  const useRecord = create<T>(() => initial);
  /** Changes made before the record has been read. They are replayed on it, so neither is lost. */
  let early: Update<T>[] | undefined = [];
  let undecodable: string | undefined;

  async function read(): Promise<void> {
    const text = await storage.get(key);
    if (!early) return;
    const stored = decode(storedSchema, text) as { value: T } | undefined;
    const value = early.reduce((current, update) => update(current), stored ? stored.value : initial);
    undecodable = stored ? undefined : text;
    early = undefined;
    useRecord.setState(value, true);
  }

  async function write(): Promise<void> {
    if (early) await read();
    if (undecodable !== undefined) {
      await storage.set(`unreadable:${key}:${now()}`, undecodable);
      undecodable = undefined;
    }
    await storage.set(key, JSON.stringify({ version, value: useRecord.getState() }));
  }

  return {
    useRecord,
    load() {
      early ??= [];
      // After a failed read the app starts on `initial`, and the first save reads again before it writes.
      return read().catch(() => undefined);
    },
    change(update) {
      early?.push(update);
      useRecord.setState(update, true);
      queueWrite(key, write);
    },
  };
}
