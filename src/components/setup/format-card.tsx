import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Pills } from '@/components/ui/pills';
import { Column, Row } from '@/components/ui/stack';
import { FORMAT_IDS, FORMATS, type Format, type Rules } from '@/constants/formats';
import { formatValues } from '@/lib/setup/match-form';
import { sameRules, withUnionValues } from '@/lib/setup/rule-sets';
import { saveRuleSet, useRuleSets } from '@/store/rule-sets';
import { useSettings } from '@/store/settings';

import { RulesLine } from './rules-line';
import { RulesSheet } from './rules-sheet';
import { fillIn, type SetupForm } from './use-setup-form';

const CHOICES = FORMAT_IDS.map((value) => ({
  value,
  label: FORMATS[value].label,
  testID: `format-${value}`,
}));

export function FormatCard({ form }: { form: SetupForm }): ReactNode {
  const [format, rules] = useWatch({ control: form.control, name: ['format', 'rules'] });
  const [editing, setEditing] = useState(false);
  const settings = useSettings();
  const sets = useRuleSets();
  const adopt = (next: Format, nextRules: Rules): void =>
    fillIn(form, { ...formatValues(format, next, settings), rules: nextRules });
  return (
    <Card title="Format">
      <Pills
        label="Format"
        choices={CHOICES}
        value={format}
        onChange={(next) => next !== format && adopt(next, FORMATS[next].rules)}
      />
      {sets.length > 0 && (
        <Pills
          label="Saved rules"
          choices={sets.map(({ name }, value) => ({ value, label: name, testID: 'rule-set' }))}
          value={sets.findIndex((set) => set.format === format && sameRules(set.rules, rules))}
          onChange={(index) => sets[index] && adopt(sets[index].format, sets[index].rules)}
        />
      )}
      <Row gap={0}>
        <Column grow>
          <RulesLine format={format} rules={rules} />
        </Column>
        {!editing && !sameRules(rules, withUnionValues(rules)) && (
          <Button
            testID="union-values"
            preset="link"
            label="Union values"
            onPress={() => adopt(format, withUnionValues(rules))}
          />
        )}
        <Button
          testID="change-rules"
          preset="link"
          label="Change"
          onPress={() => {
            Keyboard.dismiss();
            setEditing(true);
          }}
        />
      </Row>
      {editing && (
        <RulesSheet
          format={format}
          rules={rules}
          onClose={() => setEditing(false)}
          onDone={(set) => {
            if (set.name) saveRuleSet(set);
            adopt(set.format, set.rules);
            setEditing(false);
          }}
        />
      )}
    </Card>
  );
}
