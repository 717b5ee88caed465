import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { displayStyle, Txt } from '@/components/ui/txt';
import { useClockFace } from '@/hooks/use-clock-face';
import { useField } from '@/hooks/use-field';
import { useNow } from '@/hooks/use-now';
import { stoppedMs } from '@/lib/match/clock';
import { PERIOD_LABELS, PERIOD_NAMES } from '@/lib/match/periods';
import { upcomingPeriod } from '@/lib/match/phase';
import { untilNextSecond } from '@/lib/match/timers';
import type { MatchDoc } from '@/lib/match/types';
import { statusText } from '@/lib/match/wording';
import { spanText } from '@/lib/time';

function Note({ text, testID }: { text: string; testID?: string }): ReactNode {
  return (
    <Txt testID={testID} variant="caption" tone="soft" snug>
      {text}
    </Txt>
  );
}

function FieldCount({ doc }: { doc: MatchDoc }): ReactNode {
  return (
    <Note
      testID="on-field"
      text={`${useField(doc, 'home').onField} v ${useField(doc, 'away').onField} on the field`}
    />
  );
}

function breakText({ match }: MatchDoc, now: number): string {
  return `${match.status === 'halfTime' ? 'Half time' : 'Break'} · ${spanText(stoppedMs(match, now))}`;
}

function untilBreakTick({ match }: MatchDoc, now: number): number {
  return untilNextSecond(stoppedMs(match, now));
}

function BreakLength({ doc }: { doc: MatchDoc }): ReactNode {
  return <Note testID="break-length" text={breakText(doc, useNow(doc, breakText, untilBreakTick))} />;
}

function UnderClock({ doc }: { doc: MatchDoc }): ReactNode {
  if (doc.match.status === 'live' || doc.match.status === 'setup') return <FieldCount doc={doc} />;
  return upcomingPeriod(doc) ? <BreakLength doc={doc} /> : <Note text={statusText(doc.match).long} />;
}

export function MatchClock({
  doc,
  compact,
  onPress,
}: {
  doc: MatchDoc;
  compact: boolean;
  onPress: () => void;
}): ReactNode {
  const { time, added } = useClockFace(doc);
  const { period, clockRunning, status } = doc.match;
  const settable = status === 'live' || status === 'setup';
  const tone = clockRunning ? 'live' : 'soft';
  return (
    <Tap
      testID="set-clock"
      role={settable ? 'button' : 'timer'}
      label={`${PERIOD_NAMES[period]}, ${time} ${added ?? ''}${settable ? '. Set the clock' : ''}`}
      onPress={settable ? onPress : undefined}
      style={styles.clock}
    >
      <Row gap={3}>
        {status === 'live' && (
          <Icon name={clockRunning ? 'ellipse' : 'pause'} size={clockRunning ? 9 : 13} tone={tone} />
        )}
        <Txt testID="period" variant="heading" tone={tone} allowFontScaling={false}>
          {PERIOD_LABELS[period]}
        </Txt>
        {added && (
          <Txt testID="added-time" variant="heading" tone="warn" allowFontScaling={false}>
            {added}
          </Txt>
        )}
      </Row>
      <Txt testID="clock" allowFontScaling={false} style={compact ? styles.smallTime : styles.time}>
        {time}
      </Txt>
      <UnderClock doc={doc} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  clock: { width: 128, alignItems: 'center' },
  time: { ...displayStyle(46), lineHeight: 50 },
  smallTime: { ...displayStyle(36), lineHeight: 39 },
});
