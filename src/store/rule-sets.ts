import * as v from 'valibot';

import { withoutRuleSet, withRuleSet, type RuleSet } from '@/lib/setup/rule-sets';

import { createRecordStore } from './record-store';
import { ruleSetSchema } from './schemas';

const ruleSets = createRecordStore<RuleSet[]>({
  key: 'rule-sets',
  version: 1,
  schema: v.array(ruleSetSchema),
  initial: [],
});

export const useRuleSets = ruleSets.useRecord;
export const loadRuleSets = ruleSets.load;

export function saveRuleSet(set: RuleSet): void {
  ruleSets.change((sets) => withRuleSet(sets, set));
}

export function deleteRuleSet(name: string): void {
  ruleSets.change((sets) => withoutRuleSet(sets, name));
}
