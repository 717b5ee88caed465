import { MAX_LIST_BYTES, MAX_NUMBER, MAX_PLAYER_NAME } from '@/constants/limits';

import { isShirtNumber } from '../../match/sheets';
import { Refusal } from '../../refusal';
import { lengthError } from '../../setup/inputs';
import { gridOf, type Entry } from './grid';
import { isMostly, namesIn } from './names';
import { smudgedEntries, withNumbersMended } from './numbering';
import { readProse } from './prose';
import { readTable } from './table';
import { teamsOf } from './teams';
import { MONTH } from './words';

export interface ScanRow {
  number: number;
  name: string;
  selected: boolean;
  /** Why it comes unticked. */
  doubt?: string;
}

export interface FoundTeam {
  /** The words above it or before it that may be its name, nearest first. */
  headings: string[];
  rows: ScanRow[];
}

export const LIST_TOO_LARGE = 'That list is too large: the limit is 100 KB. Copy only the numbers and names.';
const MOST_ROWS = 3 * MAX_NUMBER;

type Named = Entry & { number: number; name: string };

export function refuseIfTooLarge(text: string): void {
  if (text.length > MAX_LIST_BYTES || new TextEncoder().encode(text).length > MAX_LIST_BYTES)
    throw new Refusal(LIST_TOO_LARGE);
}

function rowsOf(entries: readonly Named[]): ScanRow[] {
  const steps = (at: number): number =>
    [at - 1, at + 1].filter((near) => {
      const [entry, other] = [entries[at]!, entries[near]];
      return other && Math.abs(other.number - entry.number) === 1 && Math.abs(other.row - entry.row) <= 2;
    }).length;
  const hasCapital = ({ words }: Entry): boolean => words !== words.toLowerCase();
  const capitalised = isMostly(entries, hasCapital);
  const players = entries
    .map((entry, at) => ({ ...entry, inStep: steps(at) > 0 }))
    // "11 May" is a date, unless it sits between 10 and 12.
    .filter(({ words, inStep }) => inStep || !MONTH.test(words.split(',')[0]!));

  const doubtAbout = (player: (typeof players)[number]): string | undefined => {
    const { number, name, words } = player;
    if (!isShirtNumber(number)) return `Numbers run from 1 to ${MAX_NUMBER}`;
    if (lengthError(name, MAX_PLAYER_NAME)) return `Longer than ${MAX_PLAYER_NAME} characters`;
    if (words.includes('\uFFFD')) return 'Hard to read: check the spelling';
    if (/^(?:tb[acd]|vacant|a\.? ?n\.? other)$/i.test(name)) return 'No player named yet';
    const wordy =
      name.split(' ').length > 6 ||
      (capitalised && /^[a-z]/.test(words) && !hasCapital(player) && !player.inStep);
    if (wordy || name.length < 2 || /[^\p{L}\p{M} '‘’"“”.\u200C-]/u.test(name))
      return 'Does not look like a name';
    return player.doubt;
  };
  const checked = players.map((player) => ({ ...player, doubt: doubtAbout(player) }));
  return checked
    .map((player): ScanRow => {
      const { number, name } = player;
      const rivals = checked.filter((other) => other.number === number && !other.doubt);
      const likeliest = rivals.find(({ inStep }) => inStep) ?? rivals[0];
      const doubt =
        player.doubt ?? (player === likeliest ? undefined : `Duplicate: number ${number} is listed twice`);
      return doubt ? { number, name, selected: false, doubt } : { number, name, selected: true };
    })
    .sort((a, b) => a.number - b.number);
}

/** The one or two teams in pasted, opened or scanned text; none if it has no numbered names. */
export function parseSheet(text: string, { scanned = false } = {}): FoundTeam[] {
  refuseIfTooLarge(text);
  const table = readTable(gridOf(text));
  const numbered = table.entries.filter(({ number }) => scanned || number !== undefined);
  const found = [...numbered, ...readProse(table.rest, numbered.length)];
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
