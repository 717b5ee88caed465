import * as v from 'valibot';

import { storedTimers } from '@/lib/match/timers';
import type { MatchDoc } from '@/lib/match/types';
import { memoByRef } from '@/lib/memo';

import { decode } from './decode';
import { eventSchema, matchSchema, playerSchema } from './schemas';

const VERSION = 1;

// The stored timers are a snapshot. The events and the clock decide them, so they are not read back.
const documentSchema = v.object({
  version: v.literal(VERSION),
  match: matchSchema,
  players: v.array(playerSchema),
  events: v.array(eventSchema),
});

/** Events and sheets are never mutated, so a tap encodes only what it changed. */
const encodeOnce = memoByRef((value: object) => JSON.stringify(value));

export function encodeMatch(doc: MatchDoc): string {
  const match = JSON.stringify(doc.match);
  const players = encodeOnce(doc.players);
  const events = doc.events.map(encodeOnce).join(',');
  const timers = JSON.stringify(storedTimers(doc, Date.parse(doc.match.updatedAt)));
  return `{"version":${VERSION},"match":${match},"players":${players},"events":[${events}],"timers":${timers}}`;
}

export function decodeMatch(text: string | undefined): MatchDoc | undefined {
  const stored = decode(documentSchema, text);
  return stored && { match: stored.match, players: stored.players, events: stored.events };
}
