import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { SIGNALS } from '@/constants/tokens';
import type { TimerFace } from '@/lib/match/timer-wording';
import { TIMER_LABELS } from '@/lib/match/wording';
import { answerNotReturned, answerReturned } from '@/store/timer-actions';

import { CHIP_COLORS, chipStyles } from './chip-style';

const ANSWERS = [
  { label: 'Returned', testID: 'returned', give: answerReturned },
  { label: 'Not returned', testID: 'not-returned', give: answerNotReturned },
];

/** An assessment or a blood injury whose time is up. Each answer takes the chip's whole height. */
export const OutcomeChip = memo(function OutcomeChip(timer: TimerFace): ReactNode {
  const { ground, text } = CHIP_COLORS[timer.kind];
  return (
    <View
      testID="timer-chip"
      role="group"
      aria-label={timer.spoken}
      style={[chipStyles.chip, styles.chip, { backgroundColor: ground }]}
    >
      <View style={styles.who}>
        <Txt variant="captionStrong" color={text} lines={1} allowFontScaling={false}>
          {`${TIMER_LABELS[timer.kind]} · ${timer.event.playerNumber ?? '#?'} ${timer.team}`}
        </Txt>
        <Txt variant="caption" color={text} allowFontScaling={false} style={styles.when}>
          {timer.time}
        </Txt>
      </View>
      {ANSWERS.map(({ label, testID, give }) => (
        <Tap key={testID} testID={testID} label={label} onPress={() => give(timer)} style={styles.answer}>
          <View style={styles.pill}>
            <Txt
              variant="captionStrong"
              color={SIGNALS.onRed}
              align="center"
              lines={1}
              allowFontScaling={false}
            >
              {label}
            </Txt>
          </View>
        </Tap>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', paddingHorizontal: 2 },
  who: {
    position: 'absolute',
    top: 2,
    left: 8,
    right: 8,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 4,
    pointerEvents: 'none',
  },
  when: { flexShrink: 0 },
  answer: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: 1, paddingBottom: 3 },
  pill: { paddingVertical: 4, borderRadius: 9, backgroundColor: SIGNALS.ink },
});
