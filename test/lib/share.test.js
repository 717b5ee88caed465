import fc from 'fast-check';
import twitter from 'twitter-text';

import { editEvent, removeEvents, restoreEvents } from '@/lib/match/event-commands';
import { endPeriod, startPeriod } from '@/lib/match/period-commands';
import { markNotReturned } from '@/lib/match/timer-commands';
import { bulletinOf } from '@/lib/share/bulletin';
import { cardContent } from '@/lib/share/card-content';
import { hashtagsOf } from '@/lib/share/channels';
import { CHANNELS, SHARE_FORMATS, SHARE_SCOPES } from '@/lib/share/choices';
import { markOf } from '@/lib/share/marks';
import { messageOf } from '@/lib/share/message';
import { xLength } from '@/lib/share/x-length';
import { MINUTE } from '@/lib/time';

import { playMatch } from '../fixtures/match';

const say = (game, { format = 'text', channel = 'whatsapp', scope = 'since', ...rest } = {}) =>
  messageOf(bulletinOf(game.doc, { scope, ...rest }, game.now), format, channel);

const everyShare = (game, channel, options) =>
  SHARE_SCOPES.flatMap((scope) =>
    SHARE_FORMATS.map((format) => say(game, { format, scope, channel, ...options })),
  );

function afterATry({ name = 'Al Wu', ...setup } = {}) {
  const game = playMatch({ sheets: { home: [{ number: 11, name }], away: [] }, ...setup }).wait(12 * MINUTE);
  return { game, scored: game.log('home', 'try', 11) };
}

test('an update gives the score and what is new', () => {
  const { game } = afterATry();
  const mark = markOf(game.doc, game.now);
  game.wait(MINUTE).log('away', 'yellow', 6);
  expect(say(game, { mark, channel: 'x' })).toBe(
    '🏉 14′ Harbour RFC 5–0 Old Millians\n\n14′ 🟨 Yellow card, No. 6 (Old Millians)\n\n#HarbourRFCVOldMillians #HarbourRFC #OldMillians',
  );
});

test('the score card is a scoreboard with its scorers', () => {
  const { game } = afterATry();
  game.run(endPeriod, startPeriod).log('home', 'penaltyTry');
  expect(say(game.run(endPeriod), { format: 'card', scope: 'full' }).split('\n')).toEqual([
    '*🏉 FULL TIME*',
    '*12 │ Harbour RFC*',
    '*0\u2007 │ Old Millians*',
    'Half time 5–0',
    '',
    '▸ Harbour RFC',
    'Tries: Wu 13′, Penalty try 41′',
  ]);
});

test('the three scopes differ in each format', () => {
  const { game } = afterATry();
  const mark = markOf(game.doc, game.now);
  game.log('away', 'penalty', 10);
  const shares = SHARE_SCOPES.flatMap((scope) => [
    say(game, { scope, mark }),
    say(game, { scope, mark, format: 'card' }),
    JSON.stringify(cardContent(bulletinOf(game.doc, { scope, mark }, game.now))),
  ]);
  expect(new Set(shares).size).toBe(9);
});

test.each([
  ['nothing', () => (doc) => doc, 'Nothing new since the last update.'],
  ['a deletion', (id) => removeEvents([id]), 'Correction: 13′ Try, Al Wu (Harbour RFC) does not stand'],
  [
    'an edit',
    (id) => editEvent(id, { team: 'away' }),
    'Correction: 13′ Try, No. 11 (Old Millians), not 13′ Try, Al Wu (Harbour RFC)',
  ],
])('after a shared try, %s', (_, change, line) => {
  const { game, scored } = afterATry();
  const mark = markOf(game.doc, game.now);
  expect(
    say(game.run(change(scored.id)), { mark })
      .split('\n')
      .slice(2),
  ).toEqual([line]);
});

test('a try restored after a share is news', () => {
  const { game, scored } = afterATry();
  const mark = markOf(game.run(removeEvents([scored.id])).doc, game.now);
  expect(say(game.run(restoreEvents([scored])), { mark })).toContain('13′ TRY, Al Wu');
});

test('no share names an injury unless asked to', () => {
  const { game } = afterATry();
  game.run(markNotReturned(game.log('home', 'hia', 11).id));
  for (const reason of ['hia', 'injury', 'blood', 'swapBack'])
    game.log('home', 'sub', 11, { numberOn: 22, reason });
  const cards = SHARE_SCOPES.map((scope) =>
    JSON.stringify(cardContent(bulletinOf(game.doc, { scope }, game.now))),
  );
  expect([...cards, ...CHANNELS.flatMap((channel) => everyShare(game, channel))].join()).not.toMatch(
    /hia|injur|blood|swap back/i,
  );
  expect(say(game, { health: true })).toContain('HIA, Al Wu');
});

test.each(['*Stars*', '@home', '#1 XV', '#Stars', '_a_ ~b~ `c`', '$ABC', '=SUM(A1)'])(
  '%s stays text',
  (name) => {
    const { game } = afterATry({ name, homeName: name, venue: name });
    for (const message of everyShare(game, 'whatsapp'))
      expect(message.replace(/^\*(.*)\*$/gm, '$1')).not.toMatch(/[*_~`#]/);
    for (const message of everyShare(game, 'x')) {
      expect(twitter.extractEntitiesWithIndices(message).map(({ hashtag }) => `#${hashtag}`)).toEqual(
        hashtagsOf(game.doc.match),
      );
      expect(message.replaceAll('\u200B', '')).toContain(name);
    }
  },
);

test.each([
  ['St. Mary’s 1st XV', 'Ōtāhuhu', ['#StMarys1stXVVŌtāhuhu', '#StMarys1stXV', '#Ōtāhuhu']],
  ['東京 🏉', '1823', ['#東京V1823', '#東京']],
  ['!!! ❤️', 'दिल्ली', ['#दिल्ली']],
])('hashtags for %s and %s', (homeName, awayName, tags) => {
  expect(hashtagsOf({ homeName, awayName })).toEqual(tags);
});

test.each([
  ['Māori', 5],
  ['東京', 4],
  ['🏉👨‍👩‍👧', 4],
  ['Try J.Wales', 27],
])('X counts %s as %i', (text, length) => {
  expect(xLength(text)).toBe(length);
});

test('the counter agrees with twitter-text on generated messages', () => {
  const name = fc
    .array(
      fc.constantFrom('J.Wales', 'Ōtāhuhu', '東京', '🏉', '🇫🇯', 'St. ', 'club.com', '@', 'e\u0301', ' '),
      { minLength: 1, maxLength: 4 },
    )
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(name, name, (player, homeName) => {
      for (const message of everyShare(afterATry({ name: player, homeName }).game, 'x'))
        expect(xLength(message)).toBe(twitter.getTweetLength(message));
    }),
    { seed: 280, numRuns: 40 },
  );
});
