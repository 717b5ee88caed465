import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { memoByValue } from '@/lib/memo';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export const layout = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  centre: { alignItems: 'center', justifyContent: 'center' },
});

const gapStyle = memoByValue((gap: number) => StyleSheet.create({ stack: { gap } }).stack);

export function Row({ gap = SPACE.sm, grow, style, ...rest }: StackProps): ReactNode {
  return <View style={[layout.row, grow && layout.grow, gapStyle(gap), style]} {...rest} />;
}

export function Column({ gap = SPACE.sm, grow, style, ...rest }: StackProps): ReactNode {
  return <View style={[grow && layout.grow, gapStyle(gap), style]} {...rest} />;
}
