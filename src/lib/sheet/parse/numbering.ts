import { isShirtNumber } from '../../match/sheets';
import type { Entry, Grid } from './grid';
import { OFFICIAL, SECTION } from './words';

/** How many rows away a number may be that tells what a lost one was. */
const REACH = 4;
const SMUDGE_THEN_NAME = /^\S{1,3} (\p{Lu}\S* .*\p{L}.*)$/u;

/** A typed table's row with no number is a heading, unless it is within the list or ends it. Then it gets 0. */
export function withoutHeadings(entries: readonly Entry[], headerRow: number | undefined): Entry[] {
  const numbered = new Set(entries.flatMap(({ number, row }) => (number === undefined ? [] : row)));
  return entries.flatMap((entry) => {
    const { number, row, words } = entry;
    if (number !== undefined) return entry;
    const follows = numbered.has(row - 1) || row - 1 === headerRow;
    const leadsOn = numbered.has(row + 1) || row === entries.at(-1)?.row;
    const isPlayer =
      follows && leadsOn && !OFFICIAL.test(words) && words.includes(' ') && !SECTION.test(words);
    return isPlayer ? { ...entry, number: 0 } : [];
  });
}

/** Lines of a photo that may be rows whose number was read as something else: "U Sam Jones". */
export function smudgedEntries(rest: Grid, found: readonly Entry[]): Entry[] {
  const taken = new Set(found.map(({ row, column }) => `${row} ${column}`));
  return found.flatMap(({ row: near, column }) =>
    [near - 1, near + 1].flatMap((row) => {
      const words = SMUDGE_THEN_NAME.exec(rest[row]?.[column]?.slice(0, 80) ?? '')?.[1];
      if (!words || taken.has(`${row} ${column}`)) return [];
      taken.add(`${row} ${column}`);
      return { words, row, column };
    }),
  );
}

/** The number that a row's place gives it: 11 between 10 and 12, and 1 next to 2 and 3. */
function numberByPlace(entries: readonly Entry[], at: number): { number: number; sure: boolean } | undefined {
  const { row, column } = entries[at]!;
  const near = (step: number): number => {
    const other = entries[at + step];
    return other?.column === column && other.row === row + step ? (other.number ?? NaN) : NaN;
  };
  const steps = Array.from({ length: REACH }, (_, index) => index + 1);
  for (const way of [1, -1]) {
    const fromAbove = steps.map((step) => near(-step) + way * step);
    const number = fromAbove.find((told) => steps.some((step) => near(step) - way * step === told));
    if (number !== undefined) return { number, sure: true };
  }
  const side = [-1, 1].find((step) => Math.abs(near(step) - near(2 * step)) === 1);
  const number = side && 2 * near(side) - near(2 * side);
  return number ? { number, sure: number === 1 } : undefined;
}

/** A number that a photo lost, or made into one that its list already has, is taken from the row's place. */
export function withNumbersMended(entries: readonly Entry[]): Entry[] {
  return entries.map((entry, at) => {
    const isTaken = (number: number): boolean =>
      entries.some((other) => other !== entry && other.column === entry.column && other.number === number);
    const place = numberByPlace(entries, at);
    if (!place || place.number === entry.number || isTaken(place.number)) return entry;
    const { number, sure } = place;
    if (entry.number === undefined || !isShirtNumber(entry.number) || isTaken(entry.number))
      return { ...entry, number, doubt: sure ? undefined : 'Hard to read: check the number' };
    return sure ? { ...entry, doubt: `Out of order: could be number ${number}` } : entry;
  });
}
