import type { Rules } from '@/constants/formats';

import type { PlayerStats } from '../match/player-stats';
import { countOf, goalKicks, type Tally } from '../match/tally';

export const DASH = '–';

export const FIGURE_IDS = ['tries', 'kicks', 'minutes', 'points'] as const;
export type FigureId = (typeof FIGURE_IDS)[number];

export function hasGoalKicks(rules: Rules): boolean {
  return rules.points.conversion + rules.points.penalty > 0;
}

export function figuresUnder(rules: Rules): FigureId[] {
  return FIGURE_IDS.filter((id) => id !== 'kicks' || hasGoalKicks(rules));
}

/** "4/5": kicks made of those taken. */
export function kicksText(tally: Tally): string {
  const { made, taken } = goalKicks(tally);
  return taken > 0 ? `${made}/${taken}` : DASH;
}

export function figuresOf(player: PlayerStats): Record<FigureId, string | number> {
  return {
    tries: countOf(player, 'try') || DASH,
    kicks: kicksText(player),
    minutes: player.minutes || DASH,
    points: player.points || DASH,
  };
}
