import type { ViewProps } from 'react-native';

export const MOTION_MS = 180;

/** Where each entrance starts from. All end in place. */
export const EFFECTS = {
  /** A sheet or a notice. */
  rise: { x: 0, y: 28, scale: 1 },
  /** A timer chip. */
  slide: { x: 24, y: 0, scale: 1 },
  /** A score that has just changed. */
  pop: { x: 0, y: 0, scale: 1.25 },
};

export interface EnterProps extends ViewProps {
  effect: keyof typeof EFFECTS;
}
