import { timerFace } from '@/lib/match/timer-wording';
import { activeTimers, type LiveTimer } from '@/lib/match/timers';
import type { MatchDoc } from '@/lib/match/types';

import { useNow } from './use-now';

function timesShown(doc: MatchDoc, now: number): string {
  return activeTimers(doc, now)
    .map((timer) => timerFace(doc, timer).time)
    .join();
}

/** The timers that have a chip, fresh each second. */
export function useTimers(doc: MatchDoc): LiveTimer[] {
  return activeTimers(doc, useNow(doc, timesShown));
}
