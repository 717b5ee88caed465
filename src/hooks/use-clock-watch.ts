import { useEffect } from 'react';
import { AppState } from 'react-native';

import { now, watchJumps } from '@/device/time';
import { followClockJump } from '@/store/matches';

function isInFront(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

/** Keeps every match's time steady when the device's clock is set. */
export function useClockWatch(): void {
  useEffect(() => {
    const stop = watchJumps({ isInFront, onJump: followClockJump });
    // A reading on the way out and another on the way back mark off the time away.
    const change = AppState.addEventListener('change', now);
    return () => {
      change.remove();
      stop();
    };
  }, []);
}
