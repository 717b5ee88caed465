import { MAX_EVENTS } from '@/constants/limits';

import { Refusal } from '../refusal';
import { momentAt, playedMs, playedSoFarMs, reachedMoment } from './clock';
import { eventById, withEvents, withNewEvent, withoutEvents } from './document';
import { EVENT_KINDS, isTeamEvent, pointsFor, type TeamEvent } from './event-types';
import { periodsUpTo } from './periods';
import { isShirtNumber, NUMBER_RULE } from './sheets';
import { termsOf } from './spells';
import type { Command, MatchDoc, MatchEvent, Moment } from './types';

/** What the scorer says happened. */
export type Entry = Pick<
  TeamEvent,
  'type' | 'team' | 'playerNumber' | 'numberOn' | 'reason' | 'longRange' | 'endsEventId'
>;
export type EventEdit = Partial<Omit<Entry, 'endsEventId'> & Moment>;

export const DIFFER_RULE = 'The numbers off and on must differ';

/** Drops what the entry's type has no use for, and applies the only checks that refuse an entry. */
function checked(entry: Entry): Entry {
  const { type, team, endsEventId } = entry;
  const playerNumber = EVENT_KINDS[type].asks ? entry.playerNumber : undefined;
  const { numberOn, reason }: Partial<Entry> = type === 'sub' ? entry : {};
  if ([playerNumber, numberOn].some((number) => number !== undefined && !isShirtNumber(number)))
    throw new Refusal(NUMBER_RULE);
  if (numberOn !== undefined && numberOn === playerNumber) throw new Refusal(DIFFER_RULE);
  const longRange = (type === 'dropGoal' && entry.longRange) || undefined;
  return { type, team, playerNumber, numberOn, reason, longRange, endsEventId };
}

function withinLimit(before: MatchDoc, after: MatchDoc): MatchDoc {
  if (after.events.length <= Math.max(MAX_EVENTS, before.events.length)) return after;
  throw new Refusal(`A match holds ${MAX_EVENTS.toLocaleString('en')} events. Delete one to add another.`);
}

/** Logs an entry now, or at the earlier moment when it happened. */
export function record(entry: Entry, at?: Moment): Command {
  return (doc, now) => {
    const { rules } = doc.match;
    const moment = at ? reachedMoment(doc, at, now) : momentAt(doc.match, now);
    // A real-time timer counts from `createdAt`, so one entered late starts with that much already run.
    const late = termsOf(rules, entry)?.realTime ? playedMs(doc, moment) - playedSoFarMs(doc, now) : 0;
    const points = pointsFor(rules, entry.type, entry.longRange);
    return withinLimit(
      doc,
      withNewEvent(doc, { ...checked(entry), ...moment, points, timerShiftMs: late || undefined }, now),
    );
  };
}

/** What belongs to the event's old type or old time, and so does not carry over an edit. */
function afterEdit(doc: MatchDoc, old: MatchEvent, next: MatchEvent): Partial<MatchEvent> {
  if (next.type !== old.type)
    return { timerShiftMs: undefined, timerDismissed: undefined, endsEventId: undefined };
  if (!termsOf(doc.match.rules, next)?.realTime) return {};
  return { timerShiftMs: (old.timerShiftMs ?? 0) + playedMs(doc, next) - playedMs(doc, old) || undefined };
}

/** Changes the given fields of one event. The return that ended its timer follows it. */
export function editEvent(id: string, edit: EventEdit): Command {
  return (doc, now) => {
    const old = eventById(doc, id);
    if (!old || !isTeamEvent(old)) return doc;
    const wanted = { ...old, ...edit };
    const moved = wanted.period !== old.period || wanted.clockMs !== old.clockMs;
    const next = { ...old, ...checked(wanted), ...(moved && reachedMoment(doc, wanted, now)) };
    const rescored = next.type !== old.type || next.longRange !== old.longRange;
    const points = rescored ? pointsFor(doc.match.rules, next.type, next.longRange) : old.points;
    const followers = doc.events
      .filter((event) => event.endsEventId === id && next.type === old.type)
      .map((event) => ({ ...event, team: next.team, playerNumber: next.playerNumber }));
    return withEvents(
      withoutEvents(doc, (event) => event.endsEventId === id),
      [{ ...next, ...afterEdit(doc, old, next), points }, ...followers],
    );
  };
}

/** Removes events, with the returns that ended their timers. Automatic events stay. */
export function removeEvents(ids: readonly string[]): Command {
  const unwanted: readonly (string | undefined)[] = ids;
  return (doc) =>
    withoutEvents(
      doc,
      (event) => isTeamEvent(event) && (unwanted.includes(event.id) || unwanted.includes(event.endsEventId)),
    );
}

/** Puts events back as they were, for Redo and Restore. */
export function restoreEvents(events: readonly MatchEvent[]): Command {
  return (doc, now) => {
    const reached = periodsUpTo(doc.match.period);
    const placed = events.map((event) =>
      reached.includes(event.period) ? event : { ...event, ...momentAt(doc.match, now) },
    );
    return withinLimit(doc, withEvents(doc, placed));
  };
}

/** The events that a change removed or altered, as they were: what `restoreEvents` needs to take it back. */
export function eventsLost(before: MatchDoc, after: MatchDoc): MatchEvent[] {
  const kept = new Set(after.events);
  return before.events.filter((event) => !kept.has(event));
}

/** What Undo removes: the highest-seq event that is not automatic. */
export function lastUndoable(doc: MatchDoc): TeamEvent | undefined {
  let last: TeamEvent | undefined;
  for (const event of doc.events) if (isTeamEvent(event) && event.seq > (last?.seq ?? 0)) last = event;
  return last;
}

/** Several commands as one change. */
export function inTurn(commands: readonly Command[]): Command {
  return (doc, now) => commands.reduce((current, command) => command(current, now), doc);
}
