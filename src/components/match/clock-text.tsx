import type { ReactNode } from 'react';

import { Txt, type TxtProps } from '@/components/ui/txt';
import { useClockFace } from '@/hooks/use-clock-face';
import { PERIOD_LABELS } from '@/lib/match/periods';
import type { MatchDoc } from '@/lib/match/types';

/** "2H 59:02", ticking, for screens other than the pad. */
export function ClockText({ doc, ...text }: TxtProps & { doc: MatchDoc }): ReactNode {
  const { time, added } = useClockFace(doc);
  const shown = doc.match.clockMode === 'down' ? (added ?? time) : time;
  return <Txt {...text}>{`${PERIOD_LABELS[doc.match.period]} ${shown}`}</Txt>;
}
