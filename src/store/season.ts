import type { MatchRow } from '@/lib/history/row';
import type { Fixture } from '@/lib/season/fixtures';
import { perTeam } from '@/lib/match/sheets';
import { appearancesIn, seasonTotals, type SeasonPlayer } from '@/lib/season/players';

import { readMatch } from './match-archive';
import { loadedMatch } from './matches';

const AT_ONCE = 20;

export interface Season {
  players: SeasonPlayer[];
  /** Matches that could not be read, and so are not in the totals. */
  unread: number;
}

// A row is replaced whenever its match changes, so what is kept here is never stale.
const known = perTeam(() => new WeakMap<MatchRow, SeasonPlayer[]>());

async function readAppearances({ row, side }: Fixture): Promise<SeasonPlayer[] | undefined> {
  const doc = known[side].has(row) ? undefined : (loadedMatch(row.id) ?? (await readMatch(row.id)));
  if (doc) known[side].set(row, appearancesIn(doc, side));
  return known[side].get(row);
}

/** Reads a few matches at a time and keeps only their totals. Undefined if called off. */
export async function readSeason(
  fixtures: readonly Fixture[],
  signal: AbortSignal,
): Promise<Season | undefined> {
  const matches: (SeasonPlayer[] | undefined)[] = [];
  for (let from = 0; from < fixtures.length; from += AT_ONCE) {
    matches.push(...(await Promise.all(fixtures.slice(from, from + AT_ONCE).map(readAppearances))));
    if (signal.aborted) return undefined;
  }
  const read = matches.filter((match) => match !== undefined);
  return { players: seasonTotals(read), unread: matches.length - read.length };
}
