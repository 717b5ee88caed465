import { screen, within } from '@testing-library/react-native';

import { advance, fill, MINUTE, relaunch, startMatch, tap } from './app';

const rows = () => screen.queryAllByTestId('log-row');
const row = (label) => rows().find((candidate) => within(candidate).queryByText(label));
const inRow = (label, testID) => within(row(label)).getByTestId(testID);
const shows = (testID, text) => expect(screen.getByTestId(testID)).toHaveTextContent(text);

test('deleting a try asks first, then takes its points off', async () => {
  await startMatch();
  await tap('action-try', 'jersey-11', 'action-penalty', 'jersey-10');
  shows('score-home', '8');
  await tap('open-log');
  await tap(inRow('Try', 'delete-event'), 'cancel');
  expect(rows()).toHaveLength(3);
  await tap(inRow('Try', 'delete-event'), 'confirm');
  expect(row('Penalty')).toHaveTextContent(/3–0/);
  await tap('back');
  shows('score-home', '3');
});

test('"#?" gives a past try to a player', async () => {
  await startMatch();
  await tap('action-try', 'skip', 'open-log', 'assign-player', 'pick-14');
  expect(row('Try')).toHaveTextContent(/No\. 14/);
  expect(screen.queryByText('#?')).toBeNull();
  await tap('back');
  shows('jersey-14-points', '5');
});

test('a try entered just before a kill stands, with "#?", and the clock has run on', async () => {
  await startMatch();
  await advance(10 * MINUTE);
  await tap('action-try');
  await relaunch(5 * MINUTE);
  await tap('match-row');
  shows('score-home', '5');
  shows('clock', '15:00');
  await tap('open-log');
  expect(row('Try')).toHaveTextContent(/#\?.*1H 10:00/);
});

test('a converted try moves to the other team with its times, and Restore moves it back', async () => {
  await startMatch();
  for (const action of ['try', 'conversion', 'penalty', 'knockOn', 'dropGoal']) {
    await advance(MINUTE);
    await tap(`action-${action}`, 'jersey-10');
  }
  await tap('open-log');
  await tap(inRow('Try', 'edit-event'), 'event-team-away', 'confirm');
  expect(row('Try')).toHaveTextContent(/Old Millians.*1H 01:00.*0–5/);
  expect(row('Conversion')).toHaveTextContent(/Old Millians.*1H 02:00.*0–7/);
  expect(row('Drop goal')).toHaveTextContent(/Harbour RFC.*1H 05:00.*6–7/);
  await tap('restore');
  expect(row('Drop goal')).toHaveTextContent(/13–0/);
});

test('a converted try can be deleted with its conversion, or alone', async () => {
  await startMatch();
  await tap('action-try', 'jersey-11', 'action-conversion', 'jersey-10', 'open-log');
  await tap(inRow('Try', 'delete-event'), 'delete-with-kick');
  expect(rows()).toHaveLength(1);
  await tap('restore');
  await tap(inRow('Try', 'delete-event'), 'confirm');
  expect(row('Conversion')).toHaveTextContent(/2–0/);
});

test('a missed card is added at its time, and its timer has run since', async () => {
  await startMatch();
  await advance(12 * MINUTE);
  await tap('action-try', 'jersey-11', 'open-log', 'add-event', 'event-team-away');
  await tap('event-type', 'event-type-yellow', 'event-player', 'pick-6');
  await fill('event-time-minutes', '13');
  expect(screen.getByText('The clock has not shown that time. It is at 12:00.')).toBeOnTheScreen();
  expect(screen.getByTestId('confirm')).toBeDisabled();
  await fill('event-time-minutes', '8');
  await tap('confirm');
  expect(rows()[1]).toHaveTextContent(/Yellow card.*No\. 6.*6:00 left.*Old Millians.*1H 08:00/);
});

test('an event becomes a substitution only with two numbers that differ', async () => {
  await startMatch();
  await tap(
    'action-penalty',
    'jersey-2',
    'open-log',
    'edit-event',
    'event-type',
    'event-type-sub-injury',
    'confirm',
  );
  expect(screen.getByText('Choose who went off and who came on')).toBeOnTheScreen();
  await tap('event-on', 'pick-2', 'confirm');
  expect(screen.getByText('The numbers off and on must differ')).toBeOnTheScreen();
  await tap('event-on', 'pick-16', 'confirm');
  expect(row('Injury sub')).toHaveTextContent(/No\. 16.*No\. 2/);
  await tap('back');
  shows('score-home', '0');
});

test('a filter keeps one group, with the running score of the whole match', async () => {
  await startMatch();
  await tap('action-try', 'jersey-11', 'action-yellow', 'jersey-4', 'open-log', 'filter-score');
  expect(row('Try')).toHaveTextContent(/5–0/);
  expect(row('Yellow card')).toBeUndefined();
  await tap('filter-sub');
  expect(screen.getByText('None logged')).toBeOnTheScreen();
});
