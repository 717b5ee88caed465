import type { KitId } from '@/constants/tokens';

import type { MatchRow } from '../history/row';
import { folded } from '../history/search';
import { sheetsOf } from '../match/sheets';
import { TEAMS, type MatchDoc, type SheetRow, type Team } from '../match/types';
import { teamKit, teamName } from '../match/wording';
import { memoByRef } from '../memo';
import { nameKey } from '../names';
import type { TeamSizes } from './fit';

/** A team from history, with the name and kit of its latest match. */
export interface KnownTeam {
  name: string;
  kit: KitId;
  /** Newest first. */
  matches: { id: string; side: Team }[];
}

/** A copy of a past match's sheet. */
export interface Squad extends TeamSizes {
  rows: SheetRow[];
  playedAt: string;
}

const MOST_COMPLETIONS = 8;

const teamsByName = memoByRef((newestFirst: readonly MatchRow[]) => {
  const teams = new Map<string, KnownTeam>();
  for (const row of newestFirst)
    for (const side of TEAMS) {
      const name = teamName(row, side);
      const key = nameKey(name);
      const team = teams.get(key) ?? { name, kit: teamKit(row, side), matches: [] };
      team.matches.push({ id: row.id, side });
      teams.set(key, team);
    }
  return teams;
});

export function knownTeam(history: readonly MatchRow[], name: string): KnownTeam | undefined {
  return teamsByName(history).get(nameKey(name));
}

/** The teams with a word that starts as typed, the latest first and an exact match before all. */
export function completions(history: readonly MatchRow[], typed: string, opponent: string): KnownTeam[] {
  const start = ` ${folded(nameKey(typed))}`;
  const [exact, taken] = [knownTeam(history, typed), knownTeam(history, opponent)];
  return [...teamsByName(history)]
    .filter(([key, team]) => team !== taken && ` ${folded(key)}`.includes(start))
    .map(([, team]) => team)
    .sort((a, b) => Number(b === exact) - Number(a === exact))
    .slice(0, MOST_COMPLETIONS);
}

export function squadOf(doc: MatchDoc, side: Team): Squad {
  const { squadSize, onField } = doc.match.rules;
  const rows = sheetsOf(doc)[side].map(({ number, name, starter }) => ({ number, name, starter }));
  return { rows, squadSize, onField, playedAt: doc.match.createdAt };
}

/** Whether a sheet has any name that is not the squad's own, and so was typed. */
export function hasOtherNames(rows: readonly SheetRow[], squad: Squad | undefined): boolean {
  return rows.some(
    ({ number, name }) => name && !squad?.rows.some((row) => row.number === number && row.name === name),
  );
}
