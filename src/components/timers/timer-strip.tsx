import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { later } from '@/components/later/later';
import { Enter } from '@/components/ui/motion';
import { TARGET } from '@/constants/tokens';
import { timerFace, type TimerFace } from '@/lib/match/timer-wording';
import type { LiveTimer } from '@/lib/match/timers';
import type { MatchDoc, Team } from '@/lib/match/types';
import { answerReturned } from '@/store/timer-actions';

import { OutcomeChip } from './outcome-chip';
import { TimerChip, type ChipRoom } from './timer-chip';
import { TimerSheet } from './timer-sheet';

const SubSheet = later('SubSheet');

function needsOutcome({ state, kind }: LiveTimer): boolean {
  return state === 'expired' && (kind === 'hia' || kind === 'blood');
}

function roomAmong(timers: LiveTimer[]): ChipRoom {
  if (timers.length <= 2) return 'wide';
  return timers.length + timers.filter(needsOutcome).length <= 4 ? 'narrow' : 'least';
}

/** One line of chips. Four fit the narrowest phone; more scroll. */
export function TimerStrip({ doc, timers }: { doc: MatchDoc; timers: LiveTimer[] }): ReactNode {
  const [openId, setOpenId] = useState<string>();
  const [replacing, setReplacing] = useState<{ team: Team; playerNumber?: number }>();
  const open = timers.find((timer) => timer.event.id === openId);
  const press = (timer: TimerFace): void => {
    if (!timer.expired) return setOpenId(timer.event.id);
    if (timer.kind === 'redCard') setReplacing(timer.event);
    answerReturned(timer);
  };
  return (
    <>
      {timers.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.chips}
        >
          {timers.map((timer) => (
            <Enter
              key={timer.event.id}
              effect="slide"
              style={
                needsOutcome(timer)
                  ? [styles.outcome, timers.length <= 2 && styles.growing]
                  : [styles.timer, styles.growing, timers.length <= 2 && styles.half]
              }
            >
              {needsOutcome(timer) ? (
                <OutcomeChip {...timerFace(doc, timer)} />
              ) : (
                <TimerChip {...timerFace(doc, timer)} room={roomAmong(timers)} onPress={press} />
              )}
            </Enter>
          ))}
        </ScrollView>
      )}
      {open && <TimerSheet doc={doc} timer={open} onClose={() => setOpenId(undefined)} />}
      {replacing && (
        <SubSheet
          doc={doc}
          team={replacing.team}
          off={replacing.playerNumber}
          onClose={() => setReplacing(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, height: TARGET },
  chips: { flexGrow: 1, gap: 4 },
  timer: { width: 54, maxWidth: 200 },
  half: { width: 168 },
  outcome: { width: 168, maxWidth: 280 },
  growing: { flexGrow: 1 },
});
