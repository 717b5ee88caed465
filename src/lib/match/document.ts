import { isoOf } from '../time';
import { isPeriodEnd } from './event-types';
import { PERIODS, type Match, type MatchDoc, type MatchEvent } from './types';

function edge(event: MatchEvent): number {
  if (event.type === 'periodStart') return -1;
  return isPeriodEnd(event) ? 1 : 0;
}

/** Period, clock, then seq. A period's start and end enclose it, so a kick after the whistle counts in it. */
export function compareEvents(a: MatchEvent, b: MatchEvent): number {
  return (
    PERIODS.indexOf(a.period) - PERIODS.indexOf(b.period) ||
    edge(a) - edge(b) ||
    a.clockMs - b.clockMs ||
    a.seq - b.seq
  );
}

export function eventById(doc: MatchDoc, id: string): MatchEvent | undefined {
  return doc.events.findLast((event) => event.id === id);
}

export function withMatch(doc: MatchDoc, changes: Partial<Match>): MatchDoc {
  return { ...doc, match: { ...doc.match, ...changes } };
}

function placed(log: MatchEvent[], added: readonly MatchEvent[]): MatchEvent[] {
  // Nearly every change is to the newest event, so the search starts there.
  for (const event of added)
    log.splice(log.findLastIndex((other) => compareEvents(other, event) < 0) + 1, 0, event);
  return log;
}

/** Puts these events in the log, each in place of the one with its id. */
export function withEvents(doc: MatchDoc, changed: readonly MatchEvent[]): MatchDoc {
  if (changed.length === 0) return doc;
  const ids = new Set(changed.map((event) => event.id));
  const others = doc.events.filter((event) => !ids.has(event.id));
  return { ...doc, events: placed(others, changed) };
}

export function withoutEvents(doc: MatchDoc, unwanted: (event: MatchEvent) => boolean): MatchDoc {
  const events = doc.events.filter((event) => !unwanted(event));
  return events.length === doc.events.length ? doc : { ...doc, events };
}

export function eventIdOf(matchId: string, seq: number): string {
  return `${matchId}.${seq}`;
}

export type NewEvent = Omit<MatchEvent, 'id' | 'matchId' | 'seq' | 'createdAt'>;

export function withNewEvent(doc: MatchDoc, fields: NewEvent, now: number): MatchDoc {
  const { id: matchId, nextSeq: seq } = doc.match;
  const event = { id: eventIdOf(matchId, seq), matchId, seq, ...fields, createdAt: isoOf(now) };
  return { ...withMatch(doc, { nextSeq: seq + 1 }), events: placed([...doc.events], [event]) };
}

/** The event that the last command logged. */
export function newestEvent(doc: MatchDoc): MatchEvent | undefined {
  return eventById(doc, eventIdOf(doc.match.id, doc.match.nextSeq - 1));
}
