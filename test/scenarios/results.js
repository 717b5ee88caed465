import { MINUTE, SECOND } from '@/lib/time';

async function endHalf(ui, minutes = 40) {
  await ui.advance(minutes * MINUTE);
  await ui.tap('end-period');
}

async function playOut(ui) {
  await endHalf(ui);
  await ui.tap('clock-toggle');
  await endHalf(ui);
}

/** From a fresh install to the summary of a 145–17 win. */
export async function runUpScore(ui, teams) {
  await ui.startMatch(teams);
  for (let tries = 0; tries < 29; tries += 1) {
    await ui.tap('action-try');
    await ui.advance(SECOND);
  }
  await ui.tap('team-away', 'action-try', 'action-penaltyTry', 'action-try');
  await playOut(ui);
}

export const results = {
  async 'a fresh install has no matches and one way to start'(ui) {
    await ui.open();
    await ui.shows('No matches yet');
    await ui.reads({ 'new-match': /New match/, 'match-row': [] });
  },

  async 'an unknown address leads Home'(ui) {
    await ui.open('/nowhere');
    await ui.shows('There is no screen at this address.');
    await ui.tap('back');
    await ui.shows('No matches yet');
  },

  async 'the live match is on top with its clock, and each row opens its own screen'(ui) {
    await ui.startMatch();
    await ui.tap('action-penalty', 'back', 'new-match');
    await ui.fill('home-name', 'Dockers');
    await ui.fill('away-name', 'Moorside');
    await ui.fill('venue', 'The Rec');
    await ui.tap('format-league', 'start-match', 'clock-toggle');
    await playOut(ui);
    await ui.tap('back');
    await ui.advance(SECOND);
    await ui.shows('January');
    await ui.reads({
      'match-row': [/Today · 15s.*3LIVE0.*1H 80:01/, /Dockers0FT0Moorside.*Sat 9 Jan · League · The Rec/],
    });
    await ui.tapNth('match-row', 0);
    await ui.reads({ clock: '80:01' });
    await ui.relaunch();
    await ui.tapNth('match-row', 1);
    await ui.reads({ reopen: 'Reopen' });
  },

  async 'a long press deletes a match, after asking'(ui) {
    await ui.startMatch();
    await ui.tap('back');
    await ui.hold('match-row');
    await ui.tap('cancel');
    await ui.hold('match-row');
    await ui.tap('confirm');
    await ui.shows('No matches yet');
    await ui.relaunch();
    await ui.shows('No matches yet');
  },

  async '145–17 reads whole on the summary and on Home'(ui) {
    await runUpScore(ui);
    await ui.reads({
      reopen: 'Reopen',
      'score-home': '145',
      'score-away': '17',
      'period-h1-home': '145',
      'scorers-try-away': /Penalty try 1′/,
    });
    await ui.tap('back');
    await ui.reads({ 'match-row': /145FT17/ });
  },

  async 'the summary keeps extra time apart, and Reopen leaves the clock stopped'(ui) {
    await ui.startMatch({ choose: ['extra-time'] });
    await playOut(ui);
    await ui.tap('start-extra-time');
    await endHalf(ui, 10);
    await ui.tap('clock-toggle', 'action-dropGoal', 'jersey-10');
    await endHalf(ui, 10);
    await ui.reads({
      outcome: 'After extra time',
      'period-et1-home': '0',
      'period-et2-home': '3',
      'scorers-dropGoal-home': 'No. 10 (91′)',
    });
    await ui.tap('open-players', 'back', 'open-log', 'back', 'reopen');
    await ui.advance(MINUTE);
    await ui.reads({ clock: '100:00', 'score-home': '3' });
    await ui.tap('back');
    await ui.reads({ 'match-row': /Back to the match/ });
  },

  async 'a match in play has a summary with no Reopen, and an abandoned one says so'(ui) {
    await ui.startMatch();
    await ui.advance(12 * MINUTE + SECOND);
    await ui.tap('open-menu', 'open-summary');
    await ui.reads({ 'period-h1-home': '0', reopen: [] });
    await ui.tap('back', 'open-menu', 'abandon', 'confirm');
    await ui.reads({ outcome: 'Abandoned at 13′' });
    await ui.tap('back');
    await ui.reads({ 'match-row': /Abandoned/ });
  },
};
