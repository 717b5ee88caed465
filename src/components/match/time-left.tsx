import type { ReactNode } from 'react';

import { Txt } from '@/components/ui/txt';
import { useNow } from '@/hooks/use-now';
import { activeTimers, type LiveTimer } from '@/lib/match/timers';
import type { MatchDoc } from '@/lib/match/types';
import { countdownText } from '@/lib/time';

function countingDown(doc: MatchDoc, now: number): LiveTimer[] {
  return activeTimers(doc, now).filter((timer) => timer.durationMs > 0 && timer.leftMs > 0);
}

function allTexts(doc: MatchDoc, now: number): string {
  return countingDown(doc, now)
    .map((timer) => countdownText(timer.leftMs))
    .join();
}

/** "6:48 left", ticking, for as long as the timer that an event started is counting down. */
export function TimeLeft({ doc, eventId }: { doc: MatchDoc; eventId: string }): ReactNode {
  const timer = countingDown(doc, useNow(doc, allTexts)).find(({ event }) => event.id === eventId);
  return timer && <Txt variant="captionStrong" tone="warn">{`${countdownText(timer.leftMs)} left`}</Txt>;
}
