import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { TileGrid } from '@/components/match/number-tile';
import { PlayerTile } from '@/components/match/player-tile';
import { SubArrow } from '@/components/match/sub-arrow';
import { Field, FieldError } from '@/components/ui/field';
import { layout, Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { useTimers } from '@/hooks/use-timers';
import type { FieldPlayer } from '@/lib/match/field';
import { parseShirtNumber } from '@/lib/match/sheets';
import { sideError, type Side, type SubDraft } from '@/lib/match/sub-draft';
import type { SubPair } from '@/lib/match/substitutions';
import { timerTime } from '@/lib/match/timer-wording';
import type { MatchDoc, Team } from '@/lib/match/types';

interface SubSideProps {
  doc: MatchDoc;
  team: Team;
  side: Side;
  players: readonly FieldPlayer[];
  pairs: readonly SubPair[];
  control: Control<SubDraft>;
  onTap: (side: Side, number: number) => void;
}

/** Half of the substitution sheet: the players to choose from, and a field for any number. */
export function SubSide({ doc, team, side, players, pairs, control, onTap }: SubSideProps): ReactNode {
  const { field, fieldState } = useController({
    control,
    name: side,
    rules: { deps: ['off', 'on'], validate: (_, draft) => sideError(draft, side) },
  });
  const timers = useTimers(doc).filter(({ event, kind }) => event.team === team && kind === 'hia');
  const label = `Number ${side}`;
  return (
    <>
      <Row gap={6}>
        <SubArrow way={side} />
        <Txt variant="heading" tone="soft" style={layout.grow}>
          {label}
        </Txt>
        <Field
          numeric
          testID={`sub-${side}`}
          label={label}
          value={field.value}
          error={fieldState.invalid}
          onChangeText={field.onChange}
          style={styles.field}
        />
      </Row>
      <FieldError message={fieldState.error?.message} />
      <TileGrid label={label}>
        {players.map((player) => {
          const timer = timers.find(({ event }) => event.playerNumber === player.number);
          return (
            <PlayerTile
              key={player.number}
              doc={doc}
              team={team}
              player={player}
              caption={timer && `HIA ${timerTime(timer)}`}
              chosen={
                parseShirtNumber(field.value) === player.number ||
                pairs.some((pair) => pair[side] === player.number)
              }
              testID={`sub-${side}-${player.number}`}
              onPress={(number) => onTap(side, number)}
            />
          );
        })}
      </TileGrid>
    </>
  );
}

const styles = StyleSheet.create({ field: { width: 72 } });
