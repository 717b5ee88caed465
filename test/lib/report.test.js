import { listingOf } from '@/lib/history/listing';
import { endPeriod, startPeriod } from '@/lib/match/period-commands';
import { nearDate, outcomeText } from '@/lib/report/occasion';
import { pressName } from '@/lib/report/press-name';
import { scorerLines } from '@/lib/report/scorers';
import { MINUTE } from '@/lib/time';

import { playMatch } from '../fixtures/match';

const sheet = (...names) => names.map((name, index) => ({ number: index + 1, name }));

test('scorers read as in a newspaper', () => {
  const game = playMatch({ sheets: { home: sheet('Sam Jones', 'Al Wu'), away: sheet('Rhys Ellis') } });
  for (const [minutes, ...entry] of [
    [5, 'home', 'try', 2],
    [1, 'home', 'conversion', 1],
    [4, 'home', 'kickMissed', 1],
    [2, 'home', 'try', 2],
    [1, 'home', 'kickMissed', 1],
    [6, 'home', 'penaltyTry'],
    [0, 'away', 'yellow', 6],
    [1, 'home', 'hia', 2],
    [6, 'away', 'penalty', 1],
    [4, 'home', 'try'],
    [5, 'away', 'dropGoal'],
    [6, 'away', 'penalty', 1],
  ])
    game.wait(minutes * MINUTE).log(...entry);
  expect(scorerLines(game.doc)).toEqual([
    { type: 'try', home: ['Wu 6′, 13′', 'Penalty try 20′', 'Unnamed 31′'], away: [] },
    { type: 'conversion', home: ['Jones 1/2'], away: [] },
    { type: 'penalty', home: [], away: ['Ellis 27′, 40+2′'] },
    { type: 'dropGoal', home: [], away: ['36′'] },
    { type: 'yellow', home: [], away: ['No. 6 (20′)'] },
  ]);
  expect(outcomeText(game.run(endPeriod).doc)).toBe('Half time');
  expect(outcomeText(game.run(startPeriod, endPeriod).doc)).toBe('1H 24–9 · 2H 0–0');
});

test.each([
  [
    ['Sam Jones', 'Hennie van der Walt'],
    ['Jones', 'van der Walt'],
  ],
  [
    ['Sam Jones', 'Éamon JONES', 'Jones'],
    ['S. Jones', 'É. JONES', 'Jones'],
  ],
  [
    ['Sam Jones', 'Sion Jones'],
    ['Sam Jones', 'Sion Jones'],
  ],
  [
    ['Sam Jones', 'Sam Jones'],
    ['Sam Jones (1)', 'Sam Jones (2)'],
  ],
])('team-mates %j are told apart', (names, printed) => {
  const { doc } = playMatch({ sheets: { home: sheet(...names), away: sheet('Sam Jones') } });
  expect(names.map((_, index) => pressName(doc, 'home', index + 1))).toEqual(printed);
});

describe('on 9 January 2027', () => {
  const noon = (day) => new Date(`${day}T12:00`).toISOString();
  const today = Date.parse(noon('2027-01-09'));

  test('a date says no more than it needs to', () => {
    expect(['2027-01-09', '2027-01-02', '2026-01-09'].map((day) => nearDate(noon(day), today))).toEqual([
      'Today',
      'Sat 2 Jan',
      'Fri 9 Jan 2026',
    ]);
  });

  test('results are grouped by month', () => {
    const rows = ['2027-01-08', '2027-01-02', '2026-01-10'].map((id) => ({
      id,
      createdAt: noon(id),
    }));
    expect(listingOf(rows, today)).toMatchObject([
      { title: 'January' },
      { key: '2027-01-08', first: true, last: false },
      { key: '2027-01-02', first: false, last: true },
      { title: 'January 2026' },
      { key: '2026-01-10', first: true, last: true },
    ]);
  });
});
