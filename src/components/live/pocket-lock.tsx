import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import { clamp } from '@/lib/numbers';

const TRACK = 300;
const KNOB = 60;
const TRAVEL = TRACK - KNOB - 2 * SPACE.xs;
const FAR_ENOUGH = 0.85 * TRAVEL;

/** Takes the pad's place, and gives it back only for a deliberate slide. */
export function PocketLock({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [startX, setStartX] = useState(0);
  const [offset, setOffset] = useState(0);
  const travelled = ({ nativeEvent }: GestureResponderEvent): number =>
    clamp(nativeEvent.pageX - startX, 0, TRAVEL);
  usePreventRemove(true, () => undefined);
  // Neither a keyboard nor a screen reader can slide, and a pocket uses neither.
  const unslid = {
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onUnlock,
    onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) =>
      ['Enter', ' '].includes(nativeEvent.key) && onUnlock(),
  };
  return (
    <View style={[layout.grow, styles.lock, { paddingBottom: insets.bottom + SPACE.xl }]}>
      <EmptyState
        icon="lock-closed"
        title="Pocket lock is on"
        message="The clock and the timers keep running."
      />
      <View style={styles.track}>
        <View style={[StyleSheet.absoluteFill, layout.centre, styles.words]}>
          <Txt variant="button" tone="slate">
            Slide to unlock
          </Txt>
        </View>
        <View
          accessible
          testID="unlock"
          role="button"
          aria-label="Unlock"
          tabIndex={0}
          {...unslid}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={({ nativeEvent }) => setStartX(nativeEvent.pageX)}
          onResponderMove={(event) => setOffset(travelled(event))}
          onResponderRelease={(event) => (travelled(event) >= FAR_ENOUGH ? onUnlock() : setOffset(0))}
          onResponderTerminate={() => setOffset(0)}
          style={[layout.centre, styles.knob, { transform: [{ translateX: offset }] }]}
        >
          <Icon name="arrow-forward" size={26} tone="inverse" />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  lock: { userSelect: 'none' },
  track: {
    alignSelf: 'center',
    width: TRACK,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tile,
  },
  words: { paddingLeft: KNOB / 2 },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
    touchAction: 'none',
  },
}));
