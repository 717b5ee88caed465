import { MAX_NUMBER, MAX_PLAYER_NAME } from '@/constants/limits';

import { blankSheet, NUMBER_RULE, parseShirtNumber, startersOf } from '../match/sheets';
import type { SheetRow } from '../match/types';
import { lengthError } from '../setup/inputs';

/** A row while it is being edited. Every row is marked, so a tap on one never moves another. */
export type SheetLine = Required<SheetRow>;

/** In number order. An edit keeps the identity of each line that it leaves alone. */
export type Lines = readonly SheetLine[];

function inOrder<Row extends SheetRow>(rows: readonly Row[]): Row[] {
  return [...rows].sort((a, b) => a.number - b.number);
}

function lowestStart(lines: Lines, onField: number): boolean {
  return lines.every((line, index) => line.starter === index < onField);
}

export function linesOf(rows: readonly SheetRow[], onField: number): Lines {
  const starters = startersOf(rows, onField);
  return inOrder(rows).map(({ number, name = '' }) => ({ number, name, starter: starters.includes(number) }));
}

/** Starters are marked only where they are not simply the lowest numbers. */
export function rowsOf(lines: Lines, onField: number): SheetRow[] {
  const marked = !lowestStart(lines, onField);
  return lines.map(({ number, name, starter }) => ({
    number,
    name: name.trim() || undefined,
    starter: marked ? starter : undefined,
  }));
}

/** Check a new number with `numberError` first. */
export function changeLine(lines: Lines, number: number, changes: Partial<SheetLine>): Lines {
  return inOrder(lines.map((line) => (line.number === number ? { ...line, ...changes } : line)));
}

/** Two players change shirts. Starting goes with the shirt, as when 16 is promoted to 2. */
export function swapPlayers(lines: Lines, a: SheetLine, b: SheetLine): Lines {
  return changeLine(changeLine(lines, a.number, { name: b.name }), b.number, { name: a.name });
}

/** Where the lowest numbers started before a row came or went, they still do. */
function keepLineUp(before: Lines, after: Lines, onField: number): Lines {
  if (!lowestStart(before, onField)) return after;
  return after.map((line, index) =>
    line.starter === index < onField ? line : { ...line, starter: !line.starter },
  );
}

export function addLine(lines: Lines, number: number, onField: number): Lines {
  if (lines.some((line) => line.number === number)) return lines;
  return keepLineUp(lines, inOrder([...lines, { number, name: '', starter: false }]), onField);
}

export function removeLine(lines: Lines, number: number, onField: number): Lines {
  const rest = lines.filter((line) => line.number !== number);
  return keepLineUp(lines, rest, onField);
}

/** The number after the highest; once that is the last, the lowest gap. Undefined on a full sheet. */
export function nextFreeNumber(lines: Lines): number | undefined {
  const highest = lines.at(-1)?.number ?? 0;
  if (highest < MAX_NUMBER) return highest + 1;
  return blankSheet(MAX_NUMBER).find((row, index) => lines[index]?.number !== row.number)?.number;
}

/** Why the row that wears `current` cannot take the typed number. */
export function numberError(lines: Lines, current: number, typed: string): string | undefined {
  const number = parseShirtNumber(typed);
  if (number === undefined) return NUMBER_RULE;
  const taken = number !== current && lines.some((line) => line.number === number);
  return taken ? `Number ${number} is already on this sheet` : undefined;
}

export function nameError({ name }: SheetLine): string | undefined {
  return lengthError(name, MAX_PLAYER_NAME);
}
