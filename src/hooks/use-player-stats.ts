import { playerStats, type PlayerStats } from '@/lib/match/player-stats';
import { type MatchDoc, type Team, TEAMS } from '@/lib/match/types';

import { useNow } from './use-now';

function minutesAndStates(doc: MatchDoc, now: number): string {
  return TEAMS.flatMap((team) =>
    playerStats(doc, team, now).map(({ minutes, state }) => minutes + state),
  ).join();
}

/** One team's lines, redrawn only when someone's minutes or state change. */
export function usePlayerStats(doc: MatchDoc, team: Team): { players: PlayerStats[]; now: number } {
  const now = useNow(doc, minutesAndStates);
  return { players: playerStats(doc, team, now), now };
}
