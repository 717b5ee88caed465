import { fieldAt, type TeamField } from '@/lib/match/field';
import { lapsedTimers } from '@/lib/match/timers';
import type { MatchDoc, Team } from '@/lib/match/types';

import { useNow } from './use-now';

/** Who is on the field. Time alone changes that only when a sin-bin runs out. */
export function useField(doc: MatchDoc, team: Team): TeamField {
  return fieldAt(doc, team, useNow(doc, lapsedTimers));
}
