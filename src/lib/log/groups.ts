import { FORMATS } from '@/constants/formats';

import { EVENT_KINDS, type EventGroup, isScore, isTeamEvent } from '../match/event-types';
import { runningScore, type ScoredEvent } from '../match/score';
import { EVENT_TYPES, type EventType, type Match, type MatchDoc } from '../match/types';
import { hasGoalKicks } from '../players/figures';

export const ENTRY_GROUPS = [
  { value: 'score', label: 'Scores' },
  { value: 'card', label: 'Cards' },
  { value: 'sub', label: 'Subs' },
  { value: 'stat', label: 'Stats' },
] as const satisfies readonly { value: EventGroup; label: string }[];

export type LogFilter = 'all' | (typeof ENTRY_GROUPS)[number]['value'];

/** One group's events between the starts and ends of their periods; empty if the group has none. */
export function filteredLog(doc: MatchDoc, filter: LogFilter): ScoredEvent[] {
  const all = runningScore(doc);
  if (filter === 'all') return all;
  const kept = all.filter(({ event }) => !isTeamEvent(event) || EVENT_KINDS[event.type].group === filter);
  return kept.some(({ event }) => isTeamEvent(event)) ? kept : [];
}

function isPlayed({ format, rules }: Match, type: EventType): boolean {
  if (isScore(type)) return rules.points[type] > 0;
  if (type === 'kickMissed') return hasGoalKicks(rules);
  return EVENT_KINDS[type].group !== 'stat' || FORMATS[format].stats.some((stat) => stat === type);
}

/** The types of one group that can happen under this match's rules. */
export function typesIn(match: Match, group: EventGroup): EventType[] {
  return EVENT_TYPES.filter((type) => EVENT_KINDS[type].group === group && isPlayed(match, type));
}
