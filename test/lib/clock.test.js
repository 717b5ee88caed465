import { clockFace, elapsedMs } from '@/lib/match/clock';
import { absorbClockJump, pauseClock, setClock } from '@/lib/match/clock-commands';
import { abandonMatch, endPeriod, reopenMatch, resumePeriod, startPeriod } from '@/lib/match/period-commands';
import { minuteText } from '@/lib/match/periods';
import { upcomingPeriod } from '@/lib/match/phase';
import { playerStats } from '@/lib/match/player-stats';
import { runningScore } from '@/lib/match/score';
import { markReturned } from '@/lib/match/timer-commands';
import { activeTimers } from '@/lib/match/timers';
import { MINUTE, SECOND } from '@/lib/time';

import { playMatch } from '../fixtures/match';

const face = ({ doc, now }) => clockFace(doc.match, elapsedMs(doc.match, now));
const left = ({ doc, now }) => activeTimers(doc, now).map((timer) => timer.leftMs / MINUTE);

test.each([
  [80, 'h1', 0, '1′'],
  [80, 'h1', 730, '13′'],
  [80, 'h1', 2400, '40′'],
  [80, 'h1', 2497, '40+2′'],
  [80, 'h2', 0, '41′'],
  [80, 'et2', 610, '100+1′'],
  [15, 'h1', 455, '8+1′'],
  [15, 'h2', 0, '8′'],
])('in a %i-minute match, %s at %i s is %s', (durationMin, period, seconds, minute) => {
  expect(minuteText({ durationMin, etHalfMin: 10 }, { period, clockMs: seconds * SECOND })).toBe(minute);
});

test('a countdown rounds up, and then shows added time', () => {
  const game = playMatch({ clockMode: 'down' });
  expect(face(game.wait(1))).toEqual({ time: '40:00' });
  expect(face(game.wait(40 * MINUTE - 2))).toEqual({ time: '00:01' });
  expect(face(game.wait(192 * SECOND + 1))).toEqual({ time: '00:00', added: '+3:12' });
});

test('the clock does not wrap at an hour', () => {
  const game = playMatch({ durationMin: 120 }).run(endPeriod, startPeriod);
  expect(face(game.wait(60 * MINUTE)).time).toBe('120:00');
});

test('a kick after the whistle counts in the half just ended', () => {
  const game = playMatch()
    .wait(41 * MINUTE)
    .run(endPeriod)
    .wait(MINUTE);
  expect(game.log('home', 'conversion', 10)).toMatchObject({ period: 'h1', clockMs: 41 * MINUTE });
  expect(runningScore(game.doc).at(-1)).toMatchObject({ event: { type: 'halfTime' }, score: { home: 2 } });
});

test('a kick after the final whistle can settle a level match', () => {
  const game = playMatch({ etEnabled: true }).run(endPeriod, startPeriod, endPeriod);
  expect(upcomingPeriod(game.doc)).toBe('et1');
  game.log('home', 'conversion');
  expect(upcomingPeriod(game.doc)).toBeUndefined();
});

test.each([
  [true, 'finished'],
  [false, 'etBreak'],
])('with sudden death %s, a lead at the end of ET1 leaves the match %s', (suddenDeath, status) => {
  const game = playMatch({ etEnabled: true, rules: { suddenDeath } }).run(
    endPeriod,
    startPeriod,
    endPeriod,
    startPeriod,
  );
  game.log('away', 'penalty');
  expect(game.run(endPeriod).doc.match.status).toBe(status);
});

test('Reopen leaves the clock stopped', () => {
  const game = playMatch()
    .run(endPeriod, startPeriod)
    .wait(40 * MINUTE)
    .run(endPeriod, reopenMatch);
  expect(face(game.wait(5 * MINUTE))).toEqual({ time: '80:00' });
});

test.each([
  ['setup', { kickOff: false }, []],
  ['live', {}, []],
  ['halfTime', {}, [endPeriod]],
])('an abandonment during %s can be taken back', (status, options, commands) => {
  const game = playMatch(options).run(...commands, abandonMatch);
  expect(game.doc.match).toMatchObject({ status: 'finished', abandoned: true, clockRunning: false });
  expect(game.run(reopenMatch, resumePeriod).doc.match).toMatchObject({
    status,
    abandoned: false,
    clockRunning: false,
  });
});

describe('setting the clock', () => {
  const binnedAtTen = () => {
    const game = playMatch().wait(10 * MINUTE);
    return { game, card: game.log('home', 'yellow', 6) };
  };

  test.each([
    [15, false, 8],
    [5, false, 8],
    [15, true, 5],
    [11, true, 9],
    [5, true, 10],
  ])('from 12:00 to %i:00, moving timers %s, leaves %i minutes of a bin', (minutes, move, remaining) => {
    const { game } = binnedAtTen();
    game.wait(2 * MINUTE).run(setClock(minutes * MINUTE, move));
    expect(left(game)).toEqual([remaining]);
    expect(game.doc.events.at(-1).clockMs).toBe(10 * MINUTE);
  });

  test('back past a bin that was served does not revive it', () => {
    const { game, card } = binnedAtTen();
    game.wait(11 * MINUTE).run(markReturned(card.id), setClock(18 * MINUTE, true));
    expect(left(game)).toEqual([]);
    expect(playerStats(game.doc, 'home', game.now)[5].state).toBe('on');
  });

  test('before kick-off starts the match from that time', () => {
    expect(
      face(
        playMatch({ kickOff: false })
          .run(setClock(7 * MINUTE, false), startPeriod)
          .wait(MINUTE),
      ).time,
    ).toBe('08:00');
  });
});

test.each([60, -60])(
  'a wall clock jump of %i minutes moves neither the clock nor a real-time timer',
  (minutes) => {
    const game = playMatch();
    game.log('home', 'sub', 4, { numberOn: 19, reason: 'blood' });
    game
      .wait(5 * MINUTE)
      .wait(minutes * MINUTE)
      .run(absorbClockJump(minutes * MINUTE), pauseClock)
      .wait(MINUTE);
    expect([face(game).time, left(game)]).toEqual(['05:00', [9]]);
  },
);
