import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/card';
import { Pills } from '@/components/ui/pills';
import { DIRECTIONS, DURATIONS } from '@/lib/clock-choices';
import { durationValues } from '@/lib/setup/match-form';

import { NumberEntry, SwitchEntry } from './form-fields';
import { fillIn, type SetupForm } from './use-setup-form';

export function ClockCard({ form }: { form: SetupForm }): ReactNode {
  const { control } = form;
  const [minutes, custom, mode, extraTime] = useWatch({
    control,
    name: ['durationMin', 'customDuration', 'clockMode', 'etEnabled'],
  });
  return (
    <Card title="Clock">
      <Pills
        label="Duration"
        choices={DURATIONS}
        value={custom ? 'custom' : Number(minutes)}
        onChange={(choice) =>
          fillIn(form, choice === 'custom' ? { customDuration: true } : durationValues(choice))
        }
      />
      {custom && (
        <NumberEntry
          control={control}
          name="durationMin"
          testID="duration-minutes"
          label="Match length"
          note="Both halves together"
          unit="min"
        />
      )}
      <Pills
        even
        label="Clock mode"
        choices={DIRECTIONS}
        value={mode}
        onChange={(clockMode) => fillIn(form, { clockMode })}
      />
      <SwitchEntry control={control} name="etEnabled" testID="extra-time" label="Extra time if level" />
      {extraTime && (
        <NumberEntry
          control={control}
          name="etHalfMin"
          testID="extra-time-minutes"
          label="Each half of extra time"
          unit="min"
        />
      )}
    </Card>
  );
}
