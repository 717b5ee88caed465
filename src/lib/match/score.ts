import { periodsUpTo } from './periods';
import { perTeam } from './sheets';
import { tallyOf } from './tally';
import type { MatchDoc, MatchEvent, Period, Score, Team } from './types';

export function scoreOf(doc: MatchDoc): Score {
  return perTeam((team) => tallyOf(doc)[team].points);
}

export function leaderOf(score: Score): Team | undefined {
  if (score.home === score.away) return undefined;
  return score.home > score.away ? 'home' : 'away';
}

export interface ScoredEvent {
  event: MatchEvent;
  /** The score once this event has counted. */
  score: Score;
}

export function runningScore(doc: MatchDoc): ScoredEvent[] {
  let score: Score = { home: 0, away: 0 };
  return doc.events.map((event) => {
    if (event.team && event.points) score = { ...score, [event.team]: score[event.team] + event.points };
    return { event, score };
  });
}

/** The points scored within each period reached. */
export function periodScores(doc: MatchDoc): { period: Period; score: Score }[] {
  return periodsUpTo(doc.match.period).map((period) => ({
    period,
    score: perTeam((team) =>
      doc.events.reduce(
        (sum, event) => sum + (event.period === period && event.team === team ? event.points : 0),
        0,
      ),
    ),
  }));
}
