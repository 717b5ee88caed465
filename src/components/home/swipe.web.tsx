import { useRef, useState, type CSSProperties, type PointerEvent, type ReactNode } from 'react';

import { clamp } from '@/lib/numbers';

import { DeleteBacking, SWIPE_WIDTH, type SwipeProps } from './delete-backing';

/** A press may wander this far and still be a tap. */
const SLOP = 12;

const ROW: CSSProperties = { position: 'relative', touchAction: 'pan-y pinch-zoom' };
const BEHIND: CSSProperties = { position: 'absolute', inset: '0 0 0 auto', display: 'flex' };

export function SwipeArea({ children }: { children: ReactNode }): ReactNode {
  return children;
}

/** Pointer events do the job in a browser, and keep two large libraries out of the page. */
export function SwipeToDelete({ onSwipe, children }: SwipeProps): ReactNode {
  const from = useRef<number>(undefined);
  const swiped = useRef(false);
  const [shift, setShift] = useState(0);
  const pulled = ({ clientX }: PointerEvent): number =>
    clamp((from.current ?? clientX) - clientX, 0, SWIPE_WIDTH);
  const release = (): void => {
    from.current = undefined;
    setShift(0);
  };
  return (
    <div
      style={ROW}
      onPointerDown={(event) => {
        from.current = event.clientX;
        swiped.current = false;
      }}
      onPointerMove={(event) => {
        if (event.buttons === 0 || (!swiped.current && pulled(event) < SLOP)) return;
        swiped.current = true;
        event.currentTarget.setPointerCapture(event.pointerId);
        setShift(pulled(event));
      }}
      onPointerUp={(event) => {
        if (pulled(event) > SWIPE_WIDTH / 2) onSwipe();
        release();
      }}
      onPointerCancel={release}
      onClickCapture={(event) => {
        // A mouse ends its drag with a click. One from the keyboard has no `detail`.
        if (swiped.current && event.detail > 0) event.stopPropagation();
      }}
    >
      {shift > 0 && (
        <div style={BEHIND}>
          <DeleteBacking />
        </div>
      )}
      <div style={{ transform: `translateX(${-shift}px)` }}>{children}</div>
    </div>
  );
}
