import { useDeferredValue, useMemo } from 'react';

import { scoreOf } from '@/lib/match/score';
import { TEAMS, type MatchDoc } from '@/lib/match/types';
import { usePad, type Pad } from '@/store/pad';

/**
 * What to draw around the score. A new score is drawn by itself, and the rest follows straight after, so on a
 * slow phone the digits never wait for the pad.
 */
export function useScoreFirst(doc: MatchDoc): { doc: MatchDoc; pad: Pad } {
  const pad = usePad(doc.match.id);
  const latest = useMemo(() => ({ doc, pad }), [doc, pad]);
  const drawn = useDeferredValue(latest);
  return TEAMS.every((team) => scoreOf(drawn.doc)[team] === scoreOf(doc)[team]) ? latest : drawn;
}
