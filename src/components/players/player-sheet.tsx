import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EventIcon } from '@/components/match/event-icon';
import { TimeLeft } from '@/components/match/time-left';
import { Heading } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Shirt } from '@/components/ui/shirt';
import { Column, layout, Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import { timeText } from '@/lib/log/line';
import { EVENT_KINDS } from '@/lib/match/event-types';
import { minuteText } from '@/lib/match/periods';
import { playerEvents, type PlayerStats } from '@/lib/match/player-stats';
import { termsOf } from '@/lib/match/spells';
import type { MatchDoc, MatchEvent, Team } from '@/lib/match/types';
import { eventLabel, playerText, STATE_LABELS, teamKit } from '@/lib/match/wording';
import { figuresOf, figuresUnder } from '@/lib/players/figures';
import { ORDERS } from '@/lib/players/order';

import { FigureCards } from './figure-cards';

interface PlayerProps {
  doc: MatchDoc;
  team: Team;
  player: PlayerStats;
}

function Happening({ doc, team, player, event }: PlayerProps & { event: MatchEvent }): ReactNode {
  const styles = useStyles();
  const cameOn = event.numberOn === player.number;
  const other = cameOn ? event.playerNumber : event.numberOn;
  return (
    <Row accessible testID="player-event" style={styles.happening}>
      <View style={[layout.centre, styles.when]}>
        <Txt variant="figure">{minuteText(doc.match, event)}</Txt>
        <Txt variant="caption" tone="soft">
          {timeText(doc.match, event)}
        </Txt>
      </View>
      <EventIcon glyph={EVENT_KINDS[event.type].glyph} />
      <Column grow gap={0}>
        <Txt variant="strong">{eventLabel(event)}</Txt>
        {other !== undefined && (
          <Txt
            variant="caption"
            tone="soft"
          >{`${cameOn ? 'On' : 'Off'} for ${playerText(doc, team, other)}`}</Txt>
        )}
        {termsOf(doc.match.rules, event) && <TimeLeft doc={doc} eventId={event.id} />}
      </Column>
      {event.points > 0 && <Txt variant="figure">{`+${event.points}`}</Txt>}
    </Row>
  );
}

/** One player's figures, and everything in the log that names them. */
export function PlayerSheet({
  doc,
  team,
  player,
  onClose,
}: PlayerProps & { onClose: () => void }): ReactNode {
  const events = playerEvents(doc, team, player.number);
  const values = figuresOf(player);
  const figures = figuresUnder(doc.match.rules).map((id) => ({
    label: ORDERS[id].label,
    value: values[id],
    testID: `own-${id}`,
  }));
  const standing = `${player.started ? 'Started' : 'Replacement'} · ${STATE_LABELS[player.state]}`;
  return (
    <Sheet
      title={player.name ?? playerText(doc, team, player.number)}
      badge={<Shirt kit={teamKit(doc.match, team)} size={32} number={player.number} />}
      onClose={onClose}
    >
      <FigureCards figures={figures} />
      <Heading
        title="Timeline"
        aside={
          <Txt variant="caption" tone="soft">
            {standing}
          </Txt>
        }
      />
      {events.map((event) => (
        <Happening key={event.id} doc={doc} team={team} player={player} event={event} />
      ))}
      {events.length === 0 && (
        <Txt variant="prose" tone="soft">
          Nothing in the log names this player.
        </Txt>
      )}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  happening: { paddingTop: SPACE.sm, borderTopWidth: 1, borderColor: colors.line },
  when: { minWidth: 68 },
}));
