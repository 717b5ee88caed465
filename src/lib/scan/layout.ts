import { cleanShare, lengthOf, marksOf } from './marks';
import { around, centreOf, FAINT_BELOW, heightOf, median, widthOf, type Box, type Picture } from './picture';
import { LETTER } from './straighten';

/** Wider than a space between words in any face. */
const COLUMN_GAP = 1.9 * LETTER;
/** More than a page of two teams holds. It bounds the time spent on a photo of something else. */
const MOST_PHRASES = 400;

type Span = Pick<Box, 'left' | 'right'>;

const leftFirst = (a: Span, b: Span): number => a.left - b.left;
const sharedHeight = (a: Box, b: Box): number => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
const overlap = (a: Span, b: Span): boolean => a.left < b.right && b.left < a.right;

/** Runs of words on a straightened page. A wide gap or an upright line (flagged in `ruled`) ends one. */
export function phrasesOf(page: Picture, ruled: Uint8Array): Box[] {
  const marks = marksOf(page, FAINT_BELOW)
    .filter((mark) => lengthOf(mark) > 2 && heightOf(mark) < 4 * LETTER)
    .sort(leftFirst);
  const isLetter = (mark: Box): boolean => heightOf(mark) > 0.55 * LETTER;
  const isRuledOff = (phrase: Box, mark: Box): boolean => {
    const row = Math.floor(centreOf(mark).y) * page.width;
    return ruled.subarray(row + phrase.right, row + mark.left).includes(1);
  };
  const phrases: Box[] = [];
  for (const mark of marks) {
    const joins = (phrase: Box): boolean =>
      isLetter(mark)
        ? mark.left - phrase.right < COLUMN_GAP &&
          sharedHeight(phrase, mark) > 0.6 * Math.min(heightOf(phrase), heightOf(mark))
        : mark.left - phrase.right < LETTER && widthOf(mark) < 1.5 * LETTER && sharedHeight(phrase, mark) > 1;
    const index = phrases.findIndex((phrase) => joins(phrase) && !isRuledOff(phrase, mark));
    if (index >= 0) phrases[index] = around(phrases[index]!, mark);
    else if (isLetter(mark)) phrases.push(mark);
  }
  const isOnPaper = (phrase: Box): boolean => {
    const shares = [0.2, 0.6, 1, 1.4, 1.8].map((away) =>
      cleanShare(page, phrase, away * LETTER, FAINT_BELOW),
    );
    return median(shares) > (widthOf(phrase) > 5 * LETTER ? 0.6 : 0.75) && shares[0]! > 0.7;
  };
  return phrases
    .filter(
      (phrase) => heightOf(phrase) > 0.7 * LETTER && widthOf(phrase) > 0.3 * LETTER && isOnPaper(phrase),
    )
    .slice(0, MOST_PHRASES);
}

function rowsOf<Phrase extends Box>(phrases: readonly Phrase[]): Phrase[][] {
  const rows: Phrase[][] = [];
  for (const phrase of [...phrases].sort((a, b) => centreOf(a).y - centreOf(b).y)) {
    const row = rows.at(-1);
    if (row && centreOf(phrase).y - centreOf(row[0]!).y < 0.9 * LETTER) row.push(phrase);
    else rows.push([phrase]);
  }
  return rows.map((row) => row.sort(leftFirst));
}

/** The fullest rows set the columns, so a title across the page joins none together. */
function columnsOf(rows: readonly Box[][]): Span[] {
  const like = (row: readonly Box[]): Box[][] => rows.filter(({ length }) => length === row.length);
  const weight = (row: readonly Box[]): number => (like(row).length - 0.9) * row.length ** 3;
  const fullest = rows.reduce((best, row) => (weight(row) > weight(best) ? row : best), []);
  const columns: Span[] = fullest.map((_, index) => ({
    left: median(like(fullest).map((row) => row[index]!.left)),
    right: median(like(fullest).map((row) => row[index]!.right)),
  }));
  for (const phrase of rows.flat())
    if (!columns.some((column) => overlap(column, phrase))) columns.push(phrase);
  return columns.sort(leftFirst);
}

/** The page as lines of text, with a tab between columns. */
export function linesOf(phrases: readonly (Box & { text: string })[]): string[] {
  const rows = rowsOf(phrases);
  const columns = columnsOf(rows);
  return rows.map((row) => {
    const cells = columns.map((): string[] => []);
    for (const phrase of row)
      cells[columns.findIndex((column) => overlap(column, phrase))]?.push(phrase.text);
    return cells
      .map((texts) => texts.join(' '))
      .join('\t')
      .trimEnd();
  });
}
