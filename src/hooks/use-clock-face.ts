import { clockFace, elapsedMs, type ClockFace } from '@/lib/match/clock';
import type { MatchDoc } from '@/lib/match/types';

import { useNow } from './use-now';

function faceAt({ match }: MatchDoc, now: number): ClockFace {
  return clockFace(match, elapsedMs(match, now));
}

function faceText(doc: MatchDoc, now: number): string {
  return Object.values(faceAt(doc, now)).join();
}

export function useClockFace(doc: MatchDoc): ClockFace {
  return faceAt(doc, useNow(doc, faceText));
}
