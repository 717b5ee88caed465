import { memoByRef } from '../memo';
import { perTeam } from './sheets';
import type { EventType, MatchDoc, MatchEvent, PerTeam } from './types';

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

function playerTally(team: TeamTally, number: number): Tally {
  let tally = team.players.get(number);
  if (!tally) team.players.set(number, (tally = { points: 0, counts: {} }));
  return tally;
}

const tallyEvents = memoByRef((events: readonly MatchEvent[]) => {
  const teams = perTeam((): TeamTally => ({ points: 0, counts: {}, players: new Map() }));
  for (const event of events) {
    if (!event.team) continue;
    const team = teams[event.team];
    add(team, event);
    if (event.playerNumber !== undefined) add(playerTally(team, event.playerNumber), event);
    if (event.numberOn !== undefined) playerTally(team, event.numberOn);
  }
  return teams;
});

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
