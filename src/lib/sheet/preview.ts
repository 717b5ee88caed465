import { MAX_PLAYER_NAME } from '@/constants/limits';

import { folded } from '../history/search';
import { NUMBER_RULE, otherTeam, parseShirtNumber, perTeam } from '../match/sheets';
import type { PerTeam, Team } from '../match/types';
import { lengthError } from '../setup/inputs';
import { addLine, changeLine, type Lines } from './lines';
import type { FoundTeam, ScanRow } from './parse';

/** A found row while it is checked. Its number is text, since it may be half typed. */
export type PreviewRow = Omit<ScanRow, 'number'> & { number: string };

export interface PreviewList {
  /** The sheet that it fills. */
  team: Team;
  /** What the page calls it. */
  heading?: string;
  rows: readonly PreviewRow[];
}

const CLUB_WORD = /^(?:r[ul]?fc|fc|rugby|club|the|xv|team)$/;

/** How many of a team's own words a heading has. */
function likeness(heading: string, name: string): number {
  const wordsOf = (text: string): string[] =>
    folded(text)
      .split(/[\s,:()-]+/)
      .filter((word) => word && !CLUB_WORD.test(word));
  const [ours, theirs] = [wordsOf(name), wordsOf(heading)];
  const shared = ours.filter((word) => theirs.includes(word)).length;
  // Old Wesley are not Old Millians: one name must hold the whole of the other.
  return shared === Math.min(ours.length, theirs.length) ? shared : 0;
}

/** One team goes to the open tab. Of two, the first is home unless the headings say otherwise. */
export function previewOf(found: readonly FoundTeam[], names: PerTeam<string>, open: Team): PreviewList[] {
  const claim = (index: number, team: Team): number =>
    Math.max(
      0,
      ...(found[index]?.headings ?? []).flatMap((heading) => [
        likeness(heading, names[team]),
        likeness(heading, team) / 2,
      ]),
    );
  const crossed = claim(0, 'away') + claim(1, 'home') > claim(0, 'home') + claim(1, 'away');
  const first = found.length === 1 ? open : crossed ? 'away' : 'home';
  return found.map(({ headings, rows }, index) => ({
    team: index === 0 ? first : otherTeam(first),
    heading: headings[0],
    rows: rows.map((row) => ({ ...row, number: String(row.number || '') })),
  }));
}

export function swapTeams(lists: readonly PreviewList[]): PreviewList[] {
  return lists.map((list) => ({ ...list, team: otherTeam(list.team) }));
}

const sameNumber = (a: PreviewRow, b: PreviewRow): boolean => Number(a.number) === Number(b.number);

/** Why a ticked row cannot be applied. */
export function rowError(row: PreviewRow, rows: readonly PreviewRow[]): string | undefined {
  if (!row.selected) return undefined;
  if (parseShirtNumber(row.number) === undefined) return NUMBER_RULE;
  if (rows.some((other) => other !== row && other.selected && sameNumber(other, row)))
    return `Number ${Number(row.number)} is ticked twice`;
  return row.name.trim() ? lengthError(row.name, MAX_PLAYER_NAME) : 'Enter a name, or untick the row';
}

/** A shirt has one wearer, so ticking a row unticks any other with its number. */
export function toggleRow(rows: readonly PreviewRow[], toggled: PreviewRow): PreviewRow[] {
  return rows.map((row) => {
    if (row === toggled) return { ...row, selected: !row.selected };
    return !toggled.selected && sameNumber(row, toggled) ? { ...row, selected: false } : row;
  });
}

/** A row that has been corrected is no longer in doubt. */
export function correctRow(
  rows: readonly PreviewRow[],
  corrected: PreviewRow,
  changes: Partial<Pick<PreviewRow, 'number' | 'name'>>,
): PreviewRow[] {
  return rows.map((row) =>
    row === corrected ? { ...row, ...changes, selected: true, doubt: undefined } : row,
  );
}

/** A doubtful row is only ever ticked by itself. */
export function tickAll(rows: readonly PreviewRow[], selected: boolean): PreviewRow[] {
  return rows.map((row) => ({ ...row, selected: selected && !row.doubt }));
}

export function tickedRows(lists: readonly PreviewList[]): PreviewRow[] {
  return lists.flatMap(({ rows }) => rows.filter(({ selected }) => selected));
}

/** Only ticked rows are written. A number that the sheet lacks is added. */
export function applyPreview(
  sheets: PerTeam<Lines>,
  lists: readonly PreviewList[],
  onField: number,
): PerTeam<Lines> {
  return perTeam((team) =>
    tickedRows(lists.filter((list) => list.team === team)).reduce((lines, row) => {
      const number = Number(row.number);
      return changeLine(addLine(lines, number, onField), number, { name: row.name.trim() });
    }, sheets[team]),
  );
}
