import { namedCount } from '@/lib/sheet/fit';
import { knownTeam, squadOf, type Squad } from '@/lib/sheet/squads';

import { openMatch, useMatches } from './matches';

/** How many of a team's matches are opened in search of one that has names. */
const LOOK_BACK = 12;

/** The sheet from a team's latest match with names in it, other than the match `exceptId`. */
export async function lastSquad(teamName: string, exceptId?: string): Promise<Squad | undefined> {
  const matches = knownTeam(useMatches.getState().rows, teamName)?.matches ?? [];
  for (const { id, side } of matches.slice(0, LOOK_BACK)) {
    const doc = id === exceptId ? undefined : await openMatch(id);
    const squad = doc && squadOf(doc, side);
    if (squad && namedCount(squad.rows) > 0) return squad;
  }
  return undefined;
}
