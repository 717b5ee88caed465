import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';

import { lineOf } from '@/lib/log/line';
import { isTeamEvent } from '@/lib/match/event-types';
import type { ScoredEvent } from '@/lib/match/score';
import { termsOf } from '@/lib/match/spells';
import type { MatchDoc } from '@/lib/match/types';

import { EventRow } from './event-row';
import { PeriodBand } from './period-band';
import type { LogTask } from './task';

/** A log of up to this many rows is drawn whole, so that a screen reader or a search finds every row. */
const WHOLE_LOG_ROWS = 120;
const WHOLE_LOG_DISTANCE = WHOLE_LOG_ROWS * 60;
const AT_ONCE = { animated: false };
const NO_ANCHOR = { disabled: true };

interface LogRowsProps {
  doc: MatchDoc;
  rows: readonly ScoredEvent[];
  onTask: (task: LogTask) => void;
}

/**
 * Opens at the newest event, and goes to each newer one that arrives. Rows are keyed by position: keyed by
 * id, FlashList puts a restored row last in reading order, wherever it is drawn.
 */
export function LogRows({ doc, rows, onTask }: LogRowsProps): ReactNode {
  const list = useRef<FlashListRef<ScoredEvent>>(null);
  const shownSeq = useRef(0);
  const long = rows.length > WHOLE_LOG_ROWS;
  const [firstIndex] = useState(long ? rows.length - 1 : undefined);

  const showNewest = (): void => {
    const seq = rows.at(-1)?.event.seq ?? 0;
    const arrived = seq > shownSeq.current;
    // FlashList's own scroll waits for a timer, which would show the top for a frame.
    if (arrived) list.current?.getNativeScrollRef()?.scrollToEnd(AT_ONCE);
    // The end keeps moving until the last row is measured, and on a phone until it is mounted.
    if (!list.current?.getLayout(rows.length - 1)?.isHeightMeasured) return;
    if (arrived) list.current.scrollToEnd(AT_ONCE);
    shownSeq.current = seq;
  };

  return (
    <FlashList
      ref={list}
      data={rows}
      drawDistance={long ? undefined : WHOLE_LOG_DISTANCE}
      initialScrollIndex={firstIndex}
      maintainVisibleContentPosition={NO_ANCHOR}
      onCommitLayoutEffect={showNewest}
      renderItem={({ item: { event, score } }) =>
        isTeamEvent(event) ? (
          <EventRow
            {...lineOf(doc, event, score)}
            event={event}
            timedIn={termsOf(doc.match.rules, event) && doc}
            onTask={onTask}
          />
        ) : (
          <PeriodBand match={doc.match} event={event} score={score} />
        )
      }
    />
  );
}
