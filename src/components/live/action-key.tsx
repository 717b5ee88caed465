import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tap, type TapProps } from '@/components/ui/tap';
import { RADIUS, TARGET } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import type { EventType } from '@/lib/match/types';
import { pressAction } from '@/store/pad';

export interface KeyProps {
  id: string;
  type: EventType;
  /** This action is the one waiting for its number. */
  waiting: boolean;
}

/** A button that logs one type of event. */
export function ActionKey({
  id,
  type,
  waiting,
  style,
  children,
  ...tap
}: KeyProps & Omit<TapProps, 'id'>): ReactNode {
  const styles = useStyles();
  return (
    <Tap testID={`action-${type}`} onPress={() => pressAction(id, type)} style={[styles.key, style]} {...tap}>
      {children}
      {waiting && <View style={[StyleSheet.absoluteFill, styles.ring]} />}
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  key: { minHeight: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
  ring: {
    margin: -3,
    borderRadius: RADIUS.tile + 2,
    borderWidth: 3,
    borderColor: colors.ink,
    pointerEvents: 'none',
  },
}));
