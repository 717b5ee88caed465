import { isExtraTime } from './periods';
import { leaderOf, scoreOf } from './score';
import { PERIODS, type Match, type MatchDoc, type Period } from './types';

export function isBreak({ status }: Pick<Match, 'status'>): boolean {
  return status === 'halfTime' || status === 'etBreak';
}

export function needsExtraTime(doc: MatchDoc): boolean {
  const { period, etEnabled, abandoned } = doc.match;
  return period === 'h2' && etEnabled && !abandoned && !leaderOf(scoreOf(doc));
}

/** Under sudden death, a lead in extra time ends the match. */
export function isDecided(doc: MatchDoc): boolean {
  return doc.match.rules.suddenDeath && isExtraTime(doc.match.period) && !!leaderOf(scoreOf(doc));
}

/** The period that is waiting to be started, if any. */
export function upcomingPeriod(doc: MatchDoc): Period | undefined {
  const { status, period } = doc.match;
  if (status === 'setup') return period;
  const waiting = isBreak(doc.match) || (status === 'fullTime' && needsExtraTime(doc));
  return waiting ? PERIODS[PERIODS.indexOf(period) + 1] : undefined;
}
