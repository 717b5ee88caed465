import type { Rules } from '@/constants/formats';

import { memoByRef } from '../memo';
import { EVENT_KINDS, isScore } from './event-types';
import type { EventType, MatchDoc, MatchEvent, Team } from './types';

const GOAL_KICKS: readonly EventType[] = ['conversion', 'penalty', 'kickMissed'];

export function earnsConversion(rules: Rules, type: EventType): boolean {
  return (
    rules.points.conversion > 0 && (type === 'try' || (type === 'penaltyTry' && rules.convertPenaltyTry))
  );
}

export function lastKicker(doc: MatchDoc, team: Team): number | undefined {
  return doc.events.findLast(
    (event) => event.team === team && event.playerNumber !== undefined && GOAL_KICKS.includes(event.type),
  )?.playerNumber;
}

const kicksByTry = memoByRef(({ match, events }: MatchDoc) => {
  const kicks = new Map<string, MatchEvent>();
  let last: MatchEvent | undefined;
  for (const event of events) {
    const isKick = event.type === 'conversion' || event.type === 'kickMissed';
    const follows = last?.team === event.team && last?.period === event.period;
    if (last && isKick && follows && earnsConversion(match.rules, last.type)) kicks.set(last.id, event);
    if (isKick || isScore(event.type)) last = event;
  }
  return kicks;
});

/** The conversion or the miss that followed a try: its team's next kick, before anyone scores again. */
export function kickAfter(doc: MatchDoc, scored: MatchEvent): MatchEvent | undefined {
  return kicksByTry(doc).get(scored.id);
}

/** A team has scored a try, and nothing but cards and substitutions has happened since. */
export function isKickDue(doc: MatchDoc, team: Team): boolean {
  const last = doc.events.findLast(({ type }) => isScore(type) || EVENT_KINDS[type].group === 'stat');
  return (
    last?.team === team && last.period === doc.match.period && earnsConversion(doc.match.rules, last.type)
  );
}
