import type { KitId } from '@/constants/tokens';

import { EVENT_KINDS } from './event-types';
import type { PlayerState } from './field';
import { isExtraTime, minuteText, PERIOD_LABELS, PERIOD_NAMES } from './periods';
import { playerName } from './sheets';
import type { Match, MatchDoc, MatchEvent, Moment, Score, SubReason, Team, TimerKind } from './types';

export const STATE_LABELS: Record<PlayerState, string> = {
  bench: 'On the bench',
  on: 'On the field',
  replaced: 'Off the field',
  binned: 'In the sin bin',
  sentOff: 'Sent off',
  assessed: 'Being assessed',
};

export const TIMER_LABELS: Record<TimerKind, string> = {
  sinBin: 'Sin bin',
  hia: 'HIA',
  blood: 'Blood',
  redCard: 'Red card',
};

const SUB_LABELS: Record<SubReason, string> = {
  tactical: 'Sub',
  injury: 'Injury sub',
  blood: 'Blood sub',
  hia: 'HIA cover',
  swapBack: 'Swap back',
};

export function teamName(match: Pick<Match, 'homeName' | 'awayName'>, team: Team): string {
  return team === 'home' ? match.homeName : match.awayName;
}

export function teamKit(match: Pick<Match, 'homeKit' | 'awayKit'>, team: Team): KitId {
  return team === 'home' ? match.homeKit : match.awayKit;
}

export function scoreText({ home, away }: Score): string {
  return `${home}–${away}`;
}

const PARTICLE =
  /^(van|von|der|den|de|del|della|di|da|dos|du|la|le|te|ter|ten|st\.?|ap|mac|ó|ní|al|el|bin)$/i;
const SUFFIX = /^(jn?r|sn?r|ii|iii|iv)\.?$/i;

/** "van der Walt" from "Hennie van der Walt". */
export function surnameOf(name: string): string {
  const words = name.trim().split(/\s+/);
  let from = words.length - (words.length > 2 && SUFFIX.test(words.at(-1) ?? '') ? 2 : 1);
  const joins = (word = '', first: boolean): boolean =>
    PARTICLE.test(word) && (!first || word === word.toLowerCase());
  while (from > 0 && joins(words[from - 1], from === 1)) from -= 1;
  return words.slice(from).join(' ');
}

/** "10 Sam Jones", "10 Jones" when short, or "No. 10" with no name on the sheet. */
export function playerText(
  doc: MatchDoc,
  team: Team,
  number: number,
  length: 'full' | 'short' = 'full',
): string {
  const name = playerName(doc, team, number);
  if (!name) return `No. ${number}`;
  return `${number} ${length === 'short' ? surnameOf(name) : name}`;
}

export function eventLabel({
  type,
  period = 'h1',
  reason,
  longRange,
}: Pick<MatchEvent, 'type' | 'reason' | 'longRange'> & Partial<Moment>): string {
  if (type === 'sub') return SUB_LABELS[reason ?? 'tactical'];
  if (longRange) return 'Long-range drop goal';
  if (type === 'periodStart' && period !== 'h1')
    return isExtraTime(period) ? `${PERIOD_LABELS[period]} kick-off` : PERIOD_NAMES[period];
  if (type === 'halfTime' && isExtraTime(period)) return 'Extra-time break';
  return EVENT_KINDS[type].label;
}

/** "56′ Knock-on, Old Millians": enough to recognise an event in a notice. */
export function eventText(match: Match, event: MatchEvent): string {
  const what = `${minuteText(match, event)} ${eventLabel(event)}`;
  return event.team ? `${what}, ${teamName(match, event.team)}` : what;
}

/** Where a match stands: `short` sits between two score tiles. */
export function statusText({ status, period, abandoned }: Pick<Match, 'status' | 'period' | 'abandoned'>): {
  short: string;
  long: string;
} {
  if (abandoned) return { short: 'ABD', long: 'Abandoned' };
  if (status === 'setup') return { short: 'V', long: 'Not started' };
  if (status === 'live') return { short: 'LIVE', long: 'Live' };
  if (status === 'halfTime') return { short: 'HT', long: 'Half time' };
  if (status === 'etBreak') return { short: 'ET', long: 'Extra-time break' };
  return isExtraTime(period)
    ? { short: 'AET', long: 'After extra time' }
    : { short: 'FT', long: 'Full time' };
}
