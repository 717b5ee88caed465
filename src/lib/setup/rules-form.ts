import * as v from 'valibot';

import { FORMAT_IDS, HIA_MODES, SCORE_TYPES, type Format, type Rules } from '@/constants/formats';
import { MAX_NUMBER, MAX_RULE_SET_NAME } from '@/constants/limits';

import { typedNumber, typedText } from './inputs';

const MAX_POINTS = 20;
const MAX_TIMER_MIN = 60;

/** Gives a rule set, whose name is empty unless it is to be saved. */
export const rulesFormSchema = v.object({
  name: typedText(MAX_RULE_SET_NAME),
  format: v.picklist(FORMAT_IDS),
  rules: v.pipe(
    v.object({
      points: v.object({
        ...v.entriesFromList(SCORE_TYPES, typedNumber(0, MAX_POINTS)),
        try: typedNumber(1, MAX_POINTS),
      }),
      longRangePoints: typedNumber(0, MAX_POINTS),
      convertPenaltyTry: v.boolean(),
      squadSize: typedNumber(1, MAX_NUMBER),
      onField: typedNumber(1, MAX_NUMBER),
      sinBinMin: typedNumber(0, MAX_TIMER_MIN),
      subLimit: typedNumber(0, MAX_NUMBER),
      hiaMin: typedNumber(1, MAX_TIMER_MIN),
      hiaMode: v.picklist(HIA_MODES),
      redReplacementMin: typedNumber(0, MAX_TIMER_MIN),
      suddenDeath: v.boolean(),
    } satisfies Record<keyof Rules, unknown>),
    v.forward(
      v.partialCheck(
        [['squadSize'], ['onField']],
        ({ squadSize, onField }) => onField <= squadSize,
        'No more than the squad can be on the field',
      ),
      ['onField'],
    ),
  ),
});

export type RulesValues = v.InferInput<typeof rulesFormSchema>;

export function rulesValues(format: Format, rules: Rules): RulesValues {
  const typed = JSON.stringify(rules, (_, value) => (typeof value === 'number' ? String(value) : value));
  return { name: '', format, rules: JSON.parse(typed) };
}
