import { FORMATS, SCORE_TYPES } from '@/constants/formats';

import { EVENT_KINDS } from '../match/event-types';
import { minuteText, PERIOD_LABELS, PERIOD_NAMES, periodOffsetMs } from '../match/periods';
import { playerStats, type PlayerStats } from '../match/player-stats';
import { periodScores, runningScore, scoreOf, type ScoredEvent } from '../match/score';
import { playerName } from '../match/sheets';
import { countOf } from '../match/tally';
import { TEAMS, type EventType, type MatchDoc, type Team } from '../match/types';
import { eventLabel, playerText, scoreText, statusText, teamName } from '../match/wording';
import { isoOf } from '../time';
import { csvFile, type Columns } from './csv';
import { whoOf } from './event-line';
import { matchFileName, type TextFile } from './file-name';
import { fullDate, occasionText, resultText } from './occasion';
import { paragraphs } from './paragraphs';
import { scorerLines, scorerTexts } from './scorers';
import { statLines, statText } from './team-stats';

export function eventsCsv(doc: MatchDoc): TextFile {
  const { match } = doc;
  const columns: Columns<ScoredEvent> = {
    Period: ({ event }) => PERIOD_LABELS[event.period],
    // With its hours, or a spreadsheet takes 41:37 for forty-one hours.
    Clock: ({ event }) => isoOf(periodOffsetMs(match, event.period) + event.clockMs).slice(11, 19),
    Minute: ({ event }) => minuteText(match, event),
    Team: ({ event }) => event.team && teamName(match, event.team),
    Event: ({ event }) => eventLabel(event),
    Number: ({ event }) => event.playerNumber,
    Player: ({ event }) => event.team && playerName(doc, event.team, event.playerNumber),
    'Number on': ({ event }) => event.numberOn,
    'Player on': ({ event }) => event.team && playerName(doc, event.team, event.numberOn),
    Points: ({ event }) => event.points,
    'Home score': ({ score }) => score.home,
    'Away score': ({ score }) => score.away,
  };
  return csvFile(matchFileName(match, ' events.csv'), columns, runningScore(doc));
}

export function playersCsv(doc: MatchDoc, now: number): TextFile {
  const { match } = doc;
  const counted: EventType[] = [
    ...SCORE_TYPES.filter((type) => EVENT_KINDS[type].asks),
    'kickMissed',
    'yellow',
    'red',
    ...FORMATS[match.format].stats,
  ];
  const columns: Columns<PlayerStats & { team: Team }> = {
    Team: ({ team }) => teamName(match, team),
    Number: ({ number }) => number,
    Player: ({ name }) => name,
    Started: ({ started }) => (started ? 'Yes' : 'No'),
    Minutes: ({ minutes }) => minutes,
    Points: ({ points }) => points,
    ...Object.fromEntries(
      counted.map((type) => [EVENT_KINDS[type].plural, (player: PlayerStats) => countOf(player, type)]),
    ),
  };
  const players = TEAMS.flatMap((team) => playerStats(doc, team, now).map((player) => ({ ...player, team })));
  return csvFile(matchFileName(match, ' players.csv'), columns, players);
}

function teamSection(doc: MatchDoc, team: Team, now: number): string[] {
  const listed = (title: string, entries: string[]): string[] =>
    entries.length > 0 ? [`${title}: ${entries.join(', ')}`] : [];
  const lineUp = (started: boolean): string[] =>
    playerStats(doc, team, now)
      .filter((player) => player.started === started)
      .map(({ number }) => playerText(doc, team, number));
  const subs = doc.events
    .filter((event) => event.type === 'sub' && event.team === team)
    .map((event) => {
      const why = event.reason && event.reason !== 'tactical' ? ` (${eventLabel(event)})` : '';
      return `${minuteText(doc.match, event)} ${whoOf(doc, event)}${why}`;
    });
  return [
    teamName(doc.match, team),
    ...scorerTexts(scorerLines(doc), team),
    ...listed('Line-up', lineUp(true)),
    ...listed('Replacements', lineUp(false)),
    ...listed('Substitutions', subs),
  ];
}

export function matchReport(doc: MatchDoc, now: number): TextFile {
  const { match } = doc;
  const text = paragraphs([
    [resultText(match, scoreOf(doc)), statusText(match).long, occasionText(match, fullDate(match.createdAt))],
    periodScores(doc).map(({ period, score }) => `${PERIOD_NAMES[period]}: ${scoreText(score)}`),
    ...TEAMS.map((team) => teamSection(doc, team, now)),
    statLines(doc).map(statText),
  ]);
  return { name: matchFileName(match, ' report.txt'), mimeType: 'text/plain', text: `${text}\n` };
}
