import { parse } from 'papaparse';

/** Rows of cells. Plain lines have one cell each. */
export type Grid = readonly (readonly string[])[];

/** A number and the words that go with it, and where they stood. */
export interface Entry {
  /** Undefined where it is missing or could not be read. */
  number?: number;
  words: string;
  row: number;
  column: number;
  /** What a Team column, or the start of its line, says. */
  label?: string;
  doubt?: string;
}

const MOST_COLUMNS = 40;
const NUMBER_CELL = /^(?:(?:no|nr|n°|#)\.? ?)?['(]?0?(\d{1,3})(?:[.,]0+)?[.):]?\uFFFD?$/i;
/** What WhatsApp puts before a message that is copied or exported. */
const CHAT_STAMP = /^(?:\[[\d/.:, apm-]{8,26}\]|\d[\d/.]{5,9}, [\d:]{4,8}(?: [ap]m)? -) [^:\n]{1,40}: /gim;
/** In a chat, a player who has dropped out is ~struck through~. */
const CHAT_EDIT = /(?<![^\s*_.)])~[^~\n]{1,80}[^~\s@]~(?!\p{L})|<This message was edited>/gu;
const LONE_NUMBER = /^(\d\d?)\.? ?\n\n?(?=[^\d\s])/gm;

export function numberIn(cell: string): number | undefined {
  const digits = NUMBER_CELL.exec(cell)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

function plainText(text: string): string {
  return (
    text
      .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
      .replaceAll('🔟', '10')
      .replace(/[\0\u00AD\u200B\u200D-\u200F\u202A-\u202E\u2060-\u2069\uFE0F\uFEFF\u20E3]/g, '')
      .replace(CHAT_EDIT, ' ')
      .replace(
        /[\p{Zs}\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}*_~`]/gu,
        ' ',
      )
      .replace(/[\uFF01-\uFF5E①-⑳㉑-㉟]/g, (sign) => sign.normalize('NFKC'))
      // Normalising a long run of accents takes quadratic time.
      .replace(/\p{M}{8,}/gu, '')
      .normalize()
      .replace(CHAT_STAMP, '')
      .replace(/([ .)])@/g, '$1')
  );
}

/** A list copied from a web page has each number on a line of its own. In another, that is an empty shirt. */
function withNumbersJoined(text: string): string {
  const count = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  return count(LONE_NUMBER) > count(/^\d\d?[.)]?[ \t,;]+\S/gm) ? text.replace(LONE_NUMBER, '$1 ') : text;
}

function split(text: string, delimiter: string): string[][] {
  const { data, errors } = parse<string[]>(text, { delimiter, newline: '\n' });
  // In text that is not CSV, one stray quotation mark would swallow every line after it.
  return errors.length === 0 ? data : text.split('\n').map((line) => line.split(delimiter));
}

/** Rows in which the delimiter has set a shirt number apart. */
function numberedRows(rows: Grid): number {
  return rows.filter((row) => row.length > 1 && row.some((cell) => numberIn(cell.trim()) !== undefined))
    .length;
}

function cellsOf(text: string): string[][] {
  const lines = text.split('\n');
  const withDigits = lines.filter((line) => /\d/.test(line)).length;
  const tables = ['\t', ';', ',', '|'].filter((sign) => text.includes(sign)).map((sign) => split(text, sign));
  const best = tables.reduce((most, rows) => (numberedRows(rows) > numberedRows(most) ? rows : most), []);
  const runOn = text.match(/\d[.)]? [^\d\s|;,]/g)?.length ?? 0;
  if (numberedRows(best) > Math.min(runOn, withDigits) / 3) return best;
  if (text.includes('\t')) return split(text, '\t');
  const aligned = lines.filter((line) => /\S {3,}\S/.test(line)).length > withDigits / 2;
  return lines.map((line) => (aligned ? line.trim().split(/ {2,}/) : [line]));
}

export function gridOf(text: string): Grid {
  return cellsOf(withNumbersJoined(plainText(text))).map((row) =>
    row.slice(0, MOST_COLUMNS).map((cell) =>
      cell
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .replace(/^"([^"]*)"$/, '$1'),
    ),
  );
}
