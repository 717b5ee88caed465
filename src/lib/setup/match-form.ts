import * as v from 'valibot';

import { FORMAT_IDS, FORMATS, type Format, type Rules } from '@/constants/formats';
import { MAX_DURATION_MIN, MAX_ET_HALF_MIN, MAX_TEAM_NAME, MAX_VENUE } from '@/constants/limits';
import { KIT_IDS, type KitId } from '@/constants/tokens';

import { minutesRule, USUAL_DURATIONS } from '../clock-choices';
import { withMatch } from '../match/document';
import { otherTeam } from '../match/sheets';
import { CLOCK_MODES, type Command, type MatchSetup, type Team } from '../match/types';
import { teamKit } from '../match/wording';
import { sameName } from '../names';
import { isWholeNumber, typedNumber, typedText } from './inputs';

/** A match's setup as it is typed. */
export interface SetupValues extends Omit<MatchSetup, 'venue' | 'durationMin' | 'etHalfMin'> {
  venue: string;
  durationMin: string;
  customDuration: boolean;
  etHalfMin: string;
}

export type ClockDefaults = Pick<MatchSetup, 'clockMode' | 'durationMin' | 'etHalfMin'>;
type Kits = Pick<MatchSetup, 'homeKit' | 'awayKit'>;

function typedName(team: Team): v.GenericSchema<string, string> {
  return v.pipe(typedText(MAX_TEAM_NAME), v.nonEmpty(`The ${team} team’s name is required`));
}

/** Minutes of extra time are checked only while it is on; otherwise a bad entry gives way to `etHalfMin`. */
export function setupSchema(etHalfMin: number): v.GenericSchema<SetupValues, MatchSetup> {
  const isEtLength = (text: string): boolean => isWholeNumber(text, 1, MAX_ET_HALF_MIN);
  return v.pipe(
    v.object({
      homeName: typedName('home'),
      awayName: typedName('away'),
      homeKit: v.picklist(KIT_IDS),
      awayKit: v.picklist(KIT_IDS),
      venue: typedText(MAX_VENUE),
      format: v.picklist(FORMAT_IDS),
      // Checked by the form that edits them.
      rules: v.custom<Rules>(() => true),
      durationMin: typedNumber(1, MAX_DURATION_MIN, minutesRule(MAX_DURATION_MIN)),
      customDuration: v.boolean(),
      clockMode: v.picklist(CLOCK_MODES),
      etEnabled: v.boolean(),
      etHalfMin: v.string(),
    }),
    v.forward(
      v.partialCheck(
        [['homeName'], ['awayName']],
        (typed) => !sameName(typed.homeName, typed.awayName),
        'The two teams need different names',
      ),
      ['awayName'],
    ),
    v.forward(
      v.partialCheck(
        [['etEnabled'], ['etHalfMin']],
        (typed) => !typed.etEnabled || isEtLength(typed.etHalfMin),
        minutesRule(MAX_ET_HALF_MIN),
      ),
      ['etHalfMin'],
    ),
    v.transform(({ customDuration: _custom, ...typed }) => ({
      ...typed,
      venue: typed.venue || undefined,
      etHalfMin: isEtLength(typed.etHalfMin) ? Number(typed.etHalfMin) : etHalfMin,
    })),
  );
}

export function durationValues(minutes: number): Pick<SetupValues, 'durationMin' | 'customDuration'> {
  return { durationMin: String(minutes), customDuration: !USUAL_DURATIONS.includes(minutes) };
}

export function valuesOf(setup: MatchSetup): SetupValues {
  const { homeName, awayName, homeKit, awayKit, venue = '', format, rules, clockMode, etEnabled } = setup;
  const lengths = { ...durationValues(setup.durationMin), etHalfMin: String(setup.etHalfMin) };
  return { homeName, awayName, homeKit, awayKit, venue, format, rules, clockMode, etEnabled, ...lengths };
}

export function blankValues(defaults: ClockDefaults): SetupValues {
  return valuesOf({
    ...defaults,
    homeName: '',
    awayName: '',
    homeKit: 'green',
    awayKit: 'navy',
    format: 'union15',
    rules: FORMATS.union15.rules,
    etEnabled: false,
  });
}

/** What the scorer has changed, so that the rest of a draft goes on following Settings. */
export function changedValues(values: SetupValues, from: SetupValues): Partial<SetupValues> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(from[name as keyof SetupValues]),
    ),
  );
}

/** A format brings its length. Between two of one length, the chosen duration stands. */
export function formatValues(from: Format, format: Format, defaults: ClockDefaults): Partial<SetupValues> {
  const { durationMin } = FORMATS[format];
  if (durationMin === FORMATS[from].durationMin) return { format };
  return { format, ...durationValues(durationMin ?? defaults.durationMin) };
}

/** Taking the other team's colour swaps the two, so they never match. */
export function kitValues(kits: Kits, team: Team, kit: KitId): Kits {
  const theirs = teamKit(kits, otherTeam(team));
  const other = theirs === kit ? teamKit(kits, team) : theirs;
  return team === 'home' ? { homeKit: kit, awayKit: other } : { homeKit: other, awayKit: kit };
}

/** Corrects a match's details. Its format and rules stay, since its events were scored under them. */
export function correctDetails({ format: _format, rules: _rules, ...details }: MatchSetup): Command {
  return (doc) => withMatch(doc, details);
}
