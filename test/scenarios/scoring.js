import { MINUTE, SECOND } from '@/lib/time';

// Each scenario runs in Jest under the iOS and Android presets, and in Chromium.
export const scoring = {
  async 'a try counts for its team and its player'(ui) {
    await ui.startMatch();
    await ui.tap('action-try', 'jersey-11');
    await ui.reads({ 'score-home': '5', 'score-away': '0', 'jersey-11-points': '5' });
  },

  async 'Undo takes back a conversion, says so, and offers Redo'(ui) {
    await ui.startMatch();
    await ui.isDisabled('undo');
    await ui.tap('action-try', 'jersey-11', 'action-conversion', 'skip', 'undo');
    await ui.reads({ 'score-home': '5', prompt: /Removed.*Conversion, Harbour RFC/ });
    await ui.tap('undo', 'redo', 'redo');
    await ui.reads({ 'score-home': '7', 'jersey-11-points': '5' });
    await ui.tap('undo', 'open-log');
    await ui.reads({ 'log-row': [/Kick-off/, /Try/] });
  },

  async 'a penalty try is worth 7 and has no scorer'(ui) {
    await ui.startMatch();
    await ui.tap('team-away', 'action-penaltyTry', 'jersey-4');
    await ui.reads({ 'score-away': '7', 'jersey-4-points': [], converted: [] });
    await ui.tap('open-log');
    await ui.reads({ 'log-row': [/Kick-off/, /Penalty try/], 'assign-player': [] });
    await ui.tap('back', 'open-menu', 'open-summary');
    await ui.shows(/Penalty try/);
  },

  async 'a converted try by the last kicker takes three taps'(ui) {
    await ui.startMatch();
    await ui.tap('action-try', 'jersey-11', 'missed', 'jersey-10');
    await ui.tap('action-try', 'jersey-14', 'converted');
    await ui.reads({ 'score-home': '12', 'jersey-10-points': '2', 'count-kickMissed': '1' });
  },

  async 'a stat counts at once and blocks nothing'(ui) {
    await ui.startMatch();
    await ui.tap('action-lineoutWon', 'action-knockOn', 'action-lineoutWon', 'action-penalty', 'jersey-10');
    await ui.reads({ 'count-lineoutWon': '2', 'count-knockOn': '1', 'jersey-10-points': '3' });
    await ui.tap('team-away');
    await ui.reads({ 'count-lineoutWon': '0' });
  },

  async 'a double tap counts once'(ui) {
    await ui.startMatch();
    await ui.tap('action-try', 'action-try');
    await ui.reads({ 'score-home': '5' });
    await ui.advance(300);
    await ui.tap('action-try');
    await ui.reads({ 'score-home': '10' });
  },

  async 'league has its own points, long-range drop goals and any number'(ui) {
    await ui.startMatch({ choose: ['format-league'] });
    await ui.tap(
      'action-dropGoal',
      'jersey-7',
      'long-range',
      'action-penaltyTry',
      'converted',
      'other-number',
    );
    await ui.fill('pick-number', '100');
    await ui.tap('confirm');
    await ui.shows(/from 1 to 99/);
    await ui.fill('pick-number', '21');
    await ui.tap('confirm');
    await ui.reads({
      'score-home': '8',
      'jersey-7-points': '2',
      'jersey-21-points': '2',
      'action-lineoutWon': [],
    });
  },

  async 'touch has one-point tries and no kicks'(ui) {
    await ui.startMatch({ choose: ['format-touch'] });
    await ui.tap('action-try', 'jersey-3');
    await ui.reads({ 'score-home': '1', converted: [], 'action-conversion': [], 'action-kickMissed': [] });
  },

  async 'a countdown runs into added time, and half time is logged'(ui) {
    await ui.startMatch({ choose: ['duration-60', 'clock-down'] });
    await ui.reads({ clock: '30:00', 'added-time': [] });
    await ui.advance(31 * MINUTE + 5 * SECOND);
    await ui.reads({ clock: '00:00', 'added-time': '+1:05' });
    await ui.tap('end-period', 'open-log');
    await ui.reads({ 'log-row': [/Kick-off/, /Half time/] });
  },

  async 'the second half starts at 40:00 whatever the first overran'(ui) {
    await ui.startMatch();
    await ui.advance(43 * MINUTE + 20 * SECOND);
    await ui.tap('end-period');
    await ui.advance(9 * MINUTE);
    await ui.reads({ clock: '43:20', 'break-length': 'Half time · 9:00' });
    await ui.tap('clock-toggle');
    await ui.reads({ clock: '40:00', period: '2H', 'added-time': [] });
    await ui.tap('resume-period');
    await ui.reads({ clock: '43:20', period: '1H', 'break-length': 'Half time · 9:00' });
  },

  async 'a level match is offered two separate halves of extra time'(ui) {
    await ui.startMatch({ choose: ['extra-time'] });
    await ui.tap('end-period', 'confirm', 'clock-toggle', 'end-period', 'confirm', 'start-extra-time');
    await ui.reads({ period: 'ET1', clock: '80:00' });
    await ui.tap('action-penalty', 'skip', 'end-period', 'confirm', 'clock-toggle');
    await ui.reads({ period: 'ET2', clock: '90:00' });
    await ui.advance(10 * MINUTE);
    await ui.tap('action-dropGoal', 'skip', 'end-period');
    await ui.reads({ 'score-home': '6', reopen: /Reopen/ });
    await ui.tap('open-log');
    await ui.reads({
      'log-row': [/Kick/, /Half/, /Second/, /Full/, /ET1/, /ET1 80:00/, /break/, /ET2/, /ET2 100:00/, /Full/],
    });
  },

  async 'a reopened match takes corrections with its clock stopped'(ui) {
    await ui.startMatch();
    await ui.tap(
      'end-period',
      'confirm',
      'clock-toggle',
      'action-try',
      'skip',
      'end-period',
      'confirm',
      'reopen',
    );
    await ui.advance(MINUTE);
    await ui.reads({ clock: '40:00' });
    await ui.tap('converted', 'skip', 'finish-match');
    await ui.reads({ 'score-home': '7', reopen: /Reopen/ });
  },

  async 'an action during a long pause brings a nudge'(ui) {
    await ui.startMatch();
    await ui.tap('clock-toggle', 'action-knockOn');
    await ui.reads({ nudge: [] });
    await ui.advance(30 * SECOND);
    await ui.tap('action-try', 'nudge', 'jersey-8');
    await ui.advance(SECOND);
    await ui.reads({ clock: '00:01', nudge: [], 'jersey-8-points': '5' });
  },

  async 'a match can be abandoned'(ui) {
    await ui.startMatch();
    await ui.tap('open-menu', 'abandon', 'confirm');
    await ui.shows(/Abandoned/);
  },
};
