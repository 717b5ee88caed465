import { announce } from '@/device/announce';
import { vibrate, type Buzz } from '@/device/haptics';

import { useSettings } from './settings';

/** Tells a scorer who is not looking at the screen: a vibration, and words for a screen reader. */
export function giveFeedback(buzz: Buzz, spoken?: string): void {
  if (useSettings.getState().vibration) vibrate(buzz);
  if (spoken) announce(spoken);
}
