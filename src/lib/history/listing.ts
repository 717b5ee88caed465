import dayjs from 'dayjs';

import { memoByRef } from '../memo';
import type { MatchRow } from './row';

export type Listed =
  | { kind: 'month'; key: string; title: string }
  /** `first` and `last` are within its month. */
  | { kind: 'result'; key: string; row: MatchRow; first: boolean; last: boolean };

export const monthOf = memoByRef((row: MatchRow) => dayjs(row.createdAt).format('YYYY-MM'));

/** Results under their months, from rows that are newest first. */
export function listingOf(results: readonly MatchRow[], today: number): Listed[] {
  const listing: Listed[] = [];
  const months = results.map(monthOf);
  results.forEach((row, index) => {
    const month = monthOf(row);
    const first = months[index - 1] !== month;
    if (first) {
      const day = dayjs(row.createdAt);
      listing.push({
        kind: 'month',
        key: month,
        title: day.format(day.isSame(today, 'year') ? 'MMMM' : 'MMMM YYYY'),
      });
    }
    listing.push({ kind: 'result', key: row.id, row, first, last: months[index + 1] !== month });
  });
  return listing;
}
