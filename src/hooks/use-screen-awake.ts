import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

const TAG = 'match';

// A refusal, such as under battery saver, costs only the convenience: the clock is read from stored instants.
function ignore(): void {}

export function useScreenAwake(wanted: boolean): void {
  useEffect(() => {
    if (!wanted) return;
    activateKeepAwakeAsync(TAG).catch(ignore);
    // A browser drops the lock whenever its tab is hidden.
    const wake = AppState.addEventListener('change', (state) => {
      if (state === 'active') activateKeepAwakeAsync(TAG).catch(ignore);
    });
    return () => {
      wake.remove();
      deactivateKeepAwake(TAG).catch(ignore);
    };
  }, [wanted]);
}
