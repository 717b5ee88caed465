import dayjs from 'dayjs';

import { FORMATS } from '@/constants/formats';

import { minuteText, PERIOD_LABELS } from '../match/periods';
import { periodScores } from '../match/score';
import type { Match, MatchDoc, Score } from '../match/types';
import { scoreText, statusText } from '../match/wording';

/** "Sat 9 Jan 2027". */
export function fullDate(instant: string): string {
  return dayjs(instant).format('ddd D MMM YYYY');
}

/** "Sat 9 Jan", where the year is known from around it. */
export function shortDate(instant: string): string {
  return dayjs(instant).format('ddd D MMM');
}

/** "2027-01-09", which sorts in a folder and is a date in any spreadsheet. */
export function sortableDate(instant: string): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** "Today", or as much of the date as sets it apart from today. */
export function nearDate(instant: string, today: number): string {
  if (dayjs(instant).isSame(today, 'day')) return 'Today';
  return dayjs(instant).isSame(today, 'year') ? shortDate(instant) : fullDate(instant);
}

/** "15:31", with its date if that was not today. */
export function nearTime(instant: string, today: number): string {
  const time = dayjs(instant).format('HH:mm');
  return dayjs(instant).isSame(today, 'day') ? time : `${nearDate(instant, today)}, ${time}`;
}

/** "Jan 2027", from "2027-01". */
export function monthText(month: string): string {
  return dayjs(month).format('MMM YYYY');
}

/** "Sat 9 Jan · 15s · The Rec". */
export function occasionText({ format, venue }: Pick<Match, 'format' | 'venue'>, date: string): string {
  return [date, FORMATS[format].label, venue].filter(Boolean).join(' · ');
}

/** "Harbour RFC 24–20 Old Millians". */
export function resultText(match: Pick<Match, 'homeName' | 'awayName'>, score: Score): string {
  return `${match.homeName} ${scoreText(score)} ${match.awayName}`;
}

/** "Harbour RFC 24, Old Millians 20. Full time", for a screen reader. */
export function resultSpoken(
  match: Pick<Match, 'homeName' | 'awayName' | 'status' | 'period' | 'abandoned'>,
  score: Score,
): string {
  return `${match.homeName} ${score.home}, ${match.awayName} ${score.away}. ${statusText(match).long}`;
}

/** What goes under a score that stands still: "1H 17–13 · 2H 7–7", "After extra time", "Abandoned at 52′". */
export function outcomeText(doc: MatchDoc): string {
  const { match } = doc;
  const { period, periodElapsedMs: clockMs } = match;
  const status = statusText(match).long;
  const begun = period !== 'h1' || clockMs > 0;
  if (match.abandoned && begun) return `${status} at ${minuteText(match, { period, clockMs })}`;
  if (period !== 'h2') return status;
  return periodScores(doc)
    .map((half) => `${PERIOD_LABELS[half.period]} ${scoreText(half.score)}`)
    .join(' · ');
}
