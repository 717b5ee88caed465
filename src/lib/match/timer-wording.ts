import { countdownText, HOUR, SECOND, spanText } from '../time';
import type { LiveTimer } from './timers';
import type { MatchDoc } from './types';
import { playerText, teamName, TIMER_LABELS } from './wording';

/** Time left, or time served in a bin that counts up. */
export function timerTime({ durationMs, leftMs }: LiveTimer): string {
  return durationMs > 0 ? countdownText(leftMs) : spanText(-leftMs);
}

/** "2:00 ago", for a timer that has expired. */
export function overdueText({ leftMs }: LiveTimer): string {
  if (-leftMs >= HOUR) return `${Math.floor(-leftMs / HOUR)} h ago`;
  return -leftMs < SECOND ? 'just now' : `${spanText(-leftMs)} ago`;
}

/** "Sin bin over, Old Millians, 6 Joe Park": a timer without its ticking part, for a screen reader. */
export function timerSpoken(
  doc: MatchDoc,
  { kind, state, event: { team, playerNumber } }: LiveTimer,
): string {
  const who = playerNumber === undefined ? 'no number yet' : playerText(doc, team, playerNumber);
  return `${TIMER_LABELS[kind]}${state === 'expired' ? ' over' : ''}, ${teamName(doc.match, team)}, ${who}`;
}
