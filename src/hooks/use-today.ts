import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { now } from '@/device/time';

function onWake(notify: () => void): () => void {
  const wake = AppState.addEventListener('change', notify);
  return () => wake.remove();
}

function startOfToday(): number {
  return new Date(now()).setHours(0, 0, 0, 0);
}

/** The start of the local day, read again whenever the app comes back to the front. */
export function useToday(): number {
  return useSyncExternalStore(onWake, startOfToday);
}
