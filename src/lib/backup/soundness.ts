import { MAX_EVENTS, MAX_NUMBER } from '@/constants/limits';

import { compareEvents, eventIdOf } from '../match/document';
import { EVENT_KINDS } from '../match/event-types';
import { isShirtNumber, sheetsOf } from '../match/sheets';
import { PERIODS, type Match, type MatchDoc, type Player, type SharedEvent } from '../match/types';
import type { RuleSet } from '../setup/rule-sets';

/*
 * A file can hold anything of the right shape. These bounds are far wider than any form's, and keep out
 * only what would hang or break a screen: a squad of a billion, a date that is none, two events with one id.
 */

const MAX_TEXT = 1000;
const MAX_SETTING = 1000;
const MAX_COUNT = 1e9;
/** About 300 years: a phone whose clock was reset to 1970 still makes a sound match. */
const MAX_SPAN_MS = 1e13;
/** A period's start and end are logged even in a full match. */
const MAX_LOG = MAX_EVENTS + 2 * PERIODS.length;
const ID = /^[\w-]{1,40}(~\d{1,6})?$/;

const isText = (text = ''): boolean => text.length <= MAX_TEXT;
const isSetting = (value: number): boolean => value >= 0 && value <= MAX_SETTING;
const isCount = (value: number): boolean => Number.isInteger(value) && value >= 0 && value <= MAX_COUNT;
const isSpan = (ms = 0): boolean => Math.abs(ms) <= MAX_SPAN_MS;
const isInstant = (text?: string): boolean => text === undefined || isSpan(Date.parse(text));
const isShirt = (number?: number): boolean => number === undefined || isShirtNumber(number);

function soundRules({ points, ...rest }: Match['rules']): boolean {
  const numbers = Object.values({ ...rest, ...points }).filter((value) => typeof value === 'number');
  return numbers.every(isSetting) && isCount(rest.squadSize) && rest.squadSize <= MAX_NUMBER;
}

export function areSoundLengths({
  durationMin,
  etHalfMin,
}: Pick<Match, 'durationMin' | 'etHalfMin'>): boolean {
  return durationMin > 0 && isSetting(durationMin) && isSetting(etHalfMin);
}

function soundEntry({ seq, type, team, clockMs, playerNumber, points }: SharedEvent): boolean {
  const automatic = EVENT_KINDS[type].group === 'period';
  return automatic === !team && isCount(seq) && isSpan(clockMs) && isShirt(playerNumber) && isSetting(points);
}

function soundHeader(match: Match): boolean {
  const { id, createdAt, updatedAt, clockStartedAt, clockStoppedAt, lastSharedAt, shareMarks = [] } = match;
  return (
    ID.test(id) &&
    !(id in Object.prototype) &&
    [match.homeName, match.awayName, match.venue].every(isText) &&
    [createdAt, updatedAt, clockStartedAt, clockStoppedAt, lastSharedAt].every(isInstant) &&
    [match.nextSeq, ...Object.values(match.edits ?? {})].every(isCount) &&
    shareMarks.every(
      ({ at, nextSeq, events }) => isInstant(at) && isCount(nextSeq) && events.every(soundEntry),
    ) &&
    isSpan(match.periodElapsedMs) &&
    areSoundLengths(match) &&
    soundRules(match.rules)
  );
}

function soundSheet(sheet: readonly Player[]): boolean {
  return sheet.every(
    ({ number, name }, index) => isShirt(number) && isText(name) && number > (sheet[index - 1]?.number ?? 0),
  );
}

function soundLog({ match, events }: MatchDoc): boolean {
  return (
    events.length <= MAX_LOG &&
    new Set(events.map((event) => event.seq)).size === events.length &&
    events.every(
      (event, index) =>
        soundEntry(event) &&
        event.seq < match.nextSeq &&
        event.matchId === match.id &&
        event.id === eventIdOf(match.id, event.seq) &&
        isShirt(event.numberOn) &&
        isSpan(event.timerShiftMs) &&
        isInstant(event.createdAt) &&
        compareEvents(events[index - 1] ?? event, event) <= 0,
    )
  );
}

export function isSoundMatch(doc: MatchDoc): boolean {
  return soundHeader(doc.match) && Object.values(sheetsOf(doc)).every(soundSheet) && soundLog(doc);
}

export function isSoundRuleSet({ name, rules }: RuleSet): boolean {
  return isText(name) && soundRules(rules);
}
