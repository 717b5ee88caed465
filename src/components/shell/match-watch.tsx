import { useEffect, useRef, type ReactNode } from 'react';

import { useNow } from '@/hooks/use-now';
import { useOpenMatches } from '@/hooks/use-open-matches';
import { useScreenAwake } from '@/hooks/use-screen-awake';
import { timerSpoken } from '@/lib/match/timer-wording';
import { activeTimers, lapsedTimers } from '@/lib/match/timers';
import type { MatchDoc } from '@/lib/match/types';
import { giveFeedback } from '@/store/feedback';

function ExpiryAlarm({ doc }: { doc: MatchDoc }): ReactNode {
  const now = useNow(doc, lapsedTimers);
  const sounded = useRef<string[]>([]);
  useEffect(() => {
    const expired = activeTimers(doc, now).filter((timer) => timer.state === 'expired');
    const fresh = expired.filter((timer) => !sounded.current.includes(timer.event.id));
    sounded.current = expired.map((timer) => timer.event.id);
    if (fresh.length > 0) giveFeedback('alarm', fresh.map((timer) => timerSpoken(doc, timer)).join('. '));
  }, [doc, now]);
  return null;
}

/** What a match in play needs whichever screen is open: the screen kept on, and an alarm at each expiry. */
export function MatchWatch(): ReactNode {
  const docs = useOpenMatches();
  useScreenAwake(docs.some(({ match }) => match.status !== 'fullTime'));
  return docs.map((doc) => <ExpiryAlarm key={doc.match.id} doc={doc} />);
}
