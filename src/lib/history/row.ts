import { scoreOf } from '@/lib/match/score';
import type { Match, MatchDoc, Score } from '@/lib/match/types';

/** What Home shows of a match, so that listing matches never opens their documents. */
export interface MatchRow extends Pick<
  Match,
  | 'id'
  | 'homeName'
  | 'awayName'
  | 'homeKit'
  | 'awayKit'
  | 'venue'
  | 'format'
  | 'status'
  | 'abandoned'
  | 'period'
  | 'createdAt'
  | 'updatedAt'
> {
  score: Score;
}

export function rowOf(doc: MatchDoc): MatchRow {
  const { match } = doc;
  return {
    id: match.id,
    homeName: match.homeName,
    awayName: match.awayName,
    homeKit: match.homeKit,
    awayKit: match.awayKit,
    venue: match.venue,
    format: match.format,
    status: match.status,
    abandoned: match.abandoned,
    period: match.period,
    score: scoreOf(doc),
    createdAt: match.createdAt,
    updatedAt: match.updatedAt,
  };
}

/** ISO instants sort as text. The id settles a tie, so the order is the same after a relaunch. */
export function newestFirst(a: MatchRow, b: MatchRow): number {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1;
  return a.id < b.id ? 1 : -1;
}
