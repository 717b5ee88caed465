import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, SPACE } from '@/constants/tokens';

/** The room inside a card on a screen, known at the first frame, for drawings that need a width. */
export function useCardWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useSafeAreaFrame().width - left - right, COLUMN_WIDTH) - 4 * SPACE.md - 2;
}
