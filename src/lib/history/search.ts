import { FORMATS } from '@/constants/formats';

import { memoByRef } from '../memo';
import type { MatchRow } from './row';

/** Case, accents and apostrophes are what people leave out when they search. */
export function folded(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .toLowerCase();
}

const wordsOf = memoByRef((row: MatchRow) =>
  folded(`${row.homeName} v ${row.awayName} ${row.venue ?? ''} ${FORMATS[row.format].label}`),
);

/** The matches whose teams, venue and format hold every word typed. */
export function searchRows(rows: readonly MatchRow[], query: string): readonly MatchRow[] {
  const words = folded(query).split(/\s+/).filter(Boolean);
  return words.length === 0 ? rows : rows.filter((row) => words.every((word) => wordsOf(row).includes(word)));
}
