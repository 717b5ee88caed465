import type { ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { EFFECTS, MOTION_MS, type EnterProps } from './motion-effects';

/** Plays an entrance when mounted. Its content is usable from the first frame. */
export function Enter({ effect, style, ...rest }: EnterProps): ReactNode {
  const { x, y, scale } = EFFECTS[effect];
  const entrance = {
    animationName: { from: { transform: [{ translateX: x }, { translateY: y }, { scale }] } },
    animationDuration: MOTION_MS,
    animationTimingFunction: 'ease-out' as const,
  };
  return <Animated.View style={[style, useReducedMotion() ? undefined : entrance]} {...rest} />;
}
