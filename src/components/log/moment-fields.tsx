import { type ReactNode, useState } from 'react';

import { Heading } from '@/components/ui/card';
import { Pills } from '@/components/ui/pills';
import { TimeField } from '@/components/ui/time-field';
import { momentShown, notReachedText } from '@/lib/log/draft';
import { reachedMoment } from '@/lib/match/clock';
import { PERIOD_LABELS, periodOffsetMs, periodsUpTo } from '@/lib/match/periods';
import type { MatchDoc, Moment, Period } from '@/lib/match/types';

interface MomentFieldsProps {
  doc: MatchDoc;
  now: number;
  /** The last good moment, and whether what is typed still stands for it. */
  moment: Moment;
  valid: boolean;
  onChange: (moment: Moment | undefined) => void;
}

/** Typing a time picks its period; picking a period brings the time inside it. */
export function MomentFields({ doc, now, moment, valid, onChange }: MomentFieldsProps): ReactNode {
  // Typing 41 passes through 4, which must not decide whose 41st minute is meant.
  const [preferred, setPreferred] = useState(moment.period);
  const [resets, setResets] = useState(0);
  const shownMs = periodOffsetMs(doc.match, moment.period) + moment.clockMs;
  const periods = periodsUpTo(doc.match.period).map((value) => ({
    value,
    label: PERIOD_LABELS[value],
    testID: `event-period-${value}`,
  }));
  const choosePeriod = (period: Period): void => {
    onChange(reachedMoment(doc, { period, clockMs: shownMs - periodOffsetMs(doc.match, period) }, now));
    setPreferred(period);
    setResets(resets + 1);
  };
  return (
    <>
      <Heading title={doc.match.clockMode === 'up' ? 'When' : 'When · time played'} />
      {periods.length > 1 && (
        <Pills even label="Period" choices={periods} value={moment.period} onChange={choosePeriod} />
      )}
      <TimeField
        key={resets}
        testID="event-time"
        label="Match time"
        initialMs={shownMs}
        error={valid ? undefined : notReachedText(doc, now)}
        onChange={(ms) => onChange(ms === undefined ? undefined : momentShown(doc, ms, preferred, now))}
      />
    </>
  );
}
