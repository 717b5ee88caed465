import { HOUR } from '../time';
import { elapsedMs, stoppedMs } from './clock';
import { pauseClock } from './clock-commands';
import { withMatch } from './document';
import { abandonMatch, endPeriod, finishMatch } from './period-commands';
import { isBreak } from './phase';
import type { MatchDoc, Moment } from './types';

/** Longer than any match with its stoppages, a wait for lightning or an ambulance included. */
const FORGOTTEN_AFTER_MS = 6 * HOUR;

export function lastEventMoment({ match, events }: MatchDoc): Moment {
  const { period } = match;
  return { period, clockMs: events.findLast((event) => event.period === period)?.clockMs ?? 0 };
}

/** How long until a match in play counts as forgotten; undefined if it is not in play. */
export function untilForgotten(doc: MatchDoc, now: number): number | undefined {
  const { match } = doc;
  if (match.status !== 'live' && !isBreak(match)) return undefined;
  // Measured on the match's own clock, which a jump of the device's does not move.
  const quietMs = elapsedMs(match, now) - lastEventMoment(doc).clockMs + stoppedMs(match, now);
  return Math.max(0, FORGOTTEN_AFTER_MS - quietMs);
}

export function isForgotten(doc: MatchDoc, now: number): boolean {
  return untilForgotten(doc, now) === 0;
}

/** Puts the clock back to the last event and finishes there. With a half still to play, it is abandoned. */
export function endAtLastEvent(doc: MatchDoc, now: number): MatchDoc {
  const stopped = withMatch(pauseClock(doc, now), { periodElapsedMs: lastEventMoment(doc).clockMs });
  const ended = finishMatch(endPeriod(stopped, now));
  return ended.match.status === 'finished' ? ended : abandonMatch(stopped, now);
}
