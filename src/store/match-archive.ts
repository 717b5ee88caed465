import * as v from 'valibot';

import { storage } from '@/device/storage';
import { type MatchRow, rowOf } from '@/lib/history/row';
import type { MatchDoc } from '@/lib/match/types';

import { decode } from './decode';
import { decodeMatch, encodeMatch } from './match-format';
import { rowSchema } from './schemas';
import { queueWrite } from './write-queue';

/*
 * Storage holds one document a match, and an index with the Home rows of finished matches. A row leaves
 * the index before its document changes and comes back at the next launch. So wherever the app is killed,
 * every row in the index is right, and a document without one is the only kind that a launch has to read.
 */

const MATCH_PREFIX = 'match:';
const INDEX_KEY = 'index';
const INDEX_VERSION = 1;

const indexSchema = v.object({ version: v.literal(INDEX_VERSION), rows: v.array(rowSchema) });

export interface Archive {
  finished: MatchRow[];
  inProgress: MatchDoc[];
  unreadable: string[];
}

let indexed = new Map<string, MatchRow>();

function byId(rows: readonly MatchRow[]): Map<string, MatchRow> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** A failed read counts as damage: an index is rebuilt, and a match is left untouched and named. */
function read(key: string): Promise<string | undefined> {
  return storage.get(key).catch(() => undefined);
}

function writeIndex(rows: readonly MatchRow[]): Promise<void> {
  return storage.set(INDEX_KEY, JSON.stringify({ version: INDEX_VERSION, rows }));
}

async function dropFromIndex(id: string): Promise<void> {
  if (!indexed.has(id)) return;
  await writeIndex([...indexed.values()].filter((row) => row.id !== id));
  indexed.delete(id);
}

export async function readMatch(id: string): Promise<MatchDoc | undefined> {
  const doc = decodeMatch(await read(MATCH_PREFIX + id));
  return doc?.match.id === id ? doc : undefined;
}

/** Reads what a launch needs and brings the index up to date. Rejects if the matches cannot be listed. */
export async function readArchive(): Promise<Archive> {
  const [keys, indexText] = await Promise.all([storage.list(MATCH_PREFIX), read(INDEX_KEY)]);
  const stored = byId(decode(indexSchema, indexText)?.rows ?? []);
  const archive: Archive = { finished: [], inProgress: [], unreadable: [] };

  // One at a time, so that rebuilding a lost index never holds every document in memory.
  for (const key of keys) {
    const id = key.slice(MATCH_PREFIX.length);
    const row = stored.get(id);
    if (row) {
      archive.finished.push(row);
      continue;
    }
    const doc = await readMatch(id);
    if (!doc) archive.unreadable.push(id);
    else if (doc.match.status === 'finished') archive.finished.push(rowOf(doc));
    else archive.inProgress.push(doc);
  }

  indexed = byId(archive.finished);
  if (indexed.size !== stored.size || archive.finished.some((row) => !stored.has(row.id))) {
    queueWrite(INDEX_KEY, () => writeIndex([...indexed.values()]));
  }
  return archive;
}

export function saveMatch(doc: MatchDoc): void {
  const key = MATCH_PREFIX + doc.match.id;
  queueWrite(key, async () => {
    await dropFromIndex(doc.match.id);
    await storage.set(key, encodeMatch(doc));
  });
}

export function eraseMatch(id: string): void {
  const key = MATCH_PREFIX + id;
  queueWrite(key, async () => {
    // The document goes first: on a full device, that makes the room to write the index.
    await storage.remove(key);
    await dropFromIndex(id);
  });
}
