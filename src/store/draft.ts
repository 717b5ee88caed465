import * as v from 'valibot';

import { blankSheet } from '@/lib/match/sheets';
import { TEAMS, type MatchSetup, type Team } from '@/lib/match/types';
import { blankValues, changedValues, type SetupValues } from '@/lib/setup/match-form';
import { fitSheet, fitSheets, type SizedSheets } from '@/lib/sheet/fit';
import type { Squad } from '@/lib/sheet/squads';

import { addMatch } from './matches';
import { createRecordStore } from './record-store';
import { matchSchema, sheetRowSchema } from './schemas';
import { useSettings } from './settings';

/** A match that is being set up. It is saved as it is typed, so a kill loses nothing. */
interface Draft {
  changes: Partial<SetupValues>;
  sheets?: SizedSheets;
}

const EMPTY: Draft = { changes: {} };

const draft = createRecordStore<Draft>({
  key: 'draft',
  version: 1,
  schema: v.object({
    changes: v.partial(
      v.object({
        ...v.pick(matchSchema, ['homeKit', 'awayKit', 'format', 'rules', 'clockMode', 'etEnabled']).entries,
        ...v.entriesFromList(['homeName', 'awayName', 'venue', 'durationMin', 'etHalfMin'], v.string()),
        customDuration: v.boolean(),
      } satisfies Record<keyof SetupValues, unknown>),
    ),
    sheets: v.optional(
      v.object({
        ...v.entriesFromList(TEAMS, v.array(sheetRowSchema)),
        squadSize: v.number(),
        onField: v.number(),
      }),
    ),
  }),
  initial: EMPTY,
});

export const useDraft = draft.useRecord;
export const loadDraft = draft.load;

export function draftValues(): SetupValues {
  return { ...blankValues(useSettings.getState()), ...useDraft.getState().changes };
}

export function draftSheets(): SizedSheets | undefined {
  return useDraft.getState().sheets;
}

export function keepDraftValues(values: SetupValues): void {
  const changes = changedValues(values, blankValues(useSettings.getState()));
  draft.change((current) => ({ ...current, changes }));
}

export function keepDraftSheets(sheets: SizedSheets | undefined): void {
  draft.change((current) => ({ ...current, sheets }));
}

/** Puts a past match's sheet, or with none a blank one, in place of one team's. */
export function keepDraftSquad(team: Team, squad: Squad | undefined): void {
  const { squadSize, onField } = draftValues().rules;
  const sizes = { squadSize, onField };
  const rows = squad ? fitSheet(squad.rows, squad, sizes) : blankSheet(squadSize);
  keepDraftSheets({ ...fitSheets(draftSheets(), sizes), ...sizes, [team]: rows });
}

export function clearDraft(): void {
  draft.change(() => EMPTY);
}

/** Turns the draft into a match, and gives its id. */
export function startDraft(setup: MatchSetup): string {
  const id = addMatch(setup, fitSheets(draftSheets(), setup.rules));
  clearDraft();
  return id;
}
