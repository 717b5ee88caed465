import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { layout, Row } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { displayStyle, Txt } from '@/components/ui/txt';
import { SIGNALS, SPACE } from '@/constants/tokens';
import type { TimerFace } from '@/lib/match/timer-wording';
import type { TimerKind } from '@/lib/match/types';
import { TIMER_LABELS } from '@/lib/match/wording';

import { CHIP_COLORS, chipStyles } from './chip-style';

const SHORT_LABELS: Record<TimerKind, string> = { sinBin: 'Bin', hia: 'HIA', blood: 'Bld', redCard: 'Red' };

/** How much of the strip a chip has: a half, a quarter, or what is left beside a question. */
export type ChipRoom = 'wide' | 'narrow' | 'least';

interface TimerChipProps extends TimerFace {
  room: ChipRoom;
  onPress: (timer: TimerFace) => void;
}

/** A running timer, which drains; or one that has run out and needs a single tap. */
export const TimerChip = memo(function TimerChip({ room, onPress, ...timer }: TimerChipProps): ReactNode {
  const { kind, event, expired, team, shareLeft } = timer;
  const wide = room === 'wide';
  const { ground, text } = expired ? { ground: SIGNALS.back, text: SIGNALS.ink } : CHIP_COLORS[kind];
  const call = kind === 'redCard' ? 'Replace' : 'Return';
  const reading = expired ? call : timer.time;
  const number = event.playerNumber ?? '#?';
  const caption = (words: string, strong = false): ReactNode => (
    <Txt
      variant={strong ? 'captionStrong' : 'caption'}
      color={text}
      lines={1}
      maxFontSizeMultiplier={wide ? 1.15 : 1}
      style={expired && !wide && styles.close}
    >
      {words}
    </Txt>
  );
  const figure = (style: TextStyle): ReactNode => (
    <Txt color={text} allowFontScaling={false} style={style}>
      {reading}
    </Txt>
  );
  const time = expired ? (
    <View style={wide && styles.end}>
      {figure(wide ? styles.medium : styles.small)}
      {caption(timer.time)}
    </View>
  ) : (
    <Row gap={0} style={styles.spread}>
      {room === 'narrow' && caption(SHORT_LABELS[kind])}
      {figure(wide ? styles.large : styles.medium)}
    </Row>
  );
  return (
    <Tap
      testID="timer-chip"
      label={`${timer.spoken}, ${reading}`}
      onPress={() => onPress(timer)}
      style={[chipStyles.chip, wide ? styles.wide : styles.narrow, { backgroundColor: ground }]}
    >
      {wide ? (
        <View style={layout.grow}>
          {caption(`${expired ? `${SHORT_LABELS[kind]} over` : TIMER_LABELS[kind]} · ${number}`, true)}
          {caption(team)}
        </View>
      ) : (
        caption(`${number} ${team}`, true)
      )}
      {time}
      {shareLeft > 0 && <View style={[styles.drain, { width: `${shareLeft * 100}%` }]} />}
    </Tap>
  );
});

const styles = StyleSheet.create({
  wide: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.sm },
  narrow: { justifyContent: 'center', paddingHorizontal: 5 },
  spread: { justifyContent: 'space-between' },
  end: { alignItems: 'flex-end' },
  close: { marginVertical: -1 },
  large: displayStyle(24),
  medium: displayStyle(19),
  small: { ...displayStyle(16), lineHeight: 16, paddingHorizontal: 0 },
  drain: { position: 'absolute', left: 0, bottom: 0, height: 3, backgroundColor: SIGNALS.shade },
});
