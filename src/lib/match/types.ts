import { SCORE_TYPES, STAT_TYPES, type Format, type Rules } from '@/constants/formats';
import type { KitId } from '@/constants/tokens';

export const TEAMS = ['home', 'away'] as const;
export const PERIODS = ['h1', 'h2', 'et1', 'et2'] as const;
export const CLOCK_MODES = ['up', 'down'] as const;
export const STATUSES = ['setup', 'live', 'halfTime', 'fullTime', 'etBreak', 'finished'] as const;
export const SUB_REASONS = ['tactical', 'injury', 'blood', 'hia', 'swapBack'] as const;
export const TIMER_KINDS = ['sinBin', 'hia', 'blood', 'redCard'] as const;
export const TIMER_STATES = ['running', 'paused', 'expired', 'cleared'] as const;
export const EVENT_TYPES = [
  ...SCORE_TYPES,
  'kickMissed',
  'yellow',
  'red',
  'binReturn',
  'hia',
  'hiaReturn',
  'hiaOut',
  'sub',
  ...STAT_TYPES,
  'periodStart',
  'halfTime',
  'fullTime',
] as const;

export type Team = (typeof TEAMS)[number];
export type Period = (typeof PERIODS)[number];
export type ClockMode = (typeof CLOCK_MODES)[number];
export type Status = (typeof STATUSES)[number];
export type SubReason = (typeof SUB_REASONS)[number];
export type TimerKind = (typeof TIMER_KINDS)[number];
export type TimerState = (typeof TIMER_STATES)[number];
export type EventType = (typeof EVENT_TYPES)[number];

export type PerTeam<T> = Record<Team, T>;
export type Score = PerTeam<number>;

/** A point in a match. `clockMs` is time within the period, whichever way the clock is shown. */
export interface Moment {
  period: Period;
  clockMs: number;
}

/** What the scorer chooses before kick-off. */
export interface MatchSetup {
  homeName: string;
  awayName: string;
  homeKit: KitId;
  awayKit: KitId;
  venue?: string;
  format: Format;
  rules: Rules;
  durationMin: number;
  clockMode: ClockMode;
  etEnabled: boolean;
  etHalfMin: number;
}

/** Every `…At` field is an ISO instant. */
export interface Match extends MatchSetup {
  id: string;
  /** `fullTime` is a match that is over but still open: extra time is on offer, or it was reopened. */
  status: Status;
  abandoned: boolean;
  period: Period;
  /** Time run in this period before `clockStartedAt`. */
  periodElapsedMs: number;
  clockRunning: boolean;
  clockStartedAt?: string;
  /** When the pause or the break began. */
  clockStoppedAt?: string;
  /** Only ever grows, so a seq is never reused. */
  nextSeq: number;
  lastSharedAt?: string;
  /** What the last share held, and the one before it. */
  shareMarks?: ShareMark[];
  /** How many changes each sitting has made: see `compareCopies`. */
  edits?: Record<string, number>;
  createdAt: string;
  updatedAt: string;
}

/** One line of a team sheet. */
export interface SheetRow {
  number: number;
  name?: string;
  /** True starts, false is on the bench; unmarked rows fill the team from the lowest number up. */
  starter?: boolean;
}

export interface Player extends SheetRow {
  id: string;
  matchId: string;
  team: Team;
}

export interface MatchEvent extends Moment {
  id: string;
  matchId: string;
  seq: number;
  type: EventType;
  /** Absent on automatic events only. */
  team?: Team;
  /** On a substitution, the player going off. */
  playerNumber?: number;
  numberOn?: number;
  reason?: SubReason;
  longRange?: boolean;
  points: number;
  /** Time added to, or taken from, the timer that this event starts. */
  timerShiftMs?: number;
  /** The scorer has put away the chip of the timer that this event starts. */
  timerDismissed?: boolean;
  /** On a return or an assessment's outcome, the event whose timer it ends. */
  endsEventId?: string;
  /** On the end of a period, so that Resume can put the clock back as it was. */
  clockWasRunning?: boolean;
  createdAt: string;
}

/** A score or a card as it was shared, kept so that a later change can be sent as a correction. */
export type SharedEvent = Pick<
  MatchEvent,
  'seq' | 'type' | 'team' | 'period' | 'clockMs' | 'playerNumber' | 'longRange' | 'points'
>;

export interface ShareMark {
  at: string;
  /** Events from this seq on came after the preview. */
  nextSeq: number;
  events: SharedEvent[];
}

export interface Timer {
  id: string;
  eventId: string;
  kind: TimerKind;
  /** 0 for a sin-bin that counts up until Return. */
  durationMs: number;
  remainingMs: number;
  state: TimerState;
}

/** A match is its rules, its clock, its sheets and its log. Everything else is derived. Never mutated. */
export interface MatchDoc {
  match: Match;
  /** Each team's rows are in number order. */
  players: readonly Player[];
  /** Kept in log order: see `compareEvents`. */
  events: readonly MatchEvent[];
}

/** A change to a match. `now` is in epoch milliseconds. Returns the same document when nothing changes. */
export type Command = (doc: MatchDoc, now: number) => MatchDoc;
