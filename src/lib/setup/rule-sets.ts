import { FORMATS, SCORE_TYPES, UNION_VALUES, type Format, type Rules } from '@/constants/formats';

import { counted } from '../numbers';
import { sameName } from '../names';

export interface RuleSet {
  name: string;
  format: Format;
  rules: Rules;
}

export function sameRules(a: Rules, b: Rules): boolean {
  return (Object.keys(a) as (keyof Rules)[]).every((rule) =>
    rule === 'points' ? SCORE_TYPES.every((type) => a.points[type] === b.points[type]) : a[rule] === b[rule],
  );
}

export function withUnionValues(rules: Rules): Rules {
  return { ...rules, ...UNION_VALUES };
}

export function withoutRuleSet(sets: readonly RuleSet[], name: string): RuleSet[] {
  return sets.filter((set) => !sameName(set.name, name));
}

/** In name order. It takes the place of a set with the same name. */
export function withRuleSet(sets: readonly RuleSet[], set: RuleSet): RuleSet[] {
  return [...withoutRuleSet(sets, set.name), set].sort((a, b) => a.name.localeCompare(b.name));
}

function mainTerms({ points, sinBinMin }: Rules): string[] {
  const scores = { Try: points.try, Con: points.conversion, Pen: points.penalty, Drop: points.dropGoal };
  return [
    ...Object.entries(scores).flatMap(([label, worth]) => (worth > 0 ? `${label} ${worth}` : [])),
    sinBinMin > 0 ? `Sin bin ${sinBinMin} min` : 'Sin bin until Return',
  ];
}

function furtherTerms(rules: Rules): string[] {
  const assessment = {
    matchClock: `HIA ${rules.hiaMin} min`,
    realTime: `HIA ${rules.hiaMin} min real time`,
    removal: 'HIA off for good',
  };
  return [
    rules.points.penaltyTry > 0
      ? `Pen try ${rules.points.penaltyTry}${rules.convertPenaltyTry ? ' + con' : ''}`
      : 'No pen try',
    rules.longRangePoints > 0 ? `Long drop ${rules.longRangePoints}` : 'No long drop',
    `${rules.onField} a side`,
    `Squad ${rules.squadSize}`,
    rules.subLimit > 0 ? counted(rules.subLimit, 'sub') : 'Rolling subs',
    assessment[rules.hiaMode],
    rules.redReplacementMin > 0 ? `${rules.redReplacementMin}-min red` : 'Full red',
    rules.suddenDeath ? 'Sudden death' : 'Full extra time',
  ];
}

/** "Try 5", "Con 2" … "Sin bin 10 min", then whatever else differs from the format's own rules. */
export function ruleTerms(format: Format, rules: Rules): string[] {
  const usual = furtherTerms(FORMATS[format].rules);
  return [...mainTerms(rules), ...furtherTerms(rules).filter((term) => !usual.includes(term))];
}
