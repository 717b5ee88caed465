import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, Row } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { displayStyle, Txt } from '@/components/ui/txt';
import { SIGNALS } from '@/constants/tokens';
import { overdueText, timerSpoken, timerTime } from '@/lib/match/timer-wording';
import type { LiveTimer } from '@/lib/match/timers';
import type { MatchDoc, TimerKind } from '@/lib/match/types';
import { teamName, TIMER_LABELS } from '@/lib/match/wording';
import { clamp } from '@/lib/numbers';

import { CHIP_COLORS, chipStyles } from './chip-style';

const SHORT_LABELS: Record<TimerKind, string> = { sinBin: 'Bin', hia: 'HIA', blood: 'Bld', redCard: 'Red' };

interface TimerChipProps {
  doc: MatchDoc;
  timer: LiveTimer;
  /** Three or more share the strip. */
  tight: boolean;
  onPress: (timer: LiveTimer) => void;
}

/** A running timer, which drains; or one that has run out and needs a single tap. */
export function TimerChip({ doc, timer, tight, onPress }: TimerChipProps): ReactNode {
  const { kind, event, durationMs, leftMs } = timer;
  const expired = timer.state === 'expired';
  const { ground, text } = expired ? { ground: SIGNALS.back, text: SIGNALS.ink } : CHIP_COLORS[kind];
  const call = kind === 'redCard' ? 'Replace' : 'Return';
  const number = event.playerNumber ?? '#?';
  const team = teamName(doc.match, event.team);
  const caption = (words: string, strong = false): ReactNode => (
    <Txt
      variant={strong ? 'captionStrong' : 'caption'}
      color={text}
      lines={1}
      maxFontSizeMultiplier={tight ? 1 : 1.15}
    >
      {words}
    </Txt>
  );
  const figure = (
    <Txt color={text} allowFontScaling={false} style={displayStyle(tight || expired ? 19 : 24)}>
      {expired ? call : timerTime(timer)}
    </Txt>
  );
  return (
    <Tap
      testID="timer-chip"
      label={`${timerSpoken(doc, timer)}, ${expired ? call : timerTime(timer)}`}
      onPress={() => onPress(timer)}
      style={[chipStyles.chip, tight ? chipStyles.tight : chipStyles.roomy, { backgroundColor: ground }]}
    >
      {tight ? (
        <>
          {caption(`${number} ${team}`, true)}
          <Row gap={0} style={styles.spread}>
            {caption(expired ? overdueText(timer) : SHORT_LABELS[kind])}
            {figure}
          </Row>
        </>
      ) : (
        <>
          <View style={layout.grow}>
            {caption(`${expired ? `${SHORT_LABELS[kind]} over` : TIMER_LABELS[kind]} · ${number}`, true)}
            {caption(team)}
          </View>
          <View style={styles.end}>
            {figure}
            {expired && caption(overdueText(timer))}
          </View>
        </>
      )}
      {!expired && durationMs > 0 && (
        <View style={[styles.drain, { width: `${clamp(leftMs / durationMs, 0, 1) * 100}%` }]} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  end: { alignItems: 'flex-end' },
  drain: { position: 'absolute', left: 0, bottom: 0, height: 3, backgroundColor: SIGNALS.shade },
});
