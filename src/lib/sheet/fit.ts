import type { Rules } from '@/constants/formats';

import { blankSheet, perTeam } from '../match/sheets';
import type { PerTeam, SheetRow } from '../match/types';

export type TeamSizes = Pick<Rules, 'squadSize' | 'onField'>;

/** Both sheets, with the sizes of the rules that they were written under. */
export type SizedSheets = PerTeam<SheetRow[]> & TeamSizes;

export function fitSheet(rows: readonly SheetRow[], from: TeamSizes, to: TeamSizes): SheetRow[] {
  const kept = rows
    .map((row): SheetRow => (from.onField === to.onField ? row : { number: row.number, name: row.name }))
    .filter((row) => row.name || row.starter || row.number <= to.squadSize || row.number > from.squadSize);
  const added = blankSheet(to.squadSize)
    .slice(from.squadSize)
    .filter(({ number }) => !kept.some((row) => row.number === number));
  return [...kept, ...added].sort((a, b) => a.number - b.number);
}

/** The sheets under other rules. Blank rows come and go with the squad size, and no name is lost. */
export function fitSheets(sheets: SizedSheets | undefined, to: TeamSizes): PerTeam<SheetRow[]> {
  return perTeam((team) => (sheets ? fitSheet(sheets[team], sheets, to) : blankSheet(to.squadSize)));
}

export function namedCount(rows: readonly SheetRow[]): number {
  return rows.filter((row) => row.name?.trim()).length;
}
