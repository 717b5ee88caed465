import { MAX_EVENTS } from '@/constants/limits';
import { pauseClock } from '@/lib/match/clock-commands';
import { editEvent, record, removeEvents } from '@/lib/match/event-commands';
import { fieldAt } from '@/lib/match/field';
import { entryHint } from '@/lib/match/hints';
import { playerStats } from '@/lib/match/player-stats';
import { scoreOf } from '@/lib/match/score';
import { startersOf } from '@/lib/match/sheets';
import { subsUsed } from '@/lib/match/substitutions';
import { markNotReturned, markReturned } from '@/lib/match/timer-commands';
import { timerTime } from '@/lib/match/timer-wording';
import { activeTimers, storedTimers } from '@/lib/match/timers';
import { surnameOf } from '@/lib/match/wording';
import { MINUTE } from '@/lib/time';

import { playMatch } from '../fixtures/match';

const chips = ({ doc, now }) =>
  activeTimers(doc, now).map((timer) => `${timer.kind} ${timer.state} ${timerTime(timer)}`);
const onField = ({ doc, now }) => fieldAt(doc, 'home', now).onField;
const player = ({ doc, now }, number) => playerStats(doc, 'home', now).find((line) => line.number === number);

test.each([
  ['union15', 20],
  ['sevens', 20],
  ['league', 13],
  ['touch', 2],
])('one of each score in %s makes %i', (format, total) => {
  const game = playMatch({ format });
  for (const type of ['try', 'conversion', 'penalty', 'dropGoal', 'penaltyTry']) game.log('home', type);
  expect(scoreOf(game.doc)).toEqual({ home: total, away: 0 });
});

test('a red card clears the bin, and deleting it brings the bin back with the right time', () => {
  const game = playMatch();
  const yellow = game.log('home', 'yellow', 6);
  const red = game.wait(2 * MINUTE).log('home', 'red', 6);
  expect(storedTimers(game.doc, game.now)).toMatchObject([
    { eventId: yellow.id, kind: 'sinBin', durationMs: 600000, state: 'cleared' },
  ]);
  expect(chips(game.wait(MINUTE).run(removeEvents([red.id])))).toEqual(['sinBin running 7:00']);
});

test('cards with no number each leave the team short, and do not clear each other', () => {
  const game = playMatch();
  game.log('home', 'yellow');
  game.log('home', 'red');
  expect([onField(game), chips(game)]).toEqual([13, ['sinBin running 10:00']]);
  expect(onField(game.wait(10 * MINUTE))).toBe(14);
});

test('an early return follows its card to another player, and goes when the card goes', () => {
  const game = playMatch();
  const card = game.log('home', 'yellow', 6);
  game
    .wait(4 * MINUTE)
    .run(markReturned(card.id), editEvent(card.id, { playerNumber: 7 }))
    .wait(6 * MINUTE);
  expect([player(game, 6).minutes, player(game, 7).minutes]).toEqual([10, 6]);
  expect(game.run(removeEvents([card.id])).doc.events.map(({ type }) => type)).toEqual(['periodStart']);
});

test('a later red card does not lengthen a bin that ended early', () => {
  const game = playMatch();
  const card = game.log('home', 'yellow', 6);
  game
    .wait(4 * MINUTE)
    .run(markReturned(card.id))
    .wait(16 * MINUTE)
    .log('home', 'red', 6);
  expect(player(game, 6).minutes).toBe(16);
});

test('a touch bin counts up until Return', () => {
  const game = playMatch({ format: 'touch' });
  const card = game.log('home', 'yellow', 3);
  expect([chips(game.wait(12 * MINUTE)), onField(game)]).toEqual([['sinBin running 12:00'], 5]);
  expect(onField(game.run(markReturned(card.id)))).toBe(6);
});

test('a 20-minute red lets a replacement on, and the player stays sent off', () => {
  const game = playMatch({ rules: { redReplacementMin: 20 } });
  game.log('home', 'red', 4);
  expect([chips(game.wait(20 * MINUTE)), onField(game)]).toEqual([['redCard expired 0:00'], 14]);
  game.log('home', 'sub', 4, { numberOn: 19 });
  expect([chips(game), onField(game), player(game, 4).state]).toEqual([[], 15, 'sentOff']);
});

test.each([
  ['matchClock', ['hia paused 12:00'], 'assessed'],
  ['realTime', ['hia running 7:00'], 'assessed'],
  ['removal', [], 'replaced'],
])('a 12-minute %s assessment, five minutes into a pause', (hiaMode, expected, state) => {
  const game = playMatch({ rules: { hiaMode, hiaMin: 12 } });
  game.log('home', 'hia', 9);
  game.run(pauseClock).wait(5 * MINUTE);
  expect([chips(game), player(game, 9).state]).toEqual([expected, state]);
});

test.each([
  ['blood', markReturned, 0],
  ['blood', markNotReturned, 1],
  ['hia', markReturned, 0],
  ['hia', markNotReturned, 1],
])('%s cover, then %p, uses %i substitutions', (reason, answer, used) => {
  const game = playMatch();
  const assessment = reason === 'hia' ? game.log('home', 'hia', 9) : undefined;
  const cover = game.log('home', 'sub', 9, { numberOn: 21, reason });
  game.wait(5 * MINUTE).run(answer((assessment ?? cover).id));
  expect([subsUsed(game.doc, 'home'), chips(game), onField(game)]).toEqual([used, [], 15]);
});

test('a score by someone thought to be off is logged, with a hint', () => {
  const game = playMatch();
  const scored = game.log('home', 'try', 22);
  expect([player(game, 22).points, entryHint(game.doc, scored, game.now)]).toEqual([
    5,
    '22 is listed as on the bench',
  ]);
});

test('marked starters come first, and the lowest numbers fill the team', () => {
  expect(
    startersOf(
      [{ number: 1, starter: false }, { number: 2 }, { number: 3 }, { number: 9, starter: true }],
      2,
    ),
  ).toEqual([2, 9]);
});

test.each([
  [{ type: 'try', playerNumber: 100 }, 'from 1 to 99'],
  [{ type: 'sub', playerNumber: 2, numberOn: 0 }, 'from 1 to 99'],
  [{ type: 'sub', playerNumber: 2, numberOn: 2 }, 'must differ'],
])('%j is refused', (entry, message) => {
  expect(() => playMatch().run(record({ team: 'home', ...entry }))).toThrow(message);
});

test('a full match refuses another event', () => {
  const game = playMatch();
  const event = game.log('home', 'knockOn');
  game.doc = { ...game.doc, events: Array(MAX_EVENTS).fill(event) };
  expect(() => game.log('home', 'try')).toThrow('A match holds 5,000 events');
});

test.each([
  ['Sam Jones', 'Jones'],
  ['Al Wu', 'Wu'],
  ['Hennie van der Walt', 'van der Walt'],
  ['de Wet', 'de Wet'],
  ['Roy St John', 'St John'],
  ['Tom Hale Jr', 'Hale Jr'],
  ['Tank', 'Tank'],
])('the surname of %s is %s', (name, surname) => {
  expect(surnameOf(name)).toBe(surname);
});
