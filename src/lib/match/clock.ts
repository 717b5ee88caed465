import { memoByRef } from '../memo';
import { clamp } from '../numbers';
import { countdownText, SECOND, spanText } from '../time';
import { isPeriodEnd, stoppagesIn } from './event-types';
import { momentText, periodLengthMs, periodsUpTo } from './periods';
import { PERIODS, type Match, type MatchDoc, type MatchEvent, type Moment, type Period } from './types';

const NUDGE_AFTER_MS = 30 * SECOND;

/** Time run in the current period. */
export function elapsedMs(match: Match, now: number): number {
  const since = match.clockRunning && match.clockStartedAt ? now - Date.parse(match.clockStartedAt) : 0;
  return match.periodElapsedMs + Math.max(0, since);
}

/** Below zero in added time. */
export function periodLeftMs(match: Match, now: number): number {
  return periodLengthMs(match, match.period) - elapsedMs(match, now);
}

export function momentAt(match: Match, now: number): Moment {
  return { period: match.period, clockMs: elapsedMs(match, now) };
}

/** How long the pause or the break has lasted. */
export function stoppedMs(match: Match, now: number): number {
  return match.clockStoppedAt ? Math.max(0, now - Date.parse(match.clockStoppedAt)) : 0;
}

/** An action at this instant suggests that the scorer forgot to restart the clock. */
export function needsNudge(match: Match, now: number): boolean {
  return match.status === 'live' && stoppedMs(match, now) >= NUDGE_AFTER_MS;
}

export interface ClockFace {
  time: string;
  /** "+3:12", once the period has run its length. */
  added?: string;
}

export function clockFace(match: Match, clockMs: number): ClockFace {
  const over = clockMs - periodLengthMs(match, match.period);
  return {
    time:
      match.clockMode === 'up'
        ? momentText(match, { period: match.period, clockMs })
        : countdownText(-over).padStart(5, '0'),
    added: over > 0 ? `+${spanText(over)}` : undefined,
  };
}

const endedLengths = memoByRef((events: readonly MatchEvent[]) => {
  const lengths: Partial<Record<Period, number>> = {};
  for (const event of stoppagesIn(events)) if (isPeriodEnd(event)) lengths[event.period] = event.clockMs;
  return lengths;
});

/** How long a period ran, or has run so far. */
export function periodRunMs(doc: MatchDoc, period: Period, now: number): number {
  return period === doc.match.period ? elapsedMs(doc.match, now) : (endedLengths(doc.events)[period] ?? 0);
}

/** A moment as playing time since kick-off: added time counts, pauses and breaks do not. */
export function playedMs(doc: MatchDoc, { period, clockMs }: Moment): number {
  const lengths = endedLengths(doc.events);
  let total = clockMs;
  for (const earlier of PERIODS) {
    if (earlier === period) break;
    total += lengths[earlier] ?? 0;
  }
  return total;
}

/** As `playedMs`, for an event that may lie past its period's end because the clock was set back. */
export function playedWithinMs(doc: MatchDoc, { period, clockMs }: Moment): number {
  return playedMs(doc, { period, clockMs: Math.min(clockMs, endedLengths(doc.events)[period] ?? clockMs) });
}

export function playedSoFarMs(doc: MatchDoc, now: number): number {
  return playedMs(doc, momentAt(doc.match, now));
}

/** The nearest moment that the match has reached. */
export function reachedMoment(doc: MatchDoc, { period, clockMs }: Moment, now: number): Moment {
  if (!periodsUpTo(doc.match.period).includes(period)) return momentAt(doc.match, now);
  return { period, clockMs: clamp(clockMs, 0, periodRunMs(doc, period, now)) };
}
