import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MINUTE, SECOND, spanText } from '@/lib/time';

import { Field, FieldError } from './field';
import { Column, Row } from './stack';
import { Txt } from './txt';

interface TimeFieldProps {
  label: string;
  /** The starting value. Give the field a new `key` to set it again. */
  initialMs: number;
  /** Undefined while what is typed is not a time. */
  onChange: (ms: number | undefined) => void;
  error?: string;
  /** The two fields are `<testID>-minutes` and `<testID>-seconds`. */
  testID: string;
}

function parse([minutes = '', seconds = '']: string[]): number | undefined {
  const valid = /^\d+$/.test(minutes) && /^\d*$/.test(seconds) && Number(seconds) < 60;
  return valid ? Number(minutes) * MINUTE + Number(seconds) * SECOND : undefined;
}

/** Minutes and seconds as two fields, since a number pad has no colon. */
export function TimeField({ label, initialMs, onChange, error, testID }: TimeFieldProps): ReactNode {
  const [parts, setParts] = useState(() => spanText(initialMs).split(':'));
  const part = (index: number, unit: string): ReactNode => (
    <Field
      numeric
      testID={`${testID}-${unit}`}
      label={`${label}, ${unit}`}
      suffix={unit.slice(0, 3)}
      maxLength={3 - index}
      value={parts[index]}
      style={styles.part}
      onChangeText={(text) => {
        const next = parts.map((old, at) => (at === index ? text.trim() : old));
        setParts(next);
        onChange(parse(next));
      }}
    />
  );
  return (
    <Column gap={4}>
      <Row>
        {part(0, 'minutes')}
        <Txt variant="figure">:</Txt>
        {part(1, 'seconds')}
      </Row>
      <FieldError message={parse(parts) === undefined ? 'Enter minutes, and seconds from 0 to 59' : error} />
    </Column>
  );
}

const styles = StyleSheet.create({ part: { flex: 1 } });
