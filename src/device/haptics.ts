import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export type Buzz = 'entry' | 'alarm';

export function vibrate(buzz: Buzz): void {
  const done =
    buzz === 'entry'
      ? impactAsync(ImpactFeedbackStyle.Light)
      : notificationAsync(NotificationFeedbackType.Warning);
  // A device with no motor rejects, and the screen says the same thing anyway.
  done.catch(() => undefined);
}
