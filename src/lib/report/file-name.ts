import type { Match } from '../match/types';
import { sortableDate } from './occasion';

/** Four-byte letters at this length still fit the 255 bytes that a file system allows. */
const MAX_LETTERS = 48;

/** "Harbour RFC v Old Millians 2027-01-09.csv". Whatever was typed, it stays one plain file name. */
export function fileName(typed: string, ending: string): string {
  const plain = typed
    .normalize()
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
  return `${Array.from(plain).slice(0, MAX_LETTERS).join('').trim()} ${ending}`.trim();
}

export function matchFileName({ homeName, awayName, createdAt }: Match, ending: string): string {
  return fileName(`${homeName} v ${awayName}`, sortableDate(createdAt) + ending);
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}
