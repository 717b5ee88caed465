import { withMatch } from '../match/document';
import { isScore } from '../match/event-types';
import { minuteText } from '../match/periods';
import type { Command, MatchDoc, MatchEvent, SharedEvent, ShareMark } from '../match/types';
import { isoOf } from '../time';

function isCorrectable({ type }: MatchEvent): boolean {
  return isScore(type) || type === 'yellow' || type === 'red';
}

/** What a preview of this document holds. */
export function markOf({ match, events }: MatchDoc, now: number): ShareMark {
  return {
    at: isoOf(now),
    nextSeq: match.nextSeq,
    events: events
      .filter(isCorrectable)
      .map(({ seq, type, team, period, clockMs, playerNumber, longRange, points }) => ({
        seq,
        type,
        team,
        period,
        clockMs,
        playerNumber,
        longRange,
        points,
      })),
  };
}

/** `marks` is newest first. */
export function setShareMarks(marks: ShareMark[] | undefined): Command {
  return (doc) => withMatch(doc, { shareMarks: marks, lastSharedAt: marks?.[0]?.at });
}

export interface Correction {
  was: SharedEvent;
  /** Absent if it was removed. */
  is?: MatchEvent;
}

export interface News {
  events: Set<MatchEvent>;
  corrections: Correction[];
}

/** What readers have not been told since a share. With no mark, that is everything. */
export function newsSince(doc: MatchDoc, mark: ShareMark | undefined): News {
  const told = new Map(mark?.events.map((event) => [event.seq, event]));
  const current = new Map(doc.events.map((event) => [event.seq, event]));
  const gist = (event: SharedEvent): string =>
    [event.type, event.team, event.points, event.playerNumber, minuteText(doc.match, event)].join();
  // A score with an old seq that was never shared has been restored, or edited from something else.
  const isNew = (event: MatchEvent): boolean =>
    event.seq >= (mark?.nextSeq ?? 0) || (isCorrectable(event) && !told.has(event.seq));
  return {
    events: new Set(doc.events.filter(isNew)),
    corrections: [...told.values()]
      .map((was) => ({ was, is: current.get(was.seq) }))
      .filter(({ was, is }) => !is || gist(is) !== gist(was)),
  };
}
