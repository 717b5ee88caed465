import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Field, FieldError } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { Shirt } from '@/components/ui/shirt';
import { layout, Row } from '@/components/ui/stack';
import { useField } from '@/hooks/use-field';
import { NUMBER_RULE, parseShirtNumber } from '@/lib/match/sheets';
import type { MatchDoc, Team } from '@/lib/match/types';
import { teamKit, teamName } from '@/lib/match/wording';

import { TileGrid } from './number-tile';
import { PlayerTile } from './player-tile';

interface NumberChoiceProps {
  doc: MatchDoc;
  team: Team;
  current?: number;
  onPick: (number: number) => void;
}

/** A team's numbers, and a field for any other. */
export function NumberChoice({ doc, team, current, onPick }: NumberChoiceProps): ReactNode {
  const { players } = useField(doc, team);
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  const submit = (): void => {
    const number = parseShirtNumber(typed);
    setRefused(number === undefined);
    if (number !== undefined) onPick(number);
  };
  return (
    <>
      <Row>
        <Field
          numeric
          testID="pick-number"
          label="Any number"
          prefix="Any number"
          value={typed}
          error={refused}
          onChangeText={setTyped}
          onSubmitEditing={submit}
          style={layout.grow}
        />
        <Button small testID="confirm" label="Use number" onPress={submit} />
      </Row>
      <FieldError message={refused ? NUMBER_RULE : undefined} />
      <TileGrid label="Players">
        {players.map((player) => (
          <PlayerTile
            key={player.number}
            doc={doc}
            team={team}
            player={player}
            chosen={player.number === current}
            testID={`pick-${player.number}`}
            onPress={onPick}
          />
        ))}
      </TileGrid>
    </>
  );
}

export function NumberPicker({
  title,
  onClose,
  ...choice
}: NumberChoiceProps & { title: string; onClose: () => void }): ReactNode {
  const { doc, team } = choice;
  return (
    <Sheet
      title={title}
      note={teamName(doc.match, team)}
      badge={<Shirt kit={teamKit(doc.match, team)} size={26} />}
      onClose={onClose}
    >
      <NumberChoice {...choice} />
    </Sheet>
  );
}
