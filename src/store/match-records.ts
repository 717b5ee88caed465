import { nanoid } from 'nanoid/non-secure';

import { storage } from '@/device/storage';
import type { MatchDoc } from '@/lib/match/types';

import { decodeMatch, encodeMatch, encodeTail, remainsOf, type Remains } from './match-format';

/*
 * A match is one document. While it is in play, a tap writes only a short tail of what has changed since,
 * so that saving costs the same however long the match is. Either write is one step, whole or not at all.
 */

const MATCH_PREFIX = 'match:';
const TAIL_PREFIX = 'tail:';
const MAX_TAIL_EVENTS = 40;
const STAMP_LENGTH = 10;

/** A match's records, exactly as they are stored. */
export interface MatchTexts {
  document?: string;
  tail?: string;
}

export interface Unreadable extends Omit<Remains, 'newer'> {
  id: string;
  /** `unread`: storage gave no answer, which may pass. */
  why: 'damaged' | 'newer' | 'unread';
}

/** With neither `doc` nor `unreadable`, there is no such match. */
export interface Reading {
  doc?: MatchDoc;
  unreadable?: Unreadable;
  texts?: MatchTexts;
}

/** The documents written since launch. One from before may have reached only one of a phone's two copies. */
const written = new Map<string, { doc: MatchDoc; stamp: string }>();

export function forgetRecords(): void {
  written.clear();
}

export async function storedIds(): Promise<string[]> {
  return (await storage.list(MATCH_PREFIX)).map((key) => key.slice(MATCH_PREFIX.length));
}

export async function readRecords(id: string): Promise<Reading> {
  const stored = await Promise.all([storage.get(MATCH_PREFIX + id), storage.get(TAIL_PREFIX + id)]).catch(
    () => undefined,
  );
  if (!stored) return { unreadable: { id, why: 'unread' } };
  const [document, tail] = stored;
  if (document === undefined) return {};
  const doc = decodeMatch(document, tail);
  if (doc?.match.id === id) return { doc };
  const { newer, ...names } = remainsOf(document);
  return { unreadable: { id, why: newer ? 'newer' : 'damaged', ...names }, texts: { document, tail } };
}

/** Events are never mutated, so those that are the same object have not changed. */
function sharedEvents({ events: before }: MatchDoc, { events: after }: MatchDoc): number {
  const changed = before.findIndex((event, index) => event !== after[index]);
  return changed < 0 ? before.length : changed;
}

export async function writeRecords(doc: MatchDoc): Promise<void> {
  const { id, status } = doc.match;
  const base = written.get(id);
  if (base?.doc.players === doc.players && status !== 'finished') {
    const kept = sharedEvents(base.doc, doc);
    if (doc.events.length - kept <= MAX_TAIL_EVENTS)
      return storage.set(TAIL_PREFIX + id, encodeTail(doc, base.stamp, kept));
  }
  // A write can land and still report failure, so no tail counts on either stamp until this one succeeds.
  written.delete(id);
  const stamp = nanoid(STAMP_LENGTH);
  await storage.set(MATCH_PREFIX + id, encodeMatch(doc, stamp));
  if (status === 'finished') await storage.remove(TAIL_PREFIX + id);
  else written.set(id, { doc, stamp });
}

export async function removeRecords(id: string): Promise<void> {
  written.delete(id);
  await storage.remove(MATCH_PREFIX + id);
  await storage.remove(TAIL_PREFIX + id);
}
