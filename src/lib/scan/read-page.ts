import { linesOf, phrasesOf } from './layout';
import { evenLight } from './light';
import { lettersOf, type Letters } from './marks';
import { mendReading } from './mend';
import { cutOut, grown, median, PAPER, sharpened, widthOf, type Box, type Picture } from './picture';
import { rubOutRuling } from './ruling';
import { LETTER, straighten } from './straighten';

export interface Reading {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

/** Reads a picture of one line of print. */
export type LineReader = (line: Picture) => Reading;

const SURE = 90;
const LEGIBLE = 75;
const UNSURE = 60;
/** A phrase is read as it is, then wider, which parts the letters of a narrow face, then larger. */
const SCALES = [
  { x: 1, y: 1 },
  { x: 1.6, y: 1.2 },
  { x: 1.7, y: 1.5 },
];
/** Follows text that the engine is unsure of. It is Unicode's own sign for an unknown character. */
const UNSURE_SIGN = '\uFFFD';

/** A first reading stands if it is sure, and otherwise two must agree. Failing that, the likeliest stands. */
function readPhrase(page: Picture, phrase: Box, readLine: LineReader, scales = SCALES): Reading {
  const readings: Reading[] = [{ text: '', confidence: 0 }];
  for (const scale of scales) {
    const line = sharpened(cutOut(page, grown(phrase, 2), LETTER / 2, scale), 2 * scale.x);
    const { text: raw, confidence } = readLine(line);
    const text = mendReading(raw);
    if (!text) continue;
    const agrees = readings.some((other) => other.text === text);
    if (scale === scales[0] ? confidence >= SURE : agrees && confidence >= UNSURE)
      return { text, confidence };
    readings.push({ text, confidence });
  }
  return readings.reduce((best, reading) => (reading.confidence >= best.confidence ? reading : best));
}

/** A dark picture may be light print on a dark ground, as in a screenshot, so it is tried both ways. */
function printIn(photo: Picture): { even: Picture; letters: Letters } {
  const ways = [photo];
  const shades = Array.from({ length: photo.pixels.length / 997 }, (_, at) => photo.pixels[at * 997]!);
  if (median(shades) < PAPER * 0.4)
    ways.push({ ...photo, pixels: photo.pixels.map((shade) => PAPER - shade) });
  return ways
    .map(evenLight)
    .map((even) => ({ even, letters: lettersOf(even) }))
    .reduce((best, way) => (way.letters.marks.length > best.letters.marks.length ? way : best));
}

/** The text in a photo of a page, whichever way up: a line for each row, with a tab between columns. */
export function readPage(
  photo: Picture,
  readLine: LineReader,
  onProgress: (share: number) => void,
): string[] {
  const { even, letters } = printIn(photo);
  if (letters.marks.length < 3) return [];
  onProgress(0.1);
  const page = straighten(even, letters);
  const ruled = rubOutRuling(page);
  let phrases = phrasesOf(page, ruled);
  onProgress(0.25);

  const legibility = (): number => {
    const words = phrases.filter((phrase) => widthOf(phrase) > 4 * LETTER);
    const some = words.filter((_, index) => index % Math.ceil(words.length / 5) === 0);
    return median(some.map((phrase) => readPhrase(page, phrase, readLine, SCALES.slice(0, 1)).confidence));
  };
  const turnOver = (): void => {
    page.pixels.reverse();
    phrases = phrasesOf(page, ruled.reverse());
  };
  const asFound = legibility();
  if (asFound < LEGIBLE) {
    turnOver();
    if (legibility() <= asFound) turnOver();
  }

  return linesOf(
    phrases.flatMap((phrase, index) => {
      const { text, confidence } = readPhrase(page, phrase, readLine);
      onProgress(0.25 + (0.75 * (index + 1)) / phrases.length);
      const isSpeck = !/\p{L}{2}/u.test(text) && (confidence < UNSURE || !/[\d#]/.test(text));
      return isSpeck ? [] : { ...phrase, text: confidence < UNSURE ? text + UNSURE_SIGN : text };
    }),
  );
}
