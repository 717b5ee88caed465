import { FORMATS } from '@/constants/formats';

import { EVENT_KINDS, type EventGroup, isScore, isTeamEvent } from '../match/event-types';
import { runningScore, type ScoredEvent } from '../match/score';
import {
  EVENT_TYPES,
  type EventType,
  type Match,
  type MatchDoc,
  type MatchEvent,
  SUB_REASONS,
} from '../match/types';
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

/** What happened, apart from when and to whom. */
export type Action = Pick<MatchEvent, 'type' | 'reason' | 'longRange'>;

function variantsOf({ rules }: Match, type: EventType): Action[] {
  // Every field is given, so that one action laid over another leaves nothing of it.
  const plain = { type, reason: undefined, longRange: undefined };
  if (type === 'sub') return SUB_REASONS.map((reason) => ({ ...plain, reason }));
  return type === 'dropGoal' && rules.longRangePoints > 0 ? [plain, { ...plain, longRange: true }] : [plain];
}

/** The actions of one group that can happen under this match's rules. */
export function actionsIn(match: Match, group: EventGroup): Action[] {
  return EVENT_TYPES.filter((type) => EVENT_KINDS[type].group === group && isPlayed(match, type)).flatMap(
    (type) => variantsOf(match, type),
  );
}
