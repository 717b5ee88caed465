import { useShallow } from 'zustand/react/shallow';

import type { MatchDoc } from '@/lib/match/types';
import { useMatches } from '@/store/matches';

/** The matches still in progress. */
export function useOpenMatches(): MatchDoc[] {
  return useMatches(
    useShallow(({ docs }) => Object.values(docs).filter((doc) => doc.match.status !== 'finished')),
  );
}
