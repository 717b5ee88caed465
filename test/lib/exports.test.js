import { parse } from 'papaparse';

import { rowOf } from '@/lib/history/row';
import { searchRows } from '@/lib/history/search';
import { abandonMatch, endPeriod, startPeriod } from '@/lib/match/period-commands';
import { chartOf } from '@/lib/report/chart';
import { eventsCsv, matchReport, playersCsv } from '@/lib/report/match-files';
import { statLines, statText } from '@/lib/report/team-stats';
import { seasonPlayersCsv, seasonResultsCsv } from '@/lib/season/files';
import { clubsIn, fixturesIn, recordOf, usualSpans } from '@/lib/season/fixtures';
import { appearancesIn, seasonTotals } from '@/lib/season/players';
import { MINUTE } from '@/lib/time';

import { playMatch } from '../fixtures/match';

const rowsOf = (file) => parse(file.text, { header: true }).data;

/** Home's 10 scores at 20:00 and is binned at 60:00, and 16 replaces 2 at 50:00. */
function played({
  names = { 2: 'Kit Low', 10: 'Sam Jones', 16: 'Tom Hale' },
  end = endPeriod,
  ...setup
} = {}) {
  const home = Object.entries(names).map(([number, name]) => ({
    number: Number(number),
    name,
    starter: number < 16,
  }));
  const game = playMatch({ sheets: { home, away: [] }, ...setup });
  game.wait(20 * MINUTE).log('home', 'try', 10);
  game
    .wait(20 * MINUTE)
    .run(endPeriod, startPeriod)
    .wait(10 * MINUTE)
    .log('home', 'sub', 2, { numberOn: 16 });
  game.wait(10 * MINUTE).log('home', 'yellow', 10);
  return game.wait(20 * MINUTE).run(end);
}

test('the events file has a row an event, with a clock that a spreadsheet reads as minutes', () => {
  const file = eventsCsv(played().doc);
  expect(file.name).toBe('Harbour RFC v Old Millians 2027-01-09 events.csv');
  expect(file.text).toMatch(/^\uFEFFPeriod,.*\r\n/);
  expect(rowsOf(file)[4]).toMatchObject({
    Period: '2H',
    Clock: '00:50:00',
    Event: 'Sub',
    Player: 'Kit Low',
    'Player on': 'Tom Hale',
    'Home score': '5',
  });
});

test.each(['=SUM(A1)', '+44', '-1', '@home'])('%s is no formula in any file', (name) => {
  const { doc, now } = played({ names: { 10: name }, homeName: name });
  const clubs = clubsIn([rowOf(doc)]);
  for (const file of [
    eventsCsv(doc),
    playersCsv(doc, now),
    seasonPlayersCsv(name, appearancesIn(doc, 'home')),
    seasonResultsCsv(name, clubs[1].fixtures),
  ]) {
    const cells = rowsOf(file).flatMap(Object.values);
    expect(cells).toContain(`'${name}`);
    expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  }
});

test('commas, quotes and accents survive in a cell, and paths do not in a file name', () => {
  const { doc, now } = played({ names: { 10: 'Bruyère, "Noël"' }, homeName: '../A/B:C*?' });
  const file = playersCsv(doc, now);
  expect(file.name).toBe('A B C v Old Millians 2027-01-09 players.csv');
  expect(rowsOf(file)[1]).toMatchObject({
    Player: 'Bruyère, "Noël"',
    Minutes: '70',
    Points: '5',
    Tries: '1',
    'Yellow cards': '1',
  });
});

test('the report has the scorers and both line-ups', () => {
  const { doc, now } = played();
  expect(matchReport(doc, now).text).toContain(
    'Harbour RFC\nTries: Jones 21′\nYellow cards: Jones 61′\nLine-up: 2 Kit Low, 10 Sam Jones\nReplacements: 16 Tom Hale\nSubstitutions: 51′ Tom Hale on for Kit Low\n\nOld Millians\nLine-up: No. 1, No. 2,',
  );
});

test('a success rate is a dash for a team that had no throw', () => {
  const game = playMatch();
  for (const type of ['lineoutWon', 'lineoutWon', 'lineoutLost']) game.log('home', type);
  expect(statLines(game.doc).map(statText)).toEqual([
    'Lineouts won: 2 v 0',
    'Lineouts lost: 1 v 0',
    'Lineout success: 67% v –',
  ]);
});

test('the chart places scores, bins and half time', () => {
  const { doc, now } = played();
  const chart = chartOf(doc, now);
  expect(chart).toMatchObject({
    steps: { home: [{ x: 0.25, y: 1 }], away: [] },
    bins: [{ from: 0.75, to: 0.875 }],
    reached: 1,
  });
  expect(chart.ticks.map(({ label }) => label)).toEqual(['0′', '20′', 'HT', '60′', '80′']);
});

test('a season follows a player by name, and keeps namesakes apart', () => {
  const matches = [played(), played({ names: { 2: 'sam  JONES', 10: 'Al Wu', 16: 'Al Wu' } })];
  const totals = seasonTotals(matches.map(({ doc }) => appearancesIn(doc, 'home')));
  expect(totals.map((player) => [player.name, player.Appearances, player.Minutes, player.Points])).toEqual([
    ['Kit Low', 1, 50, 0],
    ['Sam Jones', 2, 120, 5],
    ['Tom Hale', 1, 30, 0],
    ['Al Wu (10)', 1, 70, 5],
    ['Al Wu (16)', 1, 30, 0],
  ]);
});

test('a record counts home and away within the span, and an abandoned match apart', () => {
  const games = [
    playMatch(),
    played({ end: abandonMatch }),
    played({ start: Date.parse('2026-10-10'), homeName: 'Dockers', awayName: 'harbour rfc' }),
    played({ start: Date.parse('2026-03-10') }),
  ];
  const [club] = clubsIn(games.map(({ doc }) => rowOf(doc)));
  expect(
    usualSpans(club).map((span) => [span.label, ...Object.values(recordOf(fixturesIn(club.fixtures, span)))]),
  ).toEqual([
    ['2026–27', 0, 0, 1, 1, 0, 5],
    ['2027', 0, 0, 0, 1, 0, 0],
    ['All time', 1, 0, 1, 1, 5, 5],
  ]);
});

test.each([
  ['otahuhu', 1],
  ['ST MARYS rec', 1],
  ['harbour', 1],
  ['  ', 2],
  ['league', 0],
])('a search for "%s" finds %i', (query, count) => {
  const rows = [played({ homeName: 'Ōtāhuhu', awayName: 'St. Mary’s', venue: 'The Rec' }), played()].map(
    ({ doc }) => rowOf(doc),
  );
  expect(searchRows(rows, query)).toHaveLength(count);
});
