import * as v from 'valibot';

import { storedTimers } from '@/lib/match/timers';
import type { MatchDoc, Timer } from '@/lib/match/types';

import { decode } from './decode';
import { eventSchema, matchSchema, playerSchema } from './schemas';

const VERSION = 1;

// The stored timers are a snapshot. The events and the clock decide them, so they are not read back.
const documentSchema = v.object({
  version: v.literal(VERSION),
  /** Tells one writing of the document from the next. */
  stamp: v.optional(v.string()),
  match: matchSchema,
  players: v.array(playerSchema),
  events: v.array(eventSchema),
});

/** What has changed since the document with this stamp: its first `kept` events stand, and these follow. */
const tailSchema = v.object({
  ...v.omit(documentSchema, ['players']).entries,
  stamp: v.string(),
  kept: v.number(),
});

function timersOf(doc: MatchDoc): Timer[] {
  return storedTimers(doc, Date.parse(doc.match.updatedAt));
}

export function encodeMatch(doc: MatchDoc, stamp?: string): string {
  const { match, players, events } = doc;
  return JSON.stringify({ version: VERSION, stamp, match, players, events, timers: timersOf(doc) });
}

export function encodeTail(doc: MatchDoc, stamp: string, kept: number): string {
  const events = doc.events.slice(kept);
  const timers = timersOf(doc).filter((timer) => timer.state !== 'cleared');
  return JSON.stringify({ version: VERSION, stamp, kept, match: doc.match, events, timers });
}

export function decodeMatch(text: string | undefined, tailText?: string): MatchDoc | undefined {
  const stored = decode(documentSchema, text);
  const tail = decode(tailSchema, tailText);
  if (!stored || (tailText !== undefined && !tail)) return undefined;
  const { stamp, match, players, events } = stored;
  if (!tail || tail.stamp !== stamp) return { match, players, events };
  return { match: tail.match, players, events: [...events.slice(0, tail.kept), ...tail.events] };
}

export interface Remains {
  /** Written by a later version of the app. */
  newer: boolean;
  homeName?: string;
  awayName?: string;
  createdAt?: string;
}

/** What can still be told of a document that does not decode, which may not even be JSON. */
export function remainsOf(text: string): Remains {
  const field = (name: 'homeName' | 'awayName' | 'createdAt'): string | undefined =>
    decode(matchSchema.entries[name], new RegExp(`"${name}":("(?:[^"\\\\]|\\\\.){1,200}")`).exec(text)?.[1]);
  return {
    newer: Number(/^\{"version":(\d+)/.exec(text)?.[1]) > VERSION,
    homeName: field('homeName'),
    awayName: field('awayName'),
    createdAt: field('createdAt'),
  };
}
