import { memoSum } from '../memo';
import { perTeam } from './sheets';
import type { EventType, MatchDoc, MatchEvent, PerTeam, Team } from './types';

export interface Tally {
  points: number;
  counts: Partial<Record<EventType, number>>;
}

export interface TeamTally extends Tally {
  /** Every number that the log names, on the sheet or not. */
  players: Map<number, Tally>;
}

export const EMPTY_TALLY: Tally = { points: 0, counts: {} };

function add(tally: Tally, event: MatchEvent): void {
  tally.points += event.points;
  tally.counts[event.type] = (tally.counts[event.type] ?? 0) + 1;
}

const copyOf = ({ points, counts }: Tally = EMPTY_TALLY): Tally => ({ points, counts: { ...counts } });

const tallyEvents = memoSum(
  perTeam((): TeamTally => ({ ...EMPTY_TALLY, players: new Map() })),
  (before, events: readonly MatchEvent[]) => {
    const teams = perTeam((team) => ({ ...copyOf(before[team]), players: new Map(before[team].players) }));
    const player = (team: Team, number: number): Tally => {
      const { players } = teams[team];
      if (players.get(number) === before[team].players.get(number))
        players.set(number, copyOf(players.get(number)));
      return players.get(number) as Tally;
    };
    for (const event of events) {
      if (!event.team) continue;
      add(teams[event.team], event);
      if (event.playerNumber !== undefined) add(player(event.team, event.playerNumber), event);
      if (event.numberOn !== undefined) player(event.team, event.numberOn);
    }
    return teams;
  },
);

/** Points and event counts, for each team and each player. */
export function tallyOf(doc: MatchDoc): PerTeam<TeamTally> {
  return tallyEvents(doc.events);
}

export function countOf(tally: Tally, ...types: EventType[]): number {
  return types.reduce((sum, type) => sum + (tally.counts[type] ?? 0), 0);
}

/** Place kicks at goal: conversions and penalties. */
export function goalKicks(tally: Tally): { made: number; taken: number } {
  const made = countOf(tally, 'conversion', 'penalty');
  return { made, taken: made + countOf(tally, 'kickMissed') };
}
