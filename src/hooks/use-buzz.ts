import { vibrate, type Buzz } from '@/device/haptics';
import { useSettings } from '@/store/settings';

function still(): void {}

/** Vibrates, unless the scorer has switched that off. */
export function useBuzz(): (buzz: Buzz) => void {
  return useSettings((settings) => settings.vibration) ? vibrate : still;
}
