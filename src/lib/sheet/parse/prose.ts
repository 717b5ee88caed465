import type { Entry, Grid } from './grid';
import { MOST_WORDS_LENGTH } from './names';
import {
  AFTER_OTHER_NUMBER,
  BEFORE_OTHER_NUMBER,
  FIXTURE,
  LAST_POSITION,
  MONTH_OR_SURNAME,
  NUMBER_EIGHT,
  OFFICIAL,
  SECTION,
  UNCONFIRMED,
} from './words';

type Found = Pick<Entry, 'number' | 'words' | 'label'>;

/** A number that a name follows: "10 ", "10. ", "(10) ", "No. 10 – ", "10Sam". Not "10th", "10am" or "12:45". */
const LEADING_NUMBER =
  /(^|[^\p{L}\d:/.(#£$€+]|\p{L}[:.])((?:[Nn][OoRr°]\.? ?|Number |#|\()?)(\d{1,3})(?:(?:\.{4,40} ?|[ .):,;=\]>→|•·…–—-]{1,5}|\/ )(?=['‘’"]?\p{L})|(?=\p{Lu}\p{Ll}|[A-Z]J |(?!ST |ND |RD |TH |XV|[AP]M)\p{Lu}{2}))/gu;
const TRAILING_NUMBER =
  /^(\D{2,80}?)[ :–—-]{1,3}(?:\(|#|no\.? ?)?(\d{1,2})\)?(?: ?\(\D{1,12}\))?[ .,:–—-]{0,2}$/i;
/** "(Smith 55)", but not "(10)". */
const NOTE = /\((?!\d{1,2}\))[^()]{0,80}\)|\[[^\d[\]]{0,80}\]/g;

function isPlayer({ words }: Found): boolean {
  return !AFTER_OTHER_NUMBER.test(words) && !OFFICIAL.test(words) && !/\S (?:v|vs\.?|versus) \S/.test(words);
}

/** In running text a name ends with its sentence, or where the next list starts: "1 Al Wu. Bench: 16 …". */
function endOfEntry(rest: string, runsOn: boolean): { words: string; next?: string } {
  const heading = runsOn ? /^(.*\p{L}{2}) ?[.;,] ([^.;,:]+):/u : /^(.*\p{L}{2})[.;] ([^.;:]+):/u;
  const [, upToHeading = rest, next] = heading.exec(rest) ?? [];
  const words = runsOn ? upToHeading.replace(/(?<=\p{L}{2} ?)(?<!\bst)\. .*/iu, '.') : upToHeading;
  return { words: words.trim().replace(/,? (?:and|&)$/, ','), next };
}

function numbersFirst(cell: string): Found[] {
  const text = cell
    .replace(NOTE, (note) =>
      OFFICIAL.test(note) || UNCONFIRMED.test(note) || note.includes('?') ? note : ' ',
    )
    // In a list that does not write "No." before its numbers, "No. 8" is a position.
    .replace(NUMBER_EIGHT, (found) => (/^\W{0,3}\d/.test(cell) ? 'Eight' : found));
  const starts = [...text.matchAll(LEADING_NUMBER)];
  const from = (at: number): number | undefined => starts[at] && starts[at].index + starts[at][1]!.length;
  const lead = text.slice(0, from(0)).trim().slice(-MOST_WORDS_LENGTH);
  const opensList =
    !/[\p{L}\d]/u.test(lead) ||
    lead.endsWith(':') ||
    SECTION.test(lead.replace(/ ?[–—-]$/, '')) ||
    starts.length > 3;
  if (!opensList || (starts.length < 3 && BEFORE_OTHER_NUMBER.test(lead)) || OFFICIAL.test(lead)) return [];
  let label = lead.endsWith(':') ? lead.slice(0, -1) : undefined;
  return starts
    .map((start, at) => {
      const rest = text.slice(start.index + start[0].length, from(at + 1)).slice(0, MOST_WORDS_LENGTH);
      const { words, next } = endOfEntry(rest, starts.length > 1);
      const found = { number: Number(start[3]), words, label };
      label = next ?? label;
      return found;
    })
    .filter(isPlayer);
}

function numbersLast(cell: string): Found[] {
  return cell.split(/(?<=[\d)])[,;] /).flatMap((part) => {
    const bare = part.replace(/\b(?:number|no\.?) ?8(?=\D+\d)/i, 'Eight');
    const [, words = '', digits] =
      TRAILING_NUMBER.exec(bare) ?? TRAILING_NUMBER.exec(bare.replace(LAST_POSITION, '')) ?? [];
    // "Jo May 11" is a player, and "Sat May 11" a date.
    const lead = words.replace(/(?<=^\S+) (\S+)$/, (all, last: string) =>
      MONTH_OR_SURNAME.test(last) ? '' : all,
    );
    if (!words || BEFORE_OTHER_NUMBER.test(lead) || OFFICIAL.test(words) || FIXTURE.test(words)) return [];
    const [name = '', label] = words.split(': ').reverse();
    return { number: Number(digits), words: name, label };
  });
}

function entriesOf(grid: Grid, read: (cell: string) => Found[]): Entry[] {
  return grid.flatMap((cells, row) =>
    cells.flatMap((cell, column) => {
      const found = /\d/.test(cell) ? read(cell) : [];
      // Two to a line with no comma between are two columns whose gap was lost in copying.
      const sideBySide = found.length === 2 && !/[,;]$/.test(found[0]!.words);
      return found.map((entry, at) => ({ ...entry, row, column: column + (sideBySide ? at / 2 : 0) }));
    }),
  );
}

/** The entries written as running text: one to a line, or a newspaper's many. */
export function readProse(grid: Grid, tableEntries: number): Entry[] {
  const first = entriesOf(grid, numbersFirst);
  const last = entriesOf(grid, numbersLast);
  // "Sam Jones 10" has the shape of "Pitch 2", so it counts only as the list's own way of writing.
  const alone = last.length === 1 && !/^\p{Lu}\S+ \p{Lu}/u.test(last[0]!.words);
  return last.length > first.length + tableEntries && !alone ? last : first;
}
