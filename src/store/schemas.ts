import * as v from 'valibot';

import { FORMAT_IDS, HIA_MODES, type Rules, SCORE_TYPES } from '@/constants/formats';
import { KIT_IDS } from '@/constants/tokens';
import type { MatchRow } from '@/lib/history/row';
import {
  CLOCK_MODES,
  EVENT_TYPES,
  type Match,
  type MatchEvent,
  type MatchSetup,
  PERIODS,
  type Player,
  type ShareMark,
  type SheetRow,
  STATUSES,
  SUB_REASONS,
  TEAMS,
} from '@/lib/match/types';
import type { RuleSet } from '@/lib/setup/rule-sets';
import { CHANNELS, FIRST_CHOICE, SHARE_FORMATS, SHARE_SCOPES } from '@/lib/share/choices';

// These check shape, not range: a form's limits may change, and a saved match must still open.

/** Reading drops a field that has no schema, so the compiler asks for each one, optional or not. */
type Fields<T> = { [K in keyof Required<T>]: v.GenericSchema<unknown, T[K]> };

const instant = v.pipe(v.string(), v.isoTimestamp());

const rulesSchema = v.object({
  points: v.object(v.entriesFromList(SCORE_TYPES, v.number())),
  longRangePoints: v.number(),
  convertPenaltyTry: v.boolean(),
  squadSize: v.number(),
  onField: v.number(),
  sinBinMin: v.number(),
  subLimit: v.number(),
  hiaMin: v.number(),
  hiaMode: v.picklist(HIA_MODES),
  redReplacementMin: v.number(),
  suddenDeath: v.boolean(),
} satisfies Fields<Rules>);

const setupFields = {
  homeName: v.string(),
  awayName: v.string(),
  homeKit: v.picklist(KIT_IDS),
  awayKit: v.picklist(KIT_IDS),
  venue: v.optional(v.string()),
  format: v.picklist(FORMAT_IDS),
  rules: rulesSchema,
  durationMin: v.number(),
  clockMode: v.picklist(CLOCK_MODES),
  etEnabled: v.boolean(),
  etHalfMin: v.number(),
} satisfies Fields<MatchSetup>;

export const eventSchema = v.object({
  id: v.string(),
  matchId: v.string(),
  seq: v.number(),
  type: v.picklist(EVENT_TYPES),
  team: v.optional(v.picklist(TEAMS)),
  period: v.picklist(PERIODS),
  clockMs: v.number(),
  playerNumber: v.optional(v.number()),
  numberOn: v.optional(v.number()),
  reason: v.optional(v.picklist(SUB_REASONS)),
  longRange: v.optional(v.boolean()),
  points: v.number(),
  timerShiftMs: v.optional(v.number()),
  timerDismissed: v.optional(v.boolean()),
  endsEventId: v.optional(v.string()),
  clockWasRunning: v.optional(v.boolean()),
  createdAt: instant,
} satisfies Fields<MatchEvent>);

const shareMarkSchema = v.object({
  at: instant,
  nextSeq: v.number(),
  events: v.array(
    v.pick(eventSchema, ['seq', 'type', 'team', 'period', 'clockMs', 'playerNumber', 'longRange', 'points']),
  ),
} satisfies Fields<ShareMark>);

export const matchSchema = v.object({
  ...setupFields,
  id: v.string(),
  status: v.picklist(STATUSES),
  abandoned: v.boolean(),
  period: v.picklist(PERIODS),
  periodElapsedMs: v.number(),
  clockRunning: v.boolean(),
  clockStartedAt: v.optional(instant),
  clockStoppedAt: v.optional(instant),
  nextSeq: v.number(),
  lastSharedAt: v.optional(instant),
  shareMarks: v.optional(v.array(shareMarkSchema)),
  edits: v.optional(v.record(v.string(), v.number())),
  createdAt: instant,
  updatedAt: instant,
} satisfies Fields<Match>);

export const sheetRowSchema = v.object({
  number: v.number(),
  name: v.optional(v.string()),
  starter: v.optional(v.boolean()),
} satisfies Fields<SheetRow>);

export const playerSchema = v.object({
  ...sheetRowSchema.entries,
  id: v.string(),
  matchId: v.string(),
  team: v.picklist(TEAMS),
} satisfies Fields<Player>);

export const rowSchema = v.object({
  ...v.pick(matchSchema, [
    'id',
    'homeName',
    'awayName',
    'homeKit',
    'awayKit',
    'venue',
    'format',
    'status',
    'abandoned',
    'period',
    'createdAt',
    'updatedAt',
  ]).entries,
  score: v.object(v.entriesFromList(TEAMS, v.number())),
} satisfies Fields<MatchRow>);

export const ruleSetSchema = v.object({
  name: v.string(),
  format: v.picklist(FORMAT_IDS),
  rules: rulesSchema,
} satisfies Fields<RuleSet>);

export const settingsSchema = v.object({
  theme: v.picklist(['system', 'light', 'dark']),
  clockMode: v.picklist(CLOCK_MODES),
  durationMin: v.number(),
  etHalfMin: v.number(),
  vibration: v.boolean(),
  /** The last choices on the Share screen. */
  share: v.optional(
    v.object({
      format: v.picklist(SHARE_FORMATS),
      scope: v.picklist(SHARE_SCOPES),
      channel: v.picklist(CHANNELS),
    }),
    FIRST_CHOICE,
  ),
});
