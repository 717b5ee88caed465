import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { SwitchRow } from '@/components/ui/list-row';
import { Pills } from '@/components/ui/pills';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { TimeField } from '@/components/ui/time-field';
import { Txt } from '@/components/ui/txt';
import { useOpenedAt } from '@/hooks/use-opened-at';
import { elapsedMs } from '@/lib/match/clock';
import { setClock } from '@/lib/match/clock-commands';
import { PERIOD_NAMES, periodLengthMs, periodOffsetMs } from '@/lib/match/periods';
import { activeTimers } from '@/lib/match/timers';
import type { Match, MatchDoc } from '@/lib/match/types';
import { MINUTE, SECOND, spanText } from '@/lib/time';
import { changeClock } from '@/store/pad';

const STEPS = [
  ['−1 min', -MINUTE],
  ['−10 s', -10 * SECOND],
  ['+10 s', 10 * SECOND],
  ['+1 min', MINUTE],
] as const;
const COUNTDOWN_READINGS = [
  { value: 'left', label: 'Time left' },
  { value: 'added', label: 'Added time' },
] as const;

type Reading = 'up' | 'left' | 'added';

/** What the scorer reads is `zero + sign × time run in the period`. */
function scaleOf(match: Match, reading: Reading): { zero: number; sign: number } {
  if (reading === 'up') return { zero: periodOffsetMs(match, match.period), sign: 1 };
  const length = periodLengthMs(match, match.period);
  return reading === 'left' ? { zero: length, sign: -1 } : { zero: -length, sign: 1 };
}

/** Sets the clock to the referee's time, typed as this match's clock shows it. */
export function ClockSheet({ doc, onClose }: { doc: MatchDoc; onClose: () => void }): ReactNode {
  const { match } = doc;
  const openedAt = useOpenedAt();
  const openingMs = Math.floor(elapsedMs(match, openedAt) / SECOND) * SECOND;
  const counting = openingMs > periodLengthMs(match, match.period) ? 'added' : 'left';
  const [reading, setReading] = useState<Reading>(match.clockMode === 'up' ? 'up' : counting);
  const { zero, sign } = scaleOf(match, reading);
  const [shownMs, setShownMs] = useState<number | undefined>(zero + sign * openingMs);
  const [steps, setSteps] = useState(0);
  const [moveTimers, setMoveTimers] = useState(false);
  const clockMs = shownMs === undefined ? -1 : (shownMs - zero) * sign;

  const step = (ms: number): void => {
    setShownMs(Math.max(0, (shownMs ?? 0) + ms));
    setSteps(steps + 1);
  };
  const confirm = (): void => {
    changeClock(match.id, setClock(Math.abs(clockMs), moveTimers));
    onClose();
  };

  return (
    <Sheet
      title="Set the clock"
      note={PERIOD_NAMES[match.period]}
      footer={<Button testID="confirm" label="Set the clock" disabled={clockMs < 0} onPress={confirm} />}
      onClose={onClose}
    >
      <Txt tone="soft">Match the referee’s watch. Logged events keep their times.</Txt>
      {reading !== 'up' && (
        <Pills
          even
          label="The time to set"
          choices={COUNTDOWN_READINGS}
          value={reading}
          onChange={setReading}
        />
      )}
      <TimeField
        key={steps}
        testID="clock"
        label="Clock"
        initialMs={shownMs ?? 0}
        onChange={setShownMs}
        error={clockMs < 0 ? `This period starts at ${spanText(zero)}` : undefined}
      />
      <Row gap={6}>
        {STEPS.map(([label, ms]) => (
          <Button key={label} small snug grow preset="quiet" label={label} onPress={() => step(ms)} />
        ))}
      </Row>
      {activeTimers(doc, openedAt).length > 0 && (
        <SwitchRow
          testID="move-timers"
          label="Move timers too"
          note="Otherwise each keeps the time it has left"
          value={moveTimers}
          onChange={setMoveTimers}
        />
      )}
    </Sheet>
  );
}
