import { MAX_LIST_BYTES, MAX_NUMBER } from '@/constants/limits';

import { Refusal } from '../../refusal';
import { rowsOf, type Named, type ScanRow } from './doubts';
import { gridOf } from './grid';
import { namesIn } from './names';
import { smudgedEntries, withNumbersMended, withoutHeadings } from './numbering';
import { readProse } from './prose';
import { readTable } from './table';
import { teamsOf } from './teams';

export type { ScanRow };

export interface FoundTeam {
  /** The words above it or before it that may be its name, nearest first. */
  headings: string[];
  rows: ScanRow[];
}

export const LIST_TOO_LARGE = 'That list is too large: the limit is 100 KB. Copy only the numbers and names.';
const MOST_ROWS = 3 * MAX_NUMBER;

export function refuseIfTooLarge(text: string): void {
  if (text.length > MAX_LIST_BYTES || new TextEncoder().encode(text).length > MAX_LIST_BYTES)
    throw new Refusal(LIST_TOO_LARGE);
}

/** The one or two teams in pasted, opened or scanned text; none if it has no numbered names. */
export function parseSheet(text: string, { scanned = false } = {}): FoundTeam[] {
  refuseIfTooLarge(text);
  const table = readTable(gridOf(text));
  const listed = scanned ? table.entries : withoutHeadings(table.entries, table.headerRow);
  const found = [...listed, ...readProse(table.rest, listed.length)];
  // This also bounds the steps below, which compare every row with every other.
  if (found.length > MOST_ROWS)
    throw new Refusal(
      `That list is too long: it has ${found.length} rows. Copy only the teams in this match.`,
    );
  if (scanned) found.push(...smudgedEntries(table.rest, found));
  found.sort((a, b) => a.column - b.column || a.row - b.row);
  const names = namesIn(found.map(({ words }) => words));
  const entries = (scanned ? withNumbersMended(found) : found)
    .map((entry, at) => ({ ...entry, name: names[at]! }))
    .filter((entry): entry is Named => entry.number !== undefined && entry.name !== '');
  return teamsOf(entries, table.rest)
    .map((team) => ({ headings: team.headings, rows: rowsOf(team.entries) }))
    .filter(({ rows }) => rows.length > 0);
}
