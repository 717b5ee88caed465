import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EventIcon } from '@/components/match/event-icon';
import { SubArrow } from '@/components/match/sub-arrow';
import { TimeLeft } from '@/components/match/time-left';
import { ScoreTile } from '@/components/ui/score-tile';
import { Shirt } from '@/components/ui/shirt';
import { Column, layout, Row } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { displayStyle, Txt } from '@/components/ui/txt';
import { SPACE, TARGET } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import type { PlayerStats } from '@/lib/match/player-stats';
import type { MatchDoc, Team } from '@/lib/match/types';
import { playerText, teamKit } from '@/lib/match/wording';
import { DASH, figuresOf, figuresUnder } from '@/lib/players/figures';
import { type PlayerNote, playerNotes } from '@/lib/players/notes';
import { ORDERS } from '@/lib/players/order';

interface PlayerRowProps {
  doc: MatchDoc;
  team: Team;
  player: PlayerStats;
  now: number;
  onPress: (number: number) => void;
}

function Note({ doc, note: { mark, text, timerOf } }: { doc: MatchDoc; note: PlayerNote }): ReactNode {
  return (
    <Row gap={SPACE.xs}>
      {mark === 'on' || mark === 'off' ? (
        <SubArrow way={mark} />
      ) : (
        mark && <EventIcon glyph={mark} size={14} />
      )}
      <Txt variant="caption" tone="soft">
        {text}
      </Txt>
      {timerOf !== undefined && <TimeLeft doc={doc} eventId={timerOf} />}
    </Row>
  );
}

export function PlayerRow({ doc, team, player, now, onPress }: PlayerRowProps): ReactNode {
  const styles = useStyles();
  const { number } = player;
  const who = playerText(doc, team, number);
  const columns = figuresUnder(doc.match.rules);
  const figures = figuresOf(player);
  const notes = playerNotes(doc, team, player, now);
  const spoken = columns
    .filter((id) => figures[id] !== DASH)
    .map((id) => `${ORDERS[id].label} ${figures[id]}`);
  return (
    <Tap
      testID={`player-row-${number}`}
      label={[who, ...spoken, ...notes.map((note) => note.text)].join('. ')}
      onPress={() => onPress(number)}
      style={[layout.row, styles.row]}
    >
      <Shirt kit={teamKit(doc.match, team)} size={32} number={number} />
      <Column grow gap={0}>
        <Row gap={0}>
          <Txt testID="player-name" variant="strong" lines={2} style={layout.grow}>
            {player.name ?? who}
          </Txt>
          {columns.map((id) => (
            <View key={id} style={[layout.centre, styles.cell]}>
              {id === 'points' && player.points > 0 ? (
                <ScoreTile filled testID={`player-${number}-${id}`} value={player.points} height={26} />
              ) : (
                <Txt
                  testID={`player-${number}-${id}`}
                  tone={figures[id] === DASH ? 'soft' : 'ink'}
                  style={styles.figure}
                >
                  {figures[id]}
                </Txt>
              )}
            </View>
          ))}
        </Row>
        <View style={styles.notes}>
          {notes.map((note) => (
            <Note key={note.key} doc={doc} note={note} />
          ))}
        </View>
      </Column>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { gap: SPACE.sm, paddingTop: 5, paddingBottom: 7, borderTopWidth: 1, borderColor: colors.line },
  cell: { minWidth: TARGET, minHeight: 26 },
  figure: displayStyle(19),
  notes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: 2 },
}));
