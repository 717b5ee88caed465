import { momentAt } from '../match/clock';
import { EVENT_KINDS } from '../match/event-types';
import { minuteText } from '../match/periods';
import { runningScore, type ScoredEvent } from '../match/score';
import type { MatchDoc, MatchEvent, ShareMark } from '../match/types';
import { eventLabel, scoreText, statusText } from '../match/wording';
import { eventLine } from '../report/event-line';
import { withoutHealthData } from '../report/privacy';
import type { ShareScope } from './choices';
import { newsSince, type Correction } from './marks';

export const NOTHING_NEW = 'Nothing new since the last update.';

/** What a share says, before any format lays it out. */
export interface Bulletin {
  /** Already without whatever must stay private. */
  doc: MatchDoc;
  now: number;
  scope: ShareScope;
  /** "59′", "Half time". */
  stage: string;
  /** Every event in scope. */
  events: ReadonlySet<MatchEvent>;
  /** Those of them worth a line: team stats are given as totals instead. */
  items: ScoredEvent[];
  corrections: string[];
}

export function stageText({ match }: MatchDoc, now: number): string {
  return match.status === 'live' ? minuteText(match, momentAt(match, now)) : statusText(match).long;
}

/** "Half time 17–13 · Full time 20–20": the ends of the periods that the match has moved on from. */
export function earlierScoresText(doc: MatchDoc): string {
  return runningScore(doc)
    .filter(
      ({ event: { type, period } }) =>
        period !== doc.match.period && (type === 'fullTime' || (type === 'halfTime' && period === 'h1')),
    )
    .map(({ event, score }) => `${eventLabel(event)} ${scoreText(score)}`)
    .join(' · ');
}

function correctionText(doc: MatchDoc, { was, is }: Correction): string {
  if (!is) return `Correction: ${eventLine(doc, was)} does not stand`;
  const onlyNamed = eventLine(doc, { ...is, playerNumber: undefined }) === eventLine(doc, was);
  return `Correction: ${eventLine(doc, is)}${onlyNamed ? '' : `, not ${eventLine(doc, was)}`}`;
}

interface BulletinOptions {
  scope: ShareScope;
  /** The share that "since" counts from. */
  mark?: ShareMark;
  health?: boolean;
}

export function bulletinOf(whole: MatchDoc, { scope, mark, health }: BulletinOptions, now: number): Bulletin {
  const doc = health ? whole : withoutHealthData(whole);
  const { events, corrections } =
    scope === 'score'
      ? { events: new Set<MatchEvent>(), corrections: [] }
      : newsSince(doc, scope === 'since' ? mark : undefined);
  const worthALine = ({ type }: MatchEvent): boolean =>
    EVENT_KINDS[type].group !== 'stat' || type === 'kickMissed';
  return {
    doc,
    now,
    scope,
    stage: stageText(doc, now),
    events,
    items: runningScore(doc).filter(({ event }) => events.has(event) && worthALine(event)),
    corrections: corrections.map((correction) => correctionText(doc, correction)),
  };
}

export function hasNoNews({ scope, events, corrections }: Bulletin): boolean {
  return scope === 'since' && events.size === 0 && corrections.length === 0;
}
