import { useState, type ReactNode } from 'react';

import { NumberTile, TileGrid } from '@/components/match/number-tile';
import { Button } from '@/components/ui/button';
import { Heading } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { useColors } from '@/hooks/use-theme';
import { surnameOf } from '@/lib/match/wording';
import { numberError, type Lines, type SheetLine } from '@/lib/sheet/lines';

interface NumberSheetProps {
  lines: Lines;
  line: SheetLine;
  onChange: (number: number) => void;
  onSwap: (other: SheetLine) => void;
  onRemove: () => void;
  onClose: () => void;
}

function SwapTile({ line, own, onPress }: { line: SheetLine; own: boolean; onPress: () => void }): ReactNode {
  const { slate, inverse } = useColors();
  const name = line.name.trim();
  return (
    <NumberTile
      testID={`swap-${line.number}`}
      number={line.number}
      under={surnameOf(name)}
      chosen={own}
      color={own ? inverse : undefined}
      label={`${line.number} ${name}`}
      onPress={onPress}
      style={own && { backgroundColor: slate }}
    />
  );
}

export function NumberSheet({
  lines,
  line,
  onChange,
  onSwap,
  onRemove,
  onClose,
}: NumberSheetProps): ReactNode {
  const [typed, setTyped] = useState(String(line.number));
  const [refusal, setRefusal] = useState<string>();
  const change = (): void => {
    const error = numberError(lines, line.number, typed);
    if (error) setRefusal(error);
    else onChange(Number(typed));
  };
  return (
    <Sheet
      title={`Number ${line.number}`}
      note={line.name}
      onClose={onClose}
      footer={
        <>
          <Heading title="Or take a free number" />
          <Field
            numeric
            testID="new-number"
            label="New number"
            prefix="Wears"
            suffix="1 to 99"
            value={typed}
            error={refusal}
            onSubmitEditing={change}
            onChangeText={(text) => {
              setTyped(text);
              setRefusal(undefined);
            }}
          />
          <Row>
            <Button
              testID="remove-number"
              preset="quiet"
              icon="trash-outline"
              label="Remove"
              disabled={lines.length === 1}
              onPress={onRemove}
            />
            <Button grow testID="confirm" label="Change number" onPress={change} />
          </Row>
        </>
      }
    >
      <Heading title="Swap numbers with" />
      <TileGrid label="Swap numbers with">
        {lines.map((other) => (
          <SwapTile key={other.number} line={other} own={other === line} onPress={() => onSwap(other)} />
        ))}
      </TileGrid>
    </Sheet>
  );
}
