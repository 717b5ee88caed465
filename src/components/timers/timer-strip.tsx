import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';

import { SubSheet } from '@/components/subs/sub-sheet';
import { Enter } from '@/components/ui/motion';
import { TARGET } from '@/constants/tokens';
import type { LiveTimer } from '@/lib/match/timers';
import type { MatchDoc, Team } from '@/lib/match/types';
import { answerReturned } from '@/store/timer-actions';

import { OutcomeChip } from './outcome-chip';
import { TimerChip } from './timer-chip';
import { TimerSheet } from './timer-sheet';

function needsOutcome({ state, kind }: LiveTimer): boolean {
  return state === 'expired' && (kind === 'hia' || kind === 'blood');
}

function widthOf(timer: LiveTimer): ViewStyle {
  if (needsOutcome(timer)) return styles.outcome;
  return timer.state === 'expired' ? styles.expired : styles.running;
}

/** One line of chips. Four fit the narrowest phone; more scroll. */
export function TimerStrip({ doc, timers }: { doc: MatchDoc; timers: LiveTimer[] }): ReactNode {
  const [openId, setOpenId] = useState<string>();
  const [replacing, setReplacing] = useState<{ team: Team; playerNumber?: number }>();
  const open = timers.find((timer) => timer.event.id === openId);
  const press = (timer: LiveTimer): void => {
    if (timer.state !== 'expired') return setOpenId(timer.event.id);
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
            <Enter key={timer.event.id} effect="slide" style={widthOf(timer)}>
              {needsOutcome(timer) ? (
                <OutcomeChip doc={doc} timer={timer} />
              ) : (
                <TimerChip doc={doc} timer={timer} tight={timers.length > 2} onPress={press} />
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
  running: { flexGrow: 1, width: 80, maxWidth: 190 },
  expired: { flexGrow: 1, width: 126, maxWidth: 200 },
  outcome: { flexGrow: 2, width: 168, maxWidth: 280 },
});
