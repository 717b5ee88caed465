import { record } from '@/lib/match/event-commands';
import { endPeriod, startPeriod } from '@/lib/match/period-commands';
import { dismissTimer } from '@/lib/match/timer-commands';
import { TEAMS } from '@/lib/match/types';
import { HOUR, MINUTE } from '@/lib/time';

import { KICK_OFF, playMatch } from '../test/fixtures/match';

// A made-up match for screenshots.

const sheet = (names) => names.split(', ').map((name, index) => ({ number: index + 1, name }));

export const SHEETS = {
  home: sheet(
    'Dylan Parry, Arjun Mehta, Manu Tuala, Conor Doyle, Ben Marsh, Chidi Eze, Evan Probert, Viliami Fifita, Hugo Laurent, Sam Jones, Al Wu, Angus Kerr, Nikau Rangi, Finn O’Dowd, Jaco de Wet, Tom Hale, Enzo Rossi, Callum Munro, Femi Adeyemi, Jack Quill, Haru Sato, Leo Vane, Max Reid',
  ),
  away: sheet(
    'Ed Stone, Raj Bains, Pat Devlin, Olly Frost, Gus Harker, Joe Park, Nat Sole, Ike Amadi, Kit Lowe, Rhys Ellis, Dan Bright, Cole Tate, Ivan Petrov, Zac Moon, Will Ashby, Hal Finch, Ted Royle, Mo Karim, Lou Grant, Seb Dunn, Abe Cross, Eli North, Art Bell',
  ),
};

export const at = (minute, team, type, playerNumber, more) => [
  minute * MINUTE,
  record({ team, type, playerNumber, ...more }),
];

const stats = Object.entries({
  lineoutWon: [7, 9],
  lineoutLost: [2, 4],
  scrumWon: [4, 6],
  scrumLost: [1, 0],
  knockOn: [3, 5],
  penConceded: [6, 11],
  kickToTouch: [9, 12],
}).flatMap(([type, counts], row) =>
  counts.flatMap((count, side) =>
    Array.from({ length: count }, (_, index) =>
      at(1 + row / 4 + side + index * 3, side ? 'away' : 'home', type),
    ),
  ),
);

/** Steps of `[ms since kick-off, command]` up to the 59th minute. The second half starts 50 minutes in. */
export const LIVE_STEPS = [
  [0, startPeriod],
  ...stats,
  at(5.5, 'home', 'try', 14),
  at(6.5, 'home', 'conversion', 10),
  at(11.5, 'home', 'yellow', 7),
  at(13.5, 'away', 'try', 11),
  at(14.5, 'away', 'conversion', 10),
  [22 * MINUTE, (doc, now) => dismissTimer(doc.events.find(({ type }) => type === 'yellow').id)(doc, now)],
  at(22.5, 'home', 'penalty', 10),
  at(26.5, 'away', 'penalty', 10),
  at(30.2, 'home', 'try', 8),
  at(31.4, 'home', 'conversion', 10),
  at(41.6, 'away', 'penalty', 10),
  [42 * MINUTE, endPeriod],
  [50 * MINUTE, startPeriod],
  at(57.5, 'home', 'sub', 1, { numberOn: 17 }),
  at(57.5, 'home', 'sub', 2, { numberOn: 16 }),
  at(63.5, 'home', 'hia', 9),
  at(63.6, 'home', 'sub', 9, { numberOn: 21, reason: 'hia' }),
  at(64.25, 'away', 'yellow', 6),
  at(68.4, 'home', 'kickMissed', 10),
].sort((a, b) => a[0] - b[0]);

export const FULL_STEPS = [
  ...LIVE_STEPS,
  at(70, 'home', 'try', 11),
  at(71, 'home', 'conversion', 10),
  at(91, 'away', 'try', 8),
  at(92, 'away', 'conversion', 10),
  [92.2 * MINUTE, endPeriod],
];

export const LONG_NAMES = {
  homeName: 'Wolverhampton Wanderers Womens',
  awayName: 'Llanfairpwllgwyngyll Athletics',
  venue: 'The Memorial Recreation Ground',
  homeKit: 'black',
  awayKit: 'white',
};

/** 145–17, with a dozen scorers. */
export const ROUT_STEPS = [
  [0, startPeriod],
  [40 * MINUTE, endPeriod],
  [40 * MINUTE, startPeriod],
  [81 * MINUTE, endPeriod],
  ...Array.from({ length: 21 }, (_, index) => [
    at(1 + index * 3.8, 'home', 'try', 4 + (index % 12)),
    at(1.5 + index * 3.8, 'home', index ? 'conversion' : 'kickMissed', 10),
  ]).flat(),
  ...[18, 64].flatMap((minute) => [at(minute, 'away', 'try', 11), at(minute, 'away', 'conversion', 10)]),
  at(30, 'away', 'penalty', 10),
  at(52, 'away', 'red', 4),
].sort((a, b) => a[0] - b[0]);

/** Earlier results, a week apart. */
export const PAST_MATCHES = [
  ['Castle Vale', 'maroon', 5, 3],
  ['Kestrels', 'orange', 4, 2],
  ['St Brannock', 'purple', 2, 3],
  ['Dockers', 'teal', 3, 3],
].map(([awayName, awayKit, ...tries], index) => {
  const game = playMatch({
    id: `past${index}`,
    awayName,
    awayKit,
    sheets: SHEETS,
    start: KICK_OFF - (index + 1) * 7 * 24 * HOUR,
  });
  for (let round = 0; round < 8; round++) {
    if (round === 4) game.run(endPeriod, startPeriod);
    game.wait(10 * MINUTE);
    for (const team of TEAMS.filter((_, side) => round < tries[side])) {
      game.log(team, 'try', 15 - round - index);
      if (round % 3) game.log(team, 'conversion', 10);
    }
  }
  return game.run(endPeriod).doc;
});
