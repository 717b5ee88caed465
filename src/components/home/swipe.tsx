import { useRef, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { DeleteBacking, type SwipeProps } from './delete-backing';

/** Goes around a list whose rows swipe. */
export function SwipeArea({ children }: { children: ReactNode }): ReactNode {
  return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}

/** The row springs shut as it asks, so the list never recycles an open one. */
export function SwipeToDelete({ onSwipe, children }: SwipeProps): ReactNode {
  const row = useRef<SwipeableMethods>(null);
  return (
    <ReanimatedSwipeable
      ref={row}
      overshootRight={false}
      renderRightActions={() => <DeleteBacking />}
      onSwipeableWillOpen={() => {
        row.current?.close();
        onSwipe();
      }}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
