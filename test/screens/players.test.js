import { screen } from '@testing-library/react-native';

import { advance, MINUTE, startMatch, tap } from './app';

const shows = (testID, text) => expect(screen.getByTestId(testID)).toHaveTextContent(text);
const first = (count) =>
  screen
    .getAllByTestId(/^player-row-/)
    .slice(0, count)
    .map((row) => Number(row.props.testID.split('-')[2]));

test('a replacement at 50:00 plays 30 minutes, and the starter 50', async () => {
  await startMatch();
  await advance(40 * MINUTE);
  await tap('end-period');
  await advance(10 * MINUTE);
  await tap('clock-toggle');
  await advance(10 * MINUTE);
  await tap('action-sub', 'sub-off-2', 'sub-on-16', 'confirm');
  await advance(30 * MINUTE);
  await tap('end-period', 'open-players');
  shows('player-16-minutes', '30');
  shows('player-2-minutes', '50');
  shows('player-1-minutes', '80');
  shows('player-17-minutes', '–');
  shows('player-row-16', /On 51′ for 2/);
  shows('players-subs-used', '1 of 8');
});

test('a sin-bin counts down on its row, and minutes go on once it is served', async () => {
  await startMatch();
  await advance(11 * MINUTE);
  await tap('team-away', 'action-yellow', 'jersey-7', 'open-players', 'team-away');
  await advance(4 * MINUTE);
  shows('player-row-7', /Sin bin 12′6:00 left/);
  shows('players-on-field', '14');
  await advance(9 * MINUTE);
  shows('player-row-7', /Sin bin 12′, back 22′$/);
  shows('player-7-minutes', '14');
  shows('players-on-field', '15');
});

test('players sort by each figure, and a tap opens one timeline', async () => {
  await startMatch();
  await tap('action-try', 'jersey-11', 'missed', 'jersey-10', 'action-penalty', 'jersey-10');
  await tap(
    'action-knockOn',
    'jersey-10',
    'action-red',
    'jersey-5',
    'action-dropGoal',
    'skip',
    'open-players',
  );
  expect(first(3)).toEqual([11, 10, 1]);
  shows('player-11-points', '5');
  shows('player-10-kicks', '1/2');
  shows('player-row-10', /1 knock-on/);
  shows('unassigned-points', /3 points with no player/);
  await tap('sort-kicks');
  expect(first(2)).toEqual([10, 1]);
  await tap('choose-order', 'order-cards');
  expect(first(2)).toEqual([5, 1]);

  await tap('player-row-10');
  const timeline = screen.getAllByTestId('player-event');
  expect(timeline).toHaveLength(3);
  expect(timeline[1]).toHaveTextContent(/Penalty\+3/);
});
