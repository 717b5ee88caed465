import { absorbClockJump, pauseClock } from '@/lib/match/clock-commands';
import { endAtLastEvent, isForgotten } from '@/lib/match/overnight';
import { endPeriod, startPeriod } from '@/lib/match/period-commands';
import { playerStats } from '@/lib/match/player-stats';
import { MINUTE } from '@/lib/time';

import { playMatch } from '../fixtures/match';

const HOUR = 60 * MINUTE;
const forgotten = (game) => isForgotten(game.doc, game.now);

test('no real match counts as forgotten', () => {
  const delayed = playMatch({ durationMin: 120 })
    .wait(75 * MINUTE)
    .run(pauseClock)
    .wait(3 * HOUR);
  const preparedEarly = playMatch({ kickOff: false }).wait(48 * HOUR);
  const clockSetOn = playMatch()
    .wait(24 * HOUR)
    .run(absorbClockJump(24 * HOUR));
  expect([delayed, preparedEarly, clockSetOn].map(forgotten)).toEqual([false, false, false]);
});

test('a second half left running ends at its last event, with the right minutes played', () => {
  const game = playMatch({ etEnabled: true })
    .wait(40 * MINUTE)
    .run(endPeriod, startPeriod);
  game.wait(38 * MINUTE).log('home', 'knockOn');
  expect(forgotten(game.wait(14 * HOUR))).toBe(true);
  const { doc } = game.run(endAtLastEvent);
  expect(doc.match).toMatchObject({ status: 'finished', abandoned: false, clockRunning: false });
  expect(doc.events.at(-1)).toMatchObject({ type: 'fullTime', clockMs: 38 * MINUTE });
  expect(playerStats(doc, 'home', game.now)[0].minutes).toBe(78);
});

test.each([
  ['paused in the first half', pauseClock, 20],
  ['at half time', endPeriod, 41],
])('a match left %s ends as abandoned', (_, leave, minutes) => {
  const game = playMatch();
  game.wait(20 * MINUTE).log('home', 'try');
  expect(
    forgotten(
      game
        .wait(21 * MINUTE)
        .run(leave)
        .wait(14 * HOUR),
    ),
  ).toBe(true);
  expect(game.run(endAtLastEvent).doc.match).toMatchObject({
    status: 'finished',
    abandoned: true,
    periodElapsedMs: minutes * MINUTE,
  });
});
