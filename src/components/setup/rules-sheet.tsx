import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { FORMATS, type Format, type Rules } from '@/constants/formats';
import { sameName } from '@/lib/names';
import { withUnionValues, type RuleSet } from '@/lib/setup/rule-sets';
import { rulesFormSchema, rulesValues, type RulesValues } from '@/lib/setup/rules-form';
import { useRuleSets } from '@/store/rule-sets';

import { TextEntry } from './form-fields';
import { RuleFields, RuleGroup } from './rule-fields';
import { SavedRuleSet } from './saved-rule-set';

interface RulesSheetProps {
  format: Format;
  rules: Rules;
  onDone: (set: RuleSet) => void;
  onClose: () => void;
}

export function RulesSheet({ format: opened, rules, onDone, onClose }: RulesSheetProps): ReactNode {
  const sets = useRuleSets();
  const { control, getValues, handleSubmit, reset } = useForm<RulesValues, unknown, RuleSet>({
    defaultValues: rulesValues(opened, rules),
    resolver: valibotResolver(rulesFormSchema),
    criteriaMode: 'all',
  });
  const [name, format] = useWatch({ control, name: ['name', 'format'] });
  const replaced = sets.find((set) => sameName(set.name, name));
  const show = (values: RulesValues): void => reset({ ...values, name }, { keepFieldsRef: true });
  const showUnionValues = (): void => {
    const { points, longRangePoints, convertPenaltyTry } = rulesValues(format, withUnionValues(rules)).rules;
    show({ name, format, rules: { ...getValues('rules'), points, longRangePoints, convertPenaltyTry } });
  };
  return (
    <Sheet
      tall
      title="Rules"
      note={FORMATS[format].label}
      onClose={onClose}
      footer={
        <Button
          testID="confirm"
          label={name.trim() ? 'Save and use these rules' : 'Use these rules'}
          onPress={() => void handleSubmit(onDone)()}
        />
      }
    >
      <Row gap={6}>
        <Button
          small
          grow
          preset="quiet"
          testID="standard-rules"
          label={`Standard ${FORMATS[format].label}`}
          onPress={() => show(rulesValues(format, FORMATS[format].rules))}
        />
        <Button
          small
          grow
          preset="quiet"
          testID="union-values"
          label="Union values"
          onPress={showUnionValues}
        />
      </Row>
      {sets.map((set) => (
        <SavedRuleSet key={set.name} set={set} onPick={() => show(rulesValues(set.format, set.rules))} />
      ))}
      <RuleFields control={control} />
      <RuleGroup title="Keep for next time">
        <TextEntry
          control={control}
          name="name"
          testID="rule-set-name"
          label="Name for these rules"
          prefix="Name"
          placeholder="Such as Under 14s"
        />
        <Txt variant="caption" tone={replaced ? 'warn' : 'soft'}>
          {replaced
            ? `This replaces the saved “${replaced.name}”.`
            : 'Named rules are one tap away on New Match.'}
        </Txt>
      </RuleGroup>
    </Sheet>
  );
}
