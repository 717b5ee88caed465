import { playerStats } from '../match/player-stats';
import { countOf } from '../match/tally';
import type { MatchDoc, Team } from '../match/types';
import { playerText } from '../match/wording';
import { nameKey } from '../names';

export const TOTALS = ['Appearances', 'Minutes', 'Points', 'Tries', 'Yellow cards', 'Red cards'] as const;
export type Total = (typeof TOTALS)[number];

export interface SeasonPlayer extends Record<Total, number> {
  /** Whom the totals follow: the name, or the number where the sheet has none. */
  name: string;
  /** The last one worn. */
  number: number;
}

/** One match's part of a team's season. */
export function appearancesIn(doc: MatchDoc, team: Team): SeasonPlayer[] {
  const players = playerStats(doc, team, Date.parse(doc.match.updatedAt));
  const keys = players.map(({ name }) => name && nameKey(name));
  return players.flatMap((player, index) => {
    const { number, name, appeared } = player;
    if (!appeared && countOf(player, 'yellow', 'red') === 0) return [];
    const namesake = keys.indexOf(keys[index]) !== keys.lastIndexOf(keys[index]);
    return {
      name: name ? name + (namesake ? ` (${number})` : '') : playerText(doc, team, number),
      number,
      Appearances: Number(appeared),
      Minutes: player.minutes,
      Points: player.points,
      Tries: countOf(player, 'try'),
      'Yellow cards': countOf(player, 'yellow'),
      'Red cards': countOf(player, 'red'),
    };
  });
}

/** Adds matches up, given newest first. A player is followed by name, whatever number they wear. */
export function seasonTotals(matches: readonly SeasonPlayer[][]): SeasonPlayer[] {
  const players = new Map<string, SeasonPlayer>();
  for (const line of matches.flat()) {
    const key = nameKey(line.name);
    const known = players.get(key);
    if (!known) players.set(key, { ...line });
    else for (const total of TOTALS) known[total] += line[total];
  }
  return [...players.values()];
}

export function rankedBy(players: readonly SeasonPlayer[], total: Total): SeasonPlayer[] {
  return [...players].sort((a, b) => b[total] - a[total] || b.Minutes - a.Minutes || a.number - b.number);
}
