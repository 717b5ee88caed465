import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Field, FieldError } from '@/components/ui/field';
import { Pills } from '@/components/ui/pills';
import { layout, Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { MAX_DURATION_MIN, MAX_ET_HALF_MIN } from '@/constants/limits';
import { DIRECTIONS, DURATIONS, minutesRule, USUAL_DURATIONS } from '@/lib/clock-choices';
import { isWholeNumber } from '@/lib/setup/inputs';
import { changeSettings, useSettings } from '@/store/settings';

interface MinutesProps {
  setting: 'durationMin' | 'etHalfMin';
  label: string;
  most: number;
  testID: string;
  onFocus?: () => void;
}

/** Saved as it is typed. While what is typed is out of range, the value from before the edit stands. */
function Minutes({ setting, label, most, ...field }: MinutesProps): ReactNode {
  const saved = useSettings((settings) => settings[setting]);
  const [edit, setEdit] = useState<{ text: string; before: number }>();
  const invalid = !!edit && !isWholeNumber(edit.text, 1, most);
  const type = (text: string): void => {
    const before = edit?.before ?? saved;
    setEdit({ text, before });
    changeSettings({ [setting]: isWholeNumber(text, 1, most) ? Number(text) : before });
  };
  return (
    <>
      <Row>
        <Txt variant="strong" style={layout.grow}>
          {label}
        </Txt>
        <Field
          numeric
          label={label}
          suffix="min"
          value={edit?.text ?? String(saved)}
          error={invalid}
          onChangeText={type}
          onBlur={() => invalid || setEdit(undefined)}
          style={styles.minutes}
          {...field}
        />
      </Row>
      <FieldError message={invalid ? minutesRule(most) : undefined} />
    </>
  );
}

export function DefaultsCard(): ReactNode {
  const { clockMode, durationMin } = useSettings();
  const [typing, setTyping] = useState(false);
  const custom = typing || !USUAL_DURATIONS.includes(durationMin);
  const chooseDuration = (choice: number | 'custom'): void => {
    setTyping(choice === 'custom');
    if (choice !== 'custom') changeSettings({ durationMin: choice });
  };
  return (
    <Card title="New matches start with">
      <Pills
        even
        label="Clock mode"
        choices={DIRECTIONS}
        value={clockMode}
        onChange={(mode) => changeSettings({ clockMode: mode })}
      />
      <Pills
        label="Duration"
        choices={DURATIONS}
        value={custom ? 'custom' : durationMin}
        onChange={chooseDuration}
      />
      {custom && (
        <Minutes
          setting="durationMin"
          testID="duration-minutes"
          label="Match length"
          most={MAX_DURATION_MIN}
          onFocus={() => setTyping(true)}
        />
      )}
      <Txt variant="caption" tone="soft">
        For 15s and league. Sevens and touch bring their own lengths.
      </Txt>
      <Minutes
        setting="etHalfMin"
        testID="extra-time-minutes"
        label="Each half of extra time"
        most={MAX_ET_HALF_MIN}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ minutes: { width: 108 } });
