import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import type { MatchDoc } from '@/lib/match/types';
import { openMatch, useMatches } from '@/store/matches';

/** The match that the route's `id` names, read from storage if it is not in memory. */
export function useRouteMatch(): MatchDoc | 'loading' | 'missing' {
  const { id } = useLocalSearchParams<{ id: string }>();
  const doc = useMatches((state) => state.docs[id]);
  const [triedId, setTriedId] = useState<string>();
  const absent = !doc;
  useEffect(() => {
    if (absent) void openMatch(id).then(() => setTriedId(id));
  }, [id, absent]);
  return doc ?? (triedId === id ? 'missing' : 'loading');
}
