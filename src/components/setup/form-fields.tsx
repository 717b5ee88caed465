import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Field, FieldError, type FieldProps } from '@/components/ui/field';
import { SwitchRow } from '@/components/ui/list-row';
import { Column, Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/tokens';

interface Bound<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  /** Another field to check again when this one changes. */
  deps?: FieldPath<Values>;
}

interface Labelled {
  label: string;
  note?: string;
  testID: string;
}

export function TextEntry<Values extends FieldValues, Output>({
  control,
  name,
  deps,
  ...rest
}: Bound<Values, Output, string> & FieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { deps } });
  return (
    <Field ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error?.message} {...rest} />
  );
}

/** A label with a short number at the end of its line. */
export function NumberEntry<Values extends FieldValues, Output>({
  label,
  note,
  unit,
  ...entry
}: Bound<Values, Output, string> & Labelled & { unit?: string }): ReactNode {
  const { control, name, deps } = entry;
  const { error } = useController({ control, name, rules: { deps } }).fieldState;
  return (
    <Column gap={SPACE.xs}>
      <Row>
        <Column grow gap={2}>
          <Txt variant="strong">{label}</Txt>
          {note !== undefined && (
            <Txt variant="caption" tone="soft">
              {note}
            </Txt>
          )}
        </Column>
        <TextEntry {...entry} numeric label={label} suffix={unit} error={!!error} style={styles.number} />
      </Row>
      <FieldError message={error?.message} />
    </Column>
  );
}

export function SwitchEntry<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: Bound<Values, Output, boolean> & Labelled): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow {...row} value={value} onChange={onChange} />;
}

const styles = StyleSheet.create({ number: { width: 108 } });
