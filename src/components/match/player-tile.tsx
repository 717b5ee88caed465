import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { RADIUS, SIGNALS } from '@/constants/tokens';
import { kitSurface, themedStyles, useKit } from '@/hooks/use-theme';
import type { FieldPlayer, PlayerState } from '@/lib/match/field';
import { playerName } from '@/lib/match/sheets';
import type { MatchDoc, Team } from '@/lib/match/types';
import { playerText, STATE_LABELS, surnameOf, teamKit } from '@/lib/match/wording';

/** How a player who is kept off is shown, wherever numbers are laid out. */
export const HELD_LOOKS: Partial<Record<PlayerState, { ground: string; text: string; word: string }>> = {
  binned: { ground: SIGNALS.yellow, text: SIGNALS.ink, word: 'Sin bin' },
  assessed: { ground: SIGNALS.assessment, text: SIGNALS.ink, word: 'HIA' },
  sentOff: { ground: SIGNALS.red, text: SIGNALS.onRed, word: 'Sent off' },
};

interface PlayerTileProps {
  doc: MatchDoc;
  team: Team;
  player: Pick<FieldPlayer, 'number' | 'state'>;
  chosen: boolean;
  /** In place of the surname. */
  caption?: string;
  testID: string;
  onPress: (number: number) => void;
}

export function PlayerTile({
  doc,
  team,
  player,
  chosen,
  caption,
  testID,
  onPress,
}: PlayerTileProps): ReactNode {
  const styles = useStyles();
  const kit = useKit(teamKit(doc.match, team));
  const name = playerName(doc, team, player.number);
  const held = HELD_LOOKS[player.state];
  const color = chosen ? kit.onFill : held?.text;
  const under = caption ?? held?.word ?? (name && surnameOf(name));
  return (
    <Tap
      testID={testID}
      role="radio"
      aria-checked={chosen}
      label={`${playerText(doc, team, player.number)}. ${STATE_LABELS[player.state]}`}
      onPress={() => onPress(player.number)}
      style={[
        layout.centre,
        styles.tile,
        held && { backgroundColor: held.ground },
        chosen && kitSurface(kit),
      ]}
    >
      <Txt variant="figure" color={color}>
        {player.number}
      </Txt>
      {under ? (
        <Txt variant="caption" color={color} lines={1}>
          {under}
        </Txt>
      ) : null}
    </Tap>
  );
}

/** Five tiles to a row. */
export function TileGrid({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { width: '20%', padding: 2 },
  tile: {
    flexGrow: 1,
    minHeight: 52,
    paddingHorizontal: 2,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.tile,
  },
}));
