import { clamp } from '../numbers';
import { countdownText, HOUR, SECOND, spanText } from '../time';
import type { LiveTimer } from './timers';
import type { MatchDoc } from './types';
import { playerText, teamName, TIMER_LABELS } from './wording';

/** Time left, or time served in a bin that counts up. */
export function timerTime({ durationMs, leftMs }: LiveTimer): string {
  return durationMs > 0 ? countdownText(leftMs) : spanText(-leftMs);
}

/** "2:00 ago", for a timer that has expired. */
function overdueText({ leftMs }: LiveTimer): string {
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

/** What a timer's chip shows, as values that change at most once a second. */
export interface TimerFace extends Pick<LiveTimer, 'kind' | 'event'> {
  expired: boolean;
  team: string;
  spoken: string;
  /** Its time, or once expired, how long ago. */
  time: string;
  shareLeft: number;
}

export function timerFace(doc: MatchDoc, timer: LiveTimer): TimerFace {
  const { kind, event, leftMs, durationMs } = timer;
  const expired = timer.state === 'expired';
  return {
    kind,
    event,
    expired,
    team: teamName(doc.match, event.team),
    spoken: timerSpoken(doc, timer),
    time: expired ? overdueText(timer) : timerTime(timer),
    shareLeft: durationMs && clamp((Math.ceil(leftMs / SECOND) * SECOND) / durationMs, 0, 1),
  };
}
