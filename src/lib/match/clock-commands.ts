import { isoOf } from '../time';
import { elapsedMs } from './clock';
import { withMatch } from './document';
import { shiftTimers } from './timer-commands';
import type { Command, MatchDoc } from './types';

export function startClock(doc: MatchDoc, now: number): MatchDoc {
  if (doc.match.clockRunning || doc.match.status !== 'live') return doc;
  return withMatch(doc, { clockRunning: true, clockStartedAt: isoOf(now), clockStoppedAt: undefined });
}

export function pauseClock(doc: MatchDoc, now: number): MatchDoc {
  if (!doc.match.clockRunning) return doc;
  return withMatch(doc, {
    periodElapsedMs: elapsedMs(doc.match, now),
    clockRunning: false,
    clockStartedAt: undefined,
    clockStoppedAt: isoOf(now),
  });
}

/** Sets the time run in the current period. No event moves, and timers only if asked. */
export function setClock(clockMs: number, moveTimers: boolean): Command {
  return (doc, now) => {
    if (doc.match.status !== 'live' && doc.match.status !== 'setup') return doc;
    const change = clockMs - elapsedMs(doc.match, now);
    const held = shiftTimers(doc, now, ({ realTime, state, leftMs, durationMs }) => {
      if (realTime) return 0;
      const ended = state === 'cleared' || state === 'expired';
      // One that has ended keeps its end, unless the clock goes back past it and would revive it.
      if (ended && !(moveTimers && state === 'expired'))
        return leftMs <= 0 ? Math.min(0, change - leftMs) : 0;
      // A moved timer never grows past its full length.
      return moveTimers ? Math.min(0, Math.max(durationMs, leftMs) - (leftMs - change)) : change;
    });
    return withMatch(held, {
      periodElapsedMs: clockMs,
      clockStartedAt: doc.match.clockRunning ? isoOf(now) : undefined,
    });
  };
}

/** The phone's wall clock moved by `jumpMs` with no time passing: moves the stored instants with it. */
export function absorbClockJump(jumpMs: number): Command {
  const moved = (instant?: string): string | undefined => instant && isoOf(Date.parse(instant) + jumpMs);
  return (doc, now) =>
    withMatch(
      shiftTimers(doc, now, (timer) => (timer.realTime ? jumpMs : 0)),
      { clockStartedAt: moved(doc.match.clockStartedAt), clockStoppedAt: moved(doc.match.clockStoppedAt) },
    );
}
