import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

/** A browser has no way to freeze a covered screen, so it leaves the page and costs a tap nothing. */
export function WhileShown({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() ? children : null;
}
