import { fieldAt, type TeamField } from '@/lib/match/field';
import { timersAt } from '@/lib/match/timers';
import type { MatchDoc, Team } from '@/lib/match/types';

import { useNow } from './use-now';

/** Changes when a timer runs out, and at no other tick. */
export function lapsedTimers(doc: MatchDoc, now: number): number {
  return timersAt(doc, now).filter((timer) => timer.leftMs <= 0).length;
}

/** Who is on the field. Time alone changes that only when a sin-bin runs out. */
export function useField(doc: MatchDoc, team: Team): TeamField {
  return fieldAt(doc, team, useNow(doc, lapsedTimers));
}
