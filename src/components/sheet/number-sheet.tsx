import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { numberError, type Lines, type SheetLine } from '@/lib/sheet/lines';

interface NumberSheetProps {
  lines: Lines;
  line: SheetLine;
  onChange: (number: number) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function NumberSheet({ lines, line, onChange, onRemove, onClose }: NumberSheetProps): ReactNode {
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
      }
    >
      <Field
        numeric
        autoFocus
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
    </Sheet>
  );
}
