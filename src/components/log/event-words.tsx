import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EventIcon } from '@/components/match/event-icon';
import { SubArrow } from '@/components/match/sub-arrow';
import { layout, Row } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { RADIUS, SPACE, TARGET } from '@/constants/tokens';
import { themedStyles, useKit } from '@/hooks/use-theme';
import type { LogLine } from '@/lib/log/line';
import { EVENT_KINDS, isScore, isUnassigned, type TeamEvent } from '@/lib/match/event-types';
import { eventLabel } from '@/lib/match/wording';

interface EventWordsProps extends Pick<LogLine, 'summary' | 'team' | 'kit' | 'player' | 'playerOn'> {
  event: TeamEvent;
  onAssign: () => void;
  /** A further line, under the player. */
  children?: ReactNode;
}

/** What happened and who did it, set against the spine: from the left for home, from the right for away. */
export function EventWords({
  event,
  summary,
  team,
  kit,
  player,
  playerOn,
  onAssign,
  children,
}: EventWordsProps): ReactNode {
  const styles = useStyles();
  const { accent } = useKit(kit);
  const home = event.team === 'home';
  const align = home ? 'right' : 'left';
  const outward = home && styles.mirrored;
  const who = (name?: string, way?: 'on' | 'off'): ReactNode =>
    name !== undefined && (
      <Row gap={SPACE.xs} style={outward}>
        {way && <SubArrow way={way} />}
        <Txt
          accessibilityLabel={way && `${name} ${way}`}
          tone="soft"
          align={align}
          lines={2}
          style={styles.player}
        >
          {name}
        </Txt>
      </Row>
    );
  return (
    <View style={[layout.grow, styles.words]}>
      <Row gap={SPACE.xs} style={outward}>
        <EventIcon glyph={EVENT_KINDS[event.type].glyph} color={isScore(event.type) ? accent : undefined} />
        <Txt variant="strong" align={align} style={layout.grow}>
          {eventLabel(event)}
        </Txt>
      </Row>
      {who(playerOn, 'on')}
      {who(player, event.type === 'sub' ? 'off' : undefined)}
      {children ? <Row style={outward}>{children}</Row> : null}
      <Row gap={6} style={outward}>
        {isUnassigned(event) && (
          <Tap
            testID="assign-player"
            label={`Choose the player: ${summary}`}
            onPress={onAssign}
            style={styles.assign}
          >
            <View style={[layout.centre, styles.assignPill]}>
              <Txt variant="strong" tone="inverse">
                #?
              </Txt>
            </View>
          </Tap>
        )}
        <Txt variant="caption" color={accent} lines={1}>
          {team}
        </Txt>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  words: { justifyContent: 'center', gap: 1, paddingVertical: 7 },
  mirrored: { flexDirection: 'row-reverse' },
  player: { fontSize: 13, lineHeight: 17 },
  // The target is taller than the pill, and takes the row's padding so that the row barely grows.
  assign: { justifyContent: 'center', width: TARGET, height: TARGET, marginVertical: -4 },
  assignPill: { height: 32, borderRadius: RADIUS.pill, backgroundColor: colors.slate },
}));
