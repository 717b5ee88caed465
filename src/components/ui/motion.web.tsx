import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { EFFECTS, MOTION_MS, type EnterProps } from './motion-effects';

// The browser animates these itself, which keeps Reanimated out of the web build.
const entrances = StyleSheet.create(
  Object.fromEntries(
    Object.entries(EFFECTS).map(([name, { x, y, scale }]) => [
      name,
      {
        animationKeyframes: [{ from: { transform: `translate(${x}px, ${y}px) scale(${scale})` } }],
        animationDuration: `${MOTION_MS}ms`,
        animationTimingFunction: 'ease-out',
      } as ViewStyle,
    ]),
  ),
);

const reducedMotion = window.matchMedia('(prefers-reduced-motion: reduce)');

export function Enter({ effect, style, ...rest }: EnterProps): ReactNode {
  return <View style={[style, !reducedMotion.matches && entrances[effect]]} {...rest} />;
}
