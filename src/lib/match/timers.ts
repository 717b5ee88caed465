import { SECOND } from '../time';
import { elapsedMs, playedSoFarMs } from './clock';
import { spellsOf, type Spell } from './spells';
import type { MatchDoc, Timer, TimerState } from './types';

export interface LiveTimer extends Spell {
  /** Below zero once overdue, and on a bin that counts up. */
  leftMs: number;
  state: TimerState;
}

function stateOf(spell: Spell, leftMs: number, clockRunning: boolean): TimerState {
  if (spell.clearedBy) return 'cleared';
  if (spell.durationMs > 0 && leftMs <= 0) return spell.event.timerDismissed ? 'cleared' : 'expired';
  return clockRunning || spell.realTime ? 'running' : 'paused';
}

/** The only place where a timer's time is worked out. */
function leftOf(spell: Spell, played: number, now: number): number {
  return spell.dueMs - (spell.realTime ? now : played);
}

/** Changes when a timer runs out, and at no other tick. */
export function lapsedTimers(doc: MatchDoc, now: number): number {
  const played = playedSoFarMs(doc, now);
  return spellsOf(doc).filter((spell) => leftOf(spell, played, now) <= 0).length;
}

/** Every timer of the match at one instant. */
export function timersAt(doc: MatchDoc, now: number, leaveOut?: TimerState): LiveTimer[] {
  const played = playedSoFarMs(doc, now);
  const timers: LiveTimer[] = [];
  for (const spell of spellsOf(doc)) {
    const leftMs = leftOf(spell, played, now);
    const state = stateOf(spell, leftMs, doc.match.clockRunning);
    if (state !== leaveOut) timers.push({ ...spell, leftMs, state });
  }
  return timers;
}

/** The timers that have a chip. */
export function activeTimers(doc: MatchDoc, now: number): LiveTimer[] {
  if (doc.match.status === 'finished') return [];
  return timersAt(doc, now, 'cleared');
}

export function storedTimers(doc: MatchDoc, now: number): Timer[] {
  return timersAt(doc, now).map(({ event, kind, durationMs, leftMs, state }) => ({
    id: `${event.id}.timer`,
    eventId: event.id,
    kind,
    durationMs,
    remainingMs: Math.max(0, leftMs),
    state,
  }));
}

/** How long until a count that has reached `ms` shows its next second. */
export function untilNextSecond(ms: number): number {
  return SECOND - (((ms % SECOND) + SECOND) % SECOND);
}

/** How long until the clock or any chip shows another second; undefined while nothing is moving. */
export function untilNextTick(doc: MatchDoc, now: number): number | undefined {
  const { clockRunning } = doc.match;
  const counts = activeTimers(doc, now)
    .filter((timer) => clockRunning || timer.realTime)
    .map((timer) => -timer.leftMs);
  if (clockRunning) counts.push(elapsedMs(doc.match, now));
  return counts.length > 0 ? Math.min(...counts.map(untilNextSecond)) : undefined;
}
