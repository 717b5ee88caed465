import { mendReading } from './mend';
import { cutOut, grown, sharpened, type Box, type Picture, type Point } from './picture';
import { LETTER } from './straighten';

export interface Reading {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

/** Reads a picture of one line of print. */
export type LineReader = (line: Picture) => Reading;

const SURE = 90;
export const UNSURE = 60;

const AS_IT_IS = { x: 1, y: 1 };
/** A phrase is read as it is, then wider, which parts the letters of a narrow face, then larger. */
const SCALES = [AS_IT_IS, { x: 1.6, y: 1.2 }, { x: 1.7, y: 1.5 }];

/** What the engine makes of thin strokes. It errs one way only, and often twice alike, so a vote is no help. */
const SLIPS: [printed: RegExp, read: string][] = [
  [/^I(?=[eo][aeiou])/, 'Il'],
  [/^I(?=[aeou])/, 'T'],
  [/^I(?=[aeou])/, ''],
  [/^Il(?=[^aeiouy])/, 'I'],
  [/^Ll/, 'Li'],
  [/^MacI/, 'Maci'],
  [/(?<=\p{L})'(?=\p{L})/u, ''],
];
/** What may be one of those slips, however sure the engine is. */
const SUSPECT = /\b(?:I[ls]|T[aeo]|Maci)|ii/;

export function readOnce(page: Picture, phrase: Box, readLine: LineReader, scale: Point = AS_IT_IS): Reading {
  const line = sharpened(cutOut(page, grown(phrase, 2), LETTER / 2, scale), 2 * scale.x);
  const { text, confidence } = readLine(line);
  return { text: mendReading(text), confidence };
}

/** The best-supported reading, with each word put back that another reading shows to have slipped. */
function likeliest(readings: readonly Reading[]): Reading {
  const support = ({ text }: Reading): number =>
    readings.reduce((sum, other) => sum + (other.text === text ? other.confidence : 0), 0);
  const [best] = [...readings].sort((a, b) => support(b) - support(a) || b.confidence - a.confidence);
  if (!best) return { text: '', confidence: 0 };
  const seen = readings.flatMap((reading) => reading.text.split(' '));
  const restored = (word: string): string =>
    seen.find((other) => other !== word && SLIPS.some((slip) => other.replace(...slip) === word)) ?? word;
  return { ...best, text: best.text.split(' ').map(restored).join(' ') };
}

/** Reads until the first reading is sure or two agree. A suspect word is read every way. */
export function readPhrase(page: Picture, phrase: Box, readLine: LineReader): Reading {
  const readings: Reading[] = [];
  for (const scale of SCALES) {
    const reading = readOnce(page, phrase, readLine, scale);
    const { text, confidence } = reading;
    if (!text) continue;
    const agrees = readings.some((other) => other.text === text);
    const settled = scale === AS_IT_IS ? confidence >= SURE : agrees && confidence >= UNSURE;
    readings.push(reading);
    if (settled && !SUSPECT.test(text)) break;
  }
  return likeliest(readings);
}
