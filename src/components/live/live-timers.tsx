import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimerStrip } from '@/components/timers/timer-strip';
import { Icon } from '@/components/ui/icon';
import { layout, Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { SPACE, TARGET } from '@/constants/tokens';
import { useTimers } from '@/hooks/use-timers';
import type { MatchDoc } from '@/lib/match/types';

/** The timer strip, which keeps its room when empty. */
export function LiveTimers({ doc, compact }: { doc: MatchDoc; compact: boolean }): ReactNode {
  const timers = useTimers(doc);
  return (
    <View style={[styles.room, compact && styles.tight]}>
      <TimerStrip doc={doc} timers={timers} />
      {timers.length === 0 && (
        <Row grow gap={6} style={layout.centre}>
          <Icon name="timer-outline" size={16} tone="soft" />
          <Txt variant="caption" tone="soft">
            No timers running
          </Txt>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { height: TARGET, marginVertical: 6, marginHorizontal: SPACE.sm },
  tight: { marginVertical: SPACE.xs },
});
