import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Heading } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/list-row';
import { Pills } from '@/components/ui/pills';
import { Column } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { HIA_MODES, SCORE_TYPES, type HiaMode } from '@/constants/formats';
import { SPACE } from '@/constants/tokens';
import { EVENT_KINDS } from '@/lib/match/event-types';
import type { RuleSet } from '@/lib/setup/rule-sets';
import type { RulesValues } from '@/lib/setup/rules-form';

import { NumberEntry, SwitchEntry, TextEntry } from './form-fields';

interface Props {
  control: Control<RulesValues, unknown, RuleSet>;
}

const SCORES = [
  ...SCORE_TYPES.map((id) => ({ id, name: `rules.points.${id}` as const, label: EVENT_KINDS[id].label })),
  { id: 'longRange', name: 'rules.longRangePoints' as const, label: 'Long drop goal' },
];

const ASSESSMENTS: Record<HiaMode, { label: string; note: string }> = {
  matchClock: { label: 'Match clock', note: 'The timer stops when the match clock does.' },
  realTime: { label: 'Real time', note: 'The timer runs on through pauses and the break.' },
  removal: { label: 'Off for good', note: 'No timer: the player takes no further part.' },
};

export function RuleGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column style={styles.group}>
      <Heading title={title} />
      {children}
    </Column>
  );
}

function RedCard({ control }: Props): ReactNode {
  const { value, onChange } = useController({ control, name: 'rules.redReplacementMin' }).field;
  return (
    <>
      <SwitchRow
        testID="rule-red"
        label="20-minute red card"
        note="A sent-off player can be replaced"
        value={value !== '0'}
        onChange={(on) => onChange(on ? '20' : '0')}
      />
      {value !== '0' && (
        <NumberEntry
          control={control}
          name="rules.redReplacementMin"
          testID="rule-red-minutes"
          label="Replaced after"
          unit="min"
        />
      )}
    </>
  );
}

function Assessment({ control }: Props): ReactNode {
  const { value: mode, onChange } = useController({ control, name: 'rules.hiaMode' }).field;
  const { invalid } = useController({ control, name: 'rules.hiaMin' }).fieldState;
  return (
    <RuleGroup title="Head injury assessment">
      <Pills
        label="Head injury assessment"
        choices={HIA_MODES.map((value) => ({
          value,
          label: ASSESSMENTS[value].label,
          testID: `rule-hia-${value}`,
        }))}
        value={mode}
        onChange={onChange}
      />
      <Txt variant="caption" tone="soft">
        {ASSESSMENTS[mode].note}
      </Txt>
      {(mode !== 'removal' || invalid) && (
        <NumberEntry
          control={control}
          name="rules.hiaMin"
          testID="rule-hia-minutes"
          label="Assessment length"
          unit="min"
        />
      )}
    </RuleGroup>
  );
}

export function RuleFields({ control }: Props): ReactNode {
  return (
    <>
      <RuleGroup title="Points">
        <View style={styles.scores}>
          {SCORES.map(({ id, name, label }) => (
            <Column key={id} gap={SPACE.xs} style={styles.score}>
              <Txt snug variant="caption" lines={1}>
                {label}
              </Txt>
              <TextEntry
                numeric
                control={control}
                name={name}
                testID={`rule-${id}`}
                label={`${label} points`}
              />
            </Column>
          ))}
        </View>
        <Txt variant="caption" tone="soft">
          A score worth 0 is left off the pad.
        </Txt>
        <SwitchEntry
          control={control}
          name="rules.convertPenaltyTry"
          testID="rule-convert-penalty-try"
          label="Conversion after a penalty try"
        />
        <SwitchEntry
          control={control}
          name="rules.suddenDeath"
          testID="rule-sudden-death"
          label="Sudden death"
          note="The first score in extra time wins"
        />
      </RuleGroup>
      <RuleGroup title="Team size">
        <NumberEntry
          control={control}
          name="rules.onField"
          testID="rule-on-field"
          label="Players on the field"
          note="Fewer in the younger age grades"
        />
        <NumberEntry
          control={control}
          name="rules.squadSize"
          deps="rules.onField"
          testID="rule-squad"
          label="Squad"
          note="Starters and bench"
        />
        <NumberEntry
          control={control}
          name="rules.subLimit"
          testID="rule-subs"
          label="Substitutions"
          note="0 for rolling subs"
        />
      </RuleGroup>
      <RuleGroup title="Cards">
        <NumberEntry
          control={control}
          name="rules.sinBinMin"
          testID="rule-sin-bin"
          label="Sin bin"
          note="Shorter in age grades. 0 counts up until Return."
          unit="min"
        />
        <RedCard control={control} />
      </RuleGroup>
      <Assessment control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: SPACE.sm },
  scores: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  score: { flexGrow: 1, flexBasis: '30%' },
});
