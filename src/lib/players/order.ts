import type { PlayerStats } from '../match/player-stats';
import { countOf, goalKicks } from '../match/tally';

export const ORDER_IDS = ['points', 'number', 'minutes', 'tries', 'kicks', 'cards'] as const;
export type OrderId = (typeof ORDER_IDS)[number];

/** Each order's label, and the figure by which it ranks, highest first. */
export const ORDERS: Record<OrderId, { label: string; rank: (player: PlayerStats) => number }> = {
  points: { label: 'Points', rank: (player) => player.points },
  number: { label: 'Number', rank: (player) => -player.number },
  minutes: { label: 'Minutes', rank: (player) => player.minutes },
  tries: { label: 'Tries', rank: (player) => countOf(player, 'try') },
  // A kicker who missed them all still comes before those who took none.
  kicks: { label: 'Kicks', rank: (player) => goalKicks(player).made + Math.sign(goalKicks(player).taken) },
  cards: { label: 'Cards', rank: (player) => countOf(player, 'yellow') + 2 * countOf(player, 'red') },
};

/** Among equals, those who have played come first, in number order. */
export function inOrder(players: readonly PlayerStats[], order: OrderId): PlayerStats[] {
  const { rank } = ORDERS[order];
  return [...players].sort(
    (a, b) => rank(b) - rank(a) || Number(b.appeared) - Number(a.appeared) || a.number - b.number,
  );
}
