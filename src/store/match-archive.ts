import * as v from 'valibot';

import { storage } from '@/device/storage';
import { INDEX_KEY } from '@/device/storage-types';
import { type MatchRow, rowOf } from '@/lib/history/row';
import type { MatchDoc } from '@/lib/match/types';

import { decode } from './decode';
import {
  forgetRecords,
  readRecords,
  removeRecords,
  storedIds,
  writeRecords,
  type Unreadable,
} from './match-records';
import { rowSchema } from './schemas';
import { queueWrite, writeOnce } from './write-queue';

/*
 * Beside the matches, storage holds an index with the Home rows of the finished ones. A row leaves the
 * index before its match changes and comes back at the next launch. So wherever the app is killed, every
 * row in the index is right, and a match without one is the only kind that a launch has to read.
 */

const INDEX_VERSION = 1;

const indexSchema = v.object({ version: v.literal(INDEX_VERSION), rows: v.array(rowSchema) });

export interface Archive {
  finished: MatchRow[];
  inProgress: MatchDoc[];
  unreadable: Unreadable[];
}

/** Every row that the stored index may hold. */
let indexed: Map<string, MatchRow> | undefined;
/** The matches written or deleted since launch. Memory knows them better than a read that is under way. */
const changed = new Set<string>();

/** Starts again from what is stored. */
export function forgetArchive(): void {
  indexed = undefined;
  changed.clear();
  forgetRecords();
}

async function readIndex(): Promise<Map<string, MatchRow>> {
  if (indexed) return indexed;
  // An index that cannot be read cannot be kept right either, so it goes, and is rebuilt.
  const text = await storage.get(INDEX_KEY).catch(() => storage.remove(INDEX_KEY).then(() => undefined));
  return (indexed ??= new Map(decode(indexSchema, text)?.rows.map((row) => [row.id, row])));
}

async function writeIndex(without: readonly string[] = []): Promise<void> {
  const index = await readIndex();
  const rows = [...index.values()].filter((row) => !without.includes(row.id));
  await storage.set(INDEX_KEY, JSON.stringify({ version: INDEX_VERSION, rows }));
  for (const id of without) index.delete(id);
}

async function dropFromIndex(id: string): Promise<void> {
  if ((await readIndex()).has(id)) await writeIndex([id]);
}

/** A row that is missing or left over costs the next launch only time, so a failure here is no alarm. */
export function tidyIndex(without?: readonly string[]): Promise<void> {
  return writeOnce(() => writeIndex(without)).catch(() => undefined);
}

export async function readMatch(id: string): Promise<MatchDoc | undefined> {
  return (await readRecords(id)).doc;
}

/** The matches that have not changed since launch. Rejects if they cannot be listed. */
export async function readArchive(): Promise<Archive> {
  const [ids, index] = await Promise.all([storedIds(), readIndex()]);
  const { finished, inProgress, unreadable }: Archive = { finished: [], inProgress: [], unreadable: [] };
  const gone = new Set(index.keys());
  let grown = false;

  // One at a time, so that rebuilding a lost index never holds every document in memory.
  for (const id of ids) {
    gone.delete(id);
    const reading = index.has(id) ? {} : await readRecords(id);
    if (reading.unreadable) unreadable.push(reading.unreadable);
    else if (reading.doc && reading.doc.match.status !== 'finished') inProgress.push(reading.doc);
    else if (reading.doc && !changed.has(id)) {
      index.set(id, rowOf(reading.doc));
      grown = true;
    }
    const row = index.get(id);
    if (row) finished.push(row);
  }

  if (grown || gone.size > 0) void tidyIndex([...gone]);
  const unchanged = ({ id }: { id: string }): boolean => !changed.has(id);
  return {
    finished: finished.filter(unchanged),
    inProgress: inProgress.filter((doc) => unchanged(doc.match)),
    unreadable: unreadable.filter(unchanged),
  };
}

async function writeMatch(doc: MatchDoc): Promise<void> {
  await dropFromIndex(doc.match.id);
  await writeRecords(doc);
}

function queueChange(id: string, write: () => Promise<void>): void {
  changed.add(id);
  queueWrite(`match:${id}`, write);
}

export function saveMatch(doc: MatchDoc): void {
  queueChange(doc.match.id, () => writeMatch(doc));
}

/** Writes a finished match that is not in memory, and rejects if that fails. `tidyIndex` stores its row. */
export function fileMatch(doc: MatchDoc): Promise<void> {
  changed.add(doc.match.id);
  return writeOnce(async () => {
    await writeMatch(doc);
    (await readIndex()).set(doc.match.id, rowOf(doc));
  });
}

export function eraseMatch(id: string): void {
  queueChange(id, async () => {
    // The match goes first: on a full device, that makes the room to write the index.
    await removeRecords(id);
    await dropFromIndex(id);
  });
}
