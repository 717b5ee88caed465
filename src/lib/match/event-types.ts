import type { Rules, ScoreType } from '@/constants/formats';

import { memoSum } from '../memo';
import type { EventType, MatchEvent, Team } from './types';

export type EventGroup = 'score' | 'card' | 'sub' | 'stat' | 'period';
export type EventGlyph =
  | 'ball'
  | 'posts'
  | 'miss'
  | 'yellow'
  | 'red'
  | 'medical'
  | 'back'
  | 'swap'
  | 'won'
  | 'lost'
  | 'hand'
  | 'flag'
  | 'boot'
  | 'clock';

export interface EventKind {
  label: string;
  plural: string;
  group: EventGroup;
  glyph: EventGlyph;
  /** The question on the prompt line. Absent where no player can be named. */
  asks?: string;
  /** Health data: kept out of shares unless the scorer switches it on. */
  medical?: true;
}

function kind(label: string, plural: string, group: EventGroup, glyph: EventGlyph, asks?: string): EventKind {
  return { label, plural, group, glyph, asks };
}

export const EVENT_KINDS: Record<EventType, EventKind> = {
  try: kind('Try', 'Tries', 'score', 'ball', 'Who scored'),
  conversion: kind('Conversion', 'Conversions', 'score', 'posts', 'Who kicked'),
  penalty: kind('Penalty', 'Penalties', 'score', 'posts', 'Who kicked'),
  dropGoal: kind('Drop goal', 'Drop goals', 'score', 'posts', 'Who kicked'),
  penaltyTry: kind('Penalty try', 'Penalty tries', 'score', 'ball'),
  kickMissed: kind('Missed kick', 'Missed kicks', 'stat', 'miss', 'Who kicked'),
  yellow: kind('Yellow card', 'Yellow cards', 'card', 'yellow', 'Who is off'),
  red: kind('Red card', 'Red cards', 'card', 'red', 'Who is off'),
  binReturn: kind('Back from bin', 'Returns from the bin', 'card', 'back', 'Who is back'),
  hia: { ...kind('HIA', 'HIAs', 'card', 'medical', 'Who is assessed'), medical: true },
  hiaReturn: { ...kind('HIA returned', 'HIA returns', 'card', 'back', 'Who is back'), medical: true },
  hiaOut: { ...kind('HIA stays off', 'HIA removals', 'card', 'medical', 'Who is off'), medical: true },
  sub: kind('Sub', 'Subs', 'sub', 'swap', 'Who went off'),
  lineoutWon: kind('Lineout won', 'Lineouts won', 'stat', 'won', 'Who won it'),
  lineoutLost: kind('Lineout lost', 'Lineouts lost', 'stat', 'lost', 'Who threw'),
  scrumWon: kind('Scrum won', 'Scrums won', 'stat', 'won', 'Who won it'),
  scrumLost: kind('Scrum lost', 'Scrums lost', 'stat', 'lost', 'Who lost it'),
  knockOn: kind('Knock-on', 'Knock-ons', 'stat', 'hand', 'Who dropped it'),
  penConceded: kind('Penalty conceded', 'Penalties conceded', 'stat', 'flag', 'Who gave it away'),
  kickToTouch: kind('Kick to touch', 'Kicks to touch', 'stat', 'boot', 'Who kicked'),
  periodStart: kind('Kick-off', 'Kick-offs', 'period', 'clock'),
  halfTime: kind('Half time', 'Half times', 'period', 'clock'),
  fullTime: kind('Full time', 'Full times', 'period', 'clock'),
};

/** An event that the scorer entered, and which therefore belongs to a team. */
export type TeamEvent = MatchEvent & { team: Team };

export function isTeamEvent(event: MatchEvent): event is TeamEvent {
  return event.team !== undefined;
}

export function isPeriodEnd(event: MatchEvent): boolean {
  return event.type === 'halfTime' || event.type === 'fullTime';
}

export function isScore(type: EventType): type is ScoreType {
  return EVENT_KINDS[type].group === 'score';
}

/** Everything but scores and stats: the few events that bear on the clock, the timers and who is on the field. */
export const stoppagesIn = memoSum([], (before: readonly MatchEvent[], events: readonly MatchEvent[]) =>
  before.concat(events.filter(({ type }) => !isScore(type) && EVENT_KINDS[type].group !== 'stat')),
);

/** Whether the event shows "#?". */
export function isUnassigned(event: MatchEvent): boolean {
  return event.playerNumber === undefined && EVENT_KINDS[event.type].asks !== undefined;
}

export function pointsFor(rules: Rules, type: EventType, longRange = false): number {
  if (!isScore(type)) return 0;
  return type === 'dropGoal' && longRange && rules.longRangePoints
    ? rules.longRangePoints
    : rules.points[type];
}
