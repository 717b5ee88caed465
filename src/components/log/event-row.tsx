import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { TimeLeft } from '@/components/match/time-left';
import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import type { LogLine } from '@/lib/log/line';
import type { TeamEvent } from '@/lib/match/event-types';
import type { MatchDoc } from '@/lib/match/types';

import { EventWords } from './event-words';
import type { LogTask } from './task';

interface EventRowProps extends LogLine {
  event: TeamEvent;
  /** Given only where the event starts a timer, so that other rows do not follow every change. */
  timedIn?: MatchDoc;
  onTask: (task: LogTask) => void;
}

export function EventRow({
  event,
  timedIn,
  onTask,
  summary,
  minute,
  time,
  score,
  team,
  kit,
  player,
  playerOn,
}: EventRowProps): ReactNode {
  const styles = useStyles();
  const sided = event.team === 'away' && styles.mirrored;
  const edit = (): void => onTask({ kind: 'edit', event });
  return (
    // A thumb may land anywhere on the row. Keyboards and screen readers use the button on the spine.
    <Pressable
      testID="log-row"
      accessible={false}
      tabIndex={-1}
      onPress={edit}
      style={({ pressed }) => [styles.row, sided, pressed && styles.pressed]}
    >
      <EventWords
        event={event}
        summary={summary}
        team={team}
        kit={kit}
        player={player}
        playerOn={playerOn}
        onAssign={() => onTask({ kind: 'assign', event })}
      >
        {timedIn && <TimeLeft doc={timedIn} eventId={event.id} />}
      </EventWords>
      <Tap testID="edit-event" label={`Edit ${summary}`} onPress={edit} style={styles.when}>
        <View style={styles.spine} />
        <Txt variant="figure">{minute}</Txt>
        <Txt variant="caption" tone="soft">
          {time}
        </Txt>
        <View style={styles.spine} />
      </Tap>
      <Row grow gap={0} style={[styles.outcome, sided]}>
        <Txt variant="figure" allowFontScaling={false}>
          {score}
        </Txt>
        <IconButton
          testID="delete-event"
          label={`Delete ${summary}`}
          icon="trash-outline"
          size={20}
          onPress={() => onTask({ kind: 'delete', event })}
        />
      </Row>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', minHeight: 64, paddingHorizontal: 6 },
  mirrored: { flexDirection: 'row-reverse' },
  pressed: { backgroundColor: colors.page },
  when: { alignItems: 'center', minWidth: 74, paddingHorizontal: SPACE.xs },
  spine: { flexGrow: 1, width: 2, backgroundColor: colors.line },
  outcome: { justifyContent: 'space-between' },
}));
