import type { KitId } from '@/constants/tokens';

import type { TeamEvent } from '../match/event-types';
import { minuteText, momentText, PERIOD_LABELS } from '../match/periods';
import type { Match, MatchDoc, Moment, Score } from '../match/types';
import { eventText, playerText, scoreText, teamKit, teamName } from '../match/wording';

/** An event in words. Plain values, so that a row redraws only when its own words change. */
export interface LogLine {
  summary: string;
  minute: string;
  time: string;
  team: string;
  kit: KitId;
  player?: string;
  playerOn?: string;
  /** Only where the event changed it. */
  score?: string;
}

/** "2H 47:40". */
export function timeText(match: Match, moment: Moment): string {
  return `${PERIOD_LABELS[moment.period]} ${momentText(match, moment)}`;
}

export function lineOf(doc: MatchDoc, event: TeamEvent, score: Score): LogLine {
  const named = (number?: number): string | undefined =>
    number === undefined ? undefined : playerText(doc, event.team, number);
  return {
    summary: eventText(doc.match, event),
    minute: minuteText(doc.match, event),
    time: timeText(doc.match, event),
    team: teamName(doc.match, event.team),
    kit: teamKit(doc.match, event.team),
    player: named(event.playerNumber),
    playerOn: named(event.numberOn),
    score: event.points > 0 ? scoreText(score) : undefined,
  };
}
