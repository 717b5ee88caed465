import { endPeriod, startPeriod } from '@/lib/match/period-commands';
import { playerStats } from '@/lib/match/player-stats';
import { markNotReturned, markReturned } from '@/lib/match/timer-commands';
import { playerNotes } from '@/lib/players/notes';
import { MINUTE } from '@/lib/time';

import { playMatch } from '../fixtures/match';

function notes({ doc, now }, number) {
  const player = playerStats(doc, 'home', now).find((line) => line.number === number);
  return playerNotes(doc, 'home', player, now).map((note) => note.text);
}

test('a sin-bin that spans half time ends in a minute of the second half', () => {
  const game = playMatch().wait(36 * MINUTE);
  game.log('home', 'yellow', 7);
  game
    .wait(7 * MINUTE)
    .run(endPeriod)
    .wait(12 * MINUTE)
    .run(startPeriod);
  expect(notes(game, 7)).toEqual(['Sin bin 37′']);
  expect(notes(game.wait(3 * MINUTE), 7)).toEqual(['Sin bin 37′, back 44′']);
});

test('a player sent off from the bin never comes back', () => {
  const game = playMatch();
  game.log('home', 'yellow', 4);
  game.wait(5 * MINUTE).log('home', 'red', 4);
  expect(notes(game.wait(20 * MINUTE), 4)).toEqual(['Sin bin 1′', 'Sent off 6′']);
});

test.each([
  [markReturned, 'HIA 1′, back 13′'],
  [markNotReturned, 'HIA 1′, stays off'],
])('an assessment gives its outcome and its cover (%#)', (decide, text) => {
  const game = playMatch();
  const { id } = game.log('home', 'hia', 9);
  game.log('home', 'sub', 9, { numberOn: 21, reason: 'hia' });
  game.wait(12 * MINUTE).run(decide(id));
  expect(notes(game, 9)[0]).toBe(text);
  expect(notes(game, 21)).toEqual(['HIA cover 1′ for 9']);
  expect(notes(game, 22)).toEqual(['On the bench']);
});
