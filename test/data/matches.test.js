import { endPeriod, startPeriod } from '@/lib/match/period-commands';
import { playerStats } from '@/lib/match/player-stats';
import { periodScores, scoreOf } from '@/lib/match/score';
import { perTeam } from '@/lib/match/sheets';
import { SECOND } from '@/lib/time';

import { playMatch } from '../fixtures/match';
import { recordedMatches } from '../fixtures/recorded-matches';

test.each(recordedMatches())('%s replays to its recorded result', (_, record) => {
  const game = playMatch({
    kickOff: false,
    format: record.format,
    etEnabled: 'et1' in record.periodSeconds,
    etHalfMin: 5,
    rules: { suddenDeath: true },
    sheets: perTeam((team) =>
      Object.entries(record[team].players).map(([number, name]) => ({ number: Number(number), name })),
    ),
  });
  for (const [period, length] of Object.entries(record.periodSeconds)) {
    const start = game.wait(600 * SECOND).run(startPeriod).now;
    for (const { seconds, team, type, number, numberOn, longRange } of record.events.filter(
      (event) => event.period === period,
    )) {
      game.now = start + seconds * SECOND;
      game.log(team, type, number, { numberOn, longRange });
    }
    game.now = start + length * SECOND;
    game.run(endPeriod);
  }

  const column = (field, keep) =>
    perTeam((team) =>
      Object.fromEntries(
        playerStats(game.doc, team, game.now)
          .filter(keep)
          .map((player) => [player.number, player[field]]),
      ),
    );
  const { final, halfTime, playerPoints, minutes } = record.expected;
  expect(game.doc.match.status).toBe('finished');
  expect(scoreOf(game.doc)).toEqual(final);
  expect(column('points', (player) => player.points > 0)).toEqual(playerPoints);
  if (halfTime) expect(periodScores(game.doc)[0].score).toEqual(halfTime);
  if (minutes) expect(column('minutes', () => true)).toMatchObject(minutes);
});
