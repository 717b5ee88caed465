import * as v from 'valibot';

import { FORMAT_IDS } from '@/constants/formats';
import { withoutRuleSet, withRuleSet, type RuleSet } from '@/lib/setup/rule-sets';

import { createRecordStore } from './record-store';
import { rulesSchema } from './schemas';

const ruleSets = createRecordStore<RuleSet[]>({
  key: 'rule-sets',
  version: 1,
  schema: v.array(v.object({ name: v.string(), format: v.picklist(FORMAT_IDS), rules: rulesSchema })),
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
