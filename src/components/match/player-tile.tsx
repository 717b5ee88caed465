import type { ReactNode } from 'react';

import { SIGNALS } from '@/constants/tokens';
import { kitSurface, useKit } from '@/hooks/use-theme';
import type { FieldPlayer, PlayerState } from '@/lib/match/field';
import { playerName } from '@/lib/match/sheets';
import type { MatchDoc, Team } from '@/lib/match/types';
import { playerText, STATE_LABELS, surnameOf, teamKit } from '@/lib/match/wording';

import { NumberTile } from './number-tile';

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
  const kit = useKit(teamKit(doc.match, team));
  const name = playerName(doc, team, player.number);
  const held = HELD_LOOKS[player.state];
  return (
    <NumberTile
      testID={testID}
      number={player.number}
      under={caption ?? held?.word ?? (name && surnameOf(name))}
      chosen={chosen}
      color={chosen ? kit.onFill : held?.text}
      label={`${playerText(doc, team, player.number)}. ${STATE_LABELS[player.state]}`}
      onPress={() => onPress(player.number)}
      style={[held && { backgroundColor: held.ground }, chosen && kitSurface(kit)]}
    />
  );
}
