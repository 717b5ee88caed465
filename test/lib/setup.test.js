import * as v from 'valibot';

import { FORMAT_IDS, FORMATS } from '@/constants/formats';
import { KIT_IDS } from '@/constants/tokens';
import { blankValues, changedValues, formatValues, kitValues, setupSchema } from '@/lib/setup/match-form';
import { ruleTerms, sameRules, withRuleSet } from '@/lib/setup/rule-sets';
import { rulesFormSchema, rulesValues } from '@/lib/setup/rules-form';

import { setupOf } from '../fixtures/match';

const SETTINGS = { clockMode: 'up', durationMin: 80, etHalfMin: 10 };
const NAMED = { ...blankValues(SETTINGS), homeName: ' Harbour RFC ', awayName: 'Old Millians' };

const parse = (typed) => v.safeParse(setupSchema(10), { ...NAMED, ...typed });
const refused = (typed) => parse(typed).issues?.map(v.getDotPath) ?? [];

test('the form gives a trimmed setup, whatever is in a field that is switched off', () => {
  expect(parse({ etHalfMin: 'x', venue: ' ' }).output).toEqual(setupOf());
});

test.each(['', '0', '121', '7.5', '-5', '1e1', '0x10', 'ten'])('a length of "%s" is refused', (text) => {
  expect(refused({ durationMin: text, etEnabled: true, etHalfMin: text })).toEqual([
    'durationMin',
    'etHalfMin',
  ]);
});

test('the limits themselves are allowed, and an emoji is one character', () => {
  expect(refused({ durationMin: '1', etEnabled: true, etHalfMin: '20', homeName: 'A' })).toEqual([]);
  expect(refused({ durationMin: '120', etEnabled: true, etHalfMin: '1', homeName: '🏉'.repeat(30) })).toEqual(
    [],
  );
});

test('names that only look different are the same', () => {
  expect(refused({ homeName: 'Ngāti  Porou', awayName: 'NGA\u0304TI POROU ' })).toEqual(['awayName']);
});

test('defaults follow Settings, and a draft holds only what was changed', () => {
  expect(blankValues({ clockMode: 'down', durationMin: 50, etHalfMin: 5 })).toMatchObject({
    clockMode: 'down',
    durationMin: '50',
    customDuration: true,
    etHalfMin: '5',
  });
  expect(Object.keys(changedValues(NAMED, blankValues(SETTINGS)))).toEqual(['homeName', 'awayName']);
});

test('a chosen duration outlives a move between 15s and league', () => {
  expect(formatValues('union15', 'league', SETTINGS)).toEqual({ format: 'league' });
  expect(formatValues('sevens', 'league', { ...SETTINGS, durationMin: 70 }).durationMin).toBe('70');
});

test.each(['home', 'away'])('no %s kit leaves the teams in one colour', (team) => {
  for (const kit of KIT_IDS) {
    const kits = kitValues(NAMED, team, kit);
    expect(kits[`${team}Kit`]).toBe(kit);
    expect(kits.homeKit).not.toBe(kits.awayKit);
  }
});

test.each(FORMAT_IDS)('the %s rules pass through their form unchanged', (format) => {
  const { rules } = FORMATS[format];
  expect(v.parse(rulesFormSchema, rulesValues(format, rules))).toEqual({ name: '', format, rules });
});

test('a change to any one rule shows in the rules line', () => {
  const { rules } = FORMATS.union15;
  const other = (value) => ({ number: value + 1, boolean: !value, string: 'realTime' })[typeof value];
  const variants = (values) =>
    Object.entries(values).flatMap(([key, value]) =>
      (typeof value === 'object' ? variants(value) : [other(value)]).map((next) => ({
        ...values,
        [key]: next,
      })),
    );
  const usual = ruleTerms('union15', rules);
  expect(usual).toEqual(['Try 5', 'Con 2', 'Pen 3', 'Drop 3', 'Sin bin 10 min']);
  for (const changed of variants(rules)) {
    expect(sameRules(rules, changed)).toBe(false);
    expect(ruleTerms('union15', changed)).not.toEqual(usual);
  }
});

test('a rule set replaces its namesake', () => {
  const sets = ['U14', 'Tens', 'u14']
    .map((name) => ({ name }))
    .reduce((all, set) => withRuleSet(all, set), []);
  expect(sets).toEqual([{ name: 'Tens' }, { name: 'u14' }]);
});
