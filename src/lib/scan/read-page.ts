import { linesOf, phrasesOf } from './layout';
import { evenLight } from './light';
import { lettersOf, type Letters } from './marks';
import { median, PAPER, widthOf, type Picture } from './picture';
import { readOnce, readPhrase, UNSURE, type LineReader } from './read-phrase';
import { rubOutRuling } from './ruling';
import { LETTER, straighten } from './straighten';

const LEGIBLE = 75;
/** Follows text that the engine is unsure of. It is Unicode's own sign for an unknown character. */
const UNSURE_SIGN = '\uFFFD';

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
    return median(some.map((phrase) => readOnce(page, phrase, readLine).confidence));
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
