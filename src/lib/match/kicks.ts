import type { Rules } from '@/constants/formats';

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

/** The conversion or the miss that followed a try: its team's next kick, before anyone scores again. */
export function kickAfter(doc: MatchDoc, scored: MatchEvent): MatchEvent | undefined {
  if (!earnsConversion(doc.match.rules, scored.type)) return undefined;
  const next = doc.events
    .slice(doc.events.findIndex((event) => event.id === scored.id) + 1)
    .find((event) => isScore(event.type) || event.type === 'kickMissed');
  const isKick = next?.type === 'conversion' || next?.type === 'kickMissed';
  return isKick && next.team === scored.team && next.period === scored.period ? next : undefined;
}

/** A team has scored a try, and nothing but cards and substitutions has happened since. */
export function isKickDue(doc: MatchDoc, team: Team): boolean {
  const last = doc.events.findLast(({ type }) => isScore(type) || EVENT_KINDS[type].group === 'stat');
  return (
    last?.team === team && last.period === doc.match.period && earnsConversion(doc.match.rules, last.type)
  );
}
