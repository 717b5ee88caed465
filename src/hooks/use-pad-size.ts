import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

const ROOMY_HEIGHT = 720;
const WIDE = 760;

export interface PadSize {
  /** A short phone: the stats fold into one row, and everything tightens. */
  compact: boolean;
  /** There is room for the log beside the pad. */
  wide: boolean;
}

export function usePadSize(): PadSize {
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  return { compact: height - top - bottom < ROOMY_HEIGHT, wide: width >= WIDE };
}
