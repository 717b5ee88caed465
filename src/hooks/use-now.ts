import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { now } from '@/device/time';
import { untilNextTick } from '@/lib/match/timers';
import type { MatchDoc } from '@/lib/match/types';

type Shown = (doc: MatchDoc, now: number) => string | number | boolean | undefined;
type Wait = (doc: MatchDoc, now: number) => number | undefined;

interface TimeSource {
  read: () => number;
  subscribe: (notify: () => void) => () => void;
}

function createSource(doc: MatchDoc, shown: Shown, wait: Wait): TimeSource {
  let instant = now();
  let seen = shown(doc, instant);
  return {
    read: () => instant,
    subscribe(notify) {
      let timeout: ReturnType<typeof setTimeout> | undefined;
      const tick = (): void => {
        clearTimeout(timeout);
        const time = now();
        const next = shown(doc, time);
        const delay = wait(doc, time);
        if (delay !== undefined) timeout = setTimeout(tick, delay);
        if (next === seen) return;
        [instant, seen] = [time, next];
        notify();
      };
      tick();
      // Timeouts stop while the phone is locked.
      const wake = AppState.addEventListener('change', tick);
      return () => {
        clearTimeout(timeout);
        wake.remove();
      };
    },
  };
}

/**
 * The present instant, for a component that shows something which moves with time. `shown` reduces that
 * thing to a plain value, and the component redraws only when the value changes. Nothing ticks while
 * nothing moves.
 */
export function useNow(doc: MatchDoc, shown: Shown, wait: Wait = untilNextTick): number {
  const source = useMemo(() => createSource(doc, shown, wait), [doc, shown, wait]);
  return useSyncExternalStore(source.subscribe, source.read);
}
