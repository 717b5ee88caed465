import type { KitId } from '@/constants/tokens';

import { monthOf } from '../history/listing';
import type { MatchRow } from '../history/row';
import { leaderOf } from '../match/score';
import { otherTeam } from '../match/sheets';
import { TEAMS, type Team } from '../match/types';
import { teamKit, teamName } from '../match/wording';
import { nameKey } from '../names';

/** A match from one team's point of view. */
export interface Fixture {
  row: MatchRow;
  side: Team;
}

export interface Club {
  key: string;
  /** As it was last spelled. */
  name: string;
  kit: KitId;
  /** Newest first. */
  fixtures: Fixture[];
}

/** Every team that has played a match out, those with the most first. `rows` is newest first. */
export function clubsIn(rows: readonly MatchRow[]): Club[] {
  const clubs = new Map<string, Club>();
  for (const row of rows) {
    if (row.status !== 'finished' && row.status !== 'fullTime') continue;
    for (const side of TEAMS) {
      const name = teamName(row, side);
      const key = nameKey(name);
      if (!clubs.has(key)) clubs.set(key, { key, name, kit: teamKit(row, side), fixtures: [] });
      clubs.get(key)?.fixtures.push({ row, side });
    }
  }
  return [...clubs.values()].sort((a, b) => b.fixtures.length - a.fixtures.length);
}

/** Whole months as "2027-01", both included. */
export interface Span {
  from: string;
  to: string;
  /** Absent where the scorer chose the months. */
  label?: string;
}

export function fixturesIn(fixtures: readonly Fixture[], { from, to }: Span): Fixture[] {
  return fixtures.filter(({ row }) => monthOf(row) >= from && monthOf(row) <= to);
}

/** The months in which a club has played, oldest first. */
export function monthsOf({ fixtures }: Club): string[] {
  return [...new Set(fixtures.map(({ row }) => monthOf(row)))].sort();
}

/** A club's latest season as the north counts it, from July, and as the south does; then all its matches. */
export function usualSpans(club: Club): Required<Span>[] {
  const months = monthsOf(club);
  const last = months.at(-1) ?? '';
  const year = Number(last.slice(0, 4));
  const opening = last >= `${year}-07` ? year : year - 1;
  return [
    { label: `${opening}–${String(opening + 1).slice(2)}`, from: `${opening}-07`, to: `${opening + 1}-06` },
    { label: String(year), from: `${year}-01`, to: `${year}-12` },
    { label: 'All time', from: months[0] ?? '', to: last },
  ];
}

export type Outcome = 'Won' | 'Drawn' | 'Lost' | 'Abandoned';

export function outcomeOf({ row, side }: Fixture): Outcome {
  if (row.abandoned) return 'Abandoned';
  const leader = leaderOf(row.score);
  if (!leader) return 'Drawn';
  return leader === side ? 'Won' : 'Lost';
}

/** Results and points. An abandoned match is counted apart, and its points not at all. */
export function recordOf(fixtures: readonly Fixture[]): Record<Outcome | 'For' | 'Against', number> {
  const record = { Won: 0, Drawn: 0, Lost: 0, Abandoned: 0, For: 0, Against: 0 };
  for (const { row, side } of fixtures) {
    record[outcomeOf({ row, side })] += 1;
    if (row.abandoned) continue;
    record.For += row.score[side];
    record.Against += row.score[otherTeam(side)];
  }
  return record;
}
