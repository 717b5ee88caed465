import { isoOf } from '../time';
import { eventIdOf, withMatch } from './document';
import { playersFrom, sheetsOf } from './sheets';
import type { Match, MatchDoc } from './types';

/*
 * A match can travel between phones and be changed on either. Their clocks cannot say which copy came from
 * which, so each match counts its changes by sitting, an unbroken run on one phone: a version vector.
 */

export function withEdit(doc: MatchDoc, sitting: string, now: number): MatchDoc {
  const { edits } = doc.match;
  return withMatch(doc, {
    edits: { ...edits, [sitting]: (edits?.[sitting] ?? 0) + 1 },
    updatedAt: isoOf(now),
  });
}

function hasMore({ edits = {} }: Match, other: Match): boolean {
  return Object.entries(edits).some(([sitting, count]) => count > (other.edits?.[sitting] ?? 0));
}

/** `ahead`: the copy has every change that the other has, and more. `diverged`: each has some of its own. */
export function compareCopies(copy: Match, other: Match): 'same' | 'ahead' | 'behind' | 'diverged' {
  const [ahead, behind] = [hasMore(copy, other), hasMore(other, copy)];
  if (ahead !== behind) return ahead ? 'ahead' : 'behind';
  return ahead || copy.nextSeq !== other.nextSeq ? 'diverged' : 'same';
}

/** Diverged copies of the match "abc" are kept beside it as "abc~2", "abc~3" and so on. */
export function originalId(id: string): string {
  return id.replace(/~\d+$/, '');
}

export function copyId(id: string, taken: ReadonlySet<string>): string {
  let free = id;
  for (let copy = 2; taken.has(free); copy++) free = `${originalId(id)}~${copy}`;
  return free;
}

export function withId(doc: MatchDoc, id: string): MatchDoc {
  if (id === doc.match.id) return doc;
  const ids = new Map(doc.events.map((event) => [event.id, eventIdOf(id, event.seq)]));
  return {
    match: { ...doc.match, id },
    players: playersFrom(id, sheetsOf(doc)),
    events: doc.events.map((event) => ({
      ...event,
      id: eventIdOf(id, event.seq),
      matchId: id,
      endsEventId: event.endsEventId && ids.get(event.endsEventId),
    })),
  };
}
