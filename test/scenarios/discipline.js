import { MINUTE, SECOND } from '@/lib/time';

async function yellowAt(ui, minutes) {
  await ui.startMatch();
  await ui.advance(minutes * MINUTE);
  await ui.tap('team-away', 'action-yellow', 'jersey-6');
}

export const discipline = {
  async 'a sin-bin runs only with the match clock'(ui) {
    await yellowAt(ui, 1);
    await ui.reads({ 'timer-chip': /6.*Old Millians.*10:00/, 'on-field': /15 v 14/ });
    await ui.advance(20 * SECOND);
    await ui.tap('clock-toggle');
    await ui.advance(MINUTE);
    await ui.reads({ 'timer-chip': /9:40/ });
    await ui.tap('clock-toggle');
    await ui.advance(40 * SECOND);
    await ui.reads({ 'timer-chip': /9:00/ });
    await ui.tap('undo');
    await ui.reads({ 'timer-chip': [], 'on-field': /15 v 15/ });
  },

  async 'an assessment runs 15 minutes and then asks'(ui) {
    await ui.startMatch();
    await ui.tap('action-hia', 'jersey-9');
    await ui.reads({ 'timer-chip': /15:00/ });
    await ui.advance(15 * MINUTE);
    await ui.reads({ returned: 'Returned', 'not-returned': 'Not returned' });
    await ui.tap('action-try', 'jersey-11', 'returned', 'open-log');
    await ui.reads({ 'log-row': [/Kick-off/, /HIA/, /Try/, /HIA returned/] });
  },

  async 'a bin that ended while the phone was locked says how long ago'(ui) {
    await yellowAt(ui, 10);
    await ui.advance(12 * MINUTE);
    await ui.reads({ clock: '22:00', 'timer-chip': /Return.*2:00 ago/, 'on-field': /15 v 15/ });
    await ui.tap('timer-chip');
    await ui.reads({ 'timer-chip': [] });
  },

  async 'an expiry shows on whichever screen is open'(ui) {
    await yellowAt(ui, 1);
    await ui.tap('open-players');
    await ui.reads({ 'timer-chip': [] });
    await ui.advance(10 * MINUTE);
    await ui.reads({ 'timer-chip': /Return/ });
  },

  async 'a bin runs in added time and carries over the break'(ui) {
    await yellowAt(ui, 36);
    await ui.advance(7 * MINUTE);
    await ui.tap('end-period');
    await ui.advance(12 * MINUTE);
    await ui.tap('clock-toggle');
    await ui.reads({ 'timer-chip': /3:00/ });
    await ui.advance(3 * MINUTE);
    await ui.reads({ clock: '43:00', 'timer-chip': /Return/ });
  },

  async 'Resume takes back a half ended by mistake'(ui) {
    await yellowAt(ui, 27);
    await ui.advance(4 * MINUTE);
    await ui.tap('end-period', 'confirm', 'resume-period');
    await ui.reads({ period: '1H', clock: '31:00', 'timer-chip': /6:00/ });
    await ui.tap('open-log');
    await ui.reads({ 'log-row': [/Kick-off/, /Yellow/] });
  },

  async 'a second yellow offers a red'(ui) {
    await yellowAt(ui, 1);
    await ui.advance(11 * MINUTE);
    await ui.tap('action-yellow', 'jersey-6', 'make-red');
    await ui.advance(11 * MINUTE);
    await ui.reads({ 'timer-chip': [], 'on-field': /15 v 14/ });
  },

  async 'a card with no number counts down, and its chip can be named, corrected and ended'(ui) {
    await ui.startMatch();
    await ui.tap('action-yellow', 'skip');
    await ui.advance(MINUTE);
    await ui.reads({ 'timer-chip': /#\?.*9:00/, 'on-field': /14 v 15/ });
    await ui.tap('timer-chip', 'timer-player', 'pick-7', 'timer-chip');
    await ui.fill('timer-minutes', '8');
    await ui.tap('confirm');
    await ui.reads({ 'timer-chip': /7.*8:00/ });
    await ui.tap('timer-chip', 'timer-return');
    await ui.reads({ 'timer-chip': [], 'on-field': /15 v 15/ });
  },

  async 'setting the clock moves timers only when asked'(ui) {
    await yellowAt(ui, 10);
    await ui.tap('set-clock');
    await ui.fill('clock-minutes', '12');
    await ui.tap('confirm');
    await ui.reads({ clock: '12:00', 'timer-chip': /10:00/ });
    await ui.tap('set-clock', 'move-timers');
    await ui.fill('clock-minutes', '15');
    await ui.tap('confirm');
    await ui.reads({ clock: '15:00', 'timer-chip': /7:00/ });
  },

  async 'three substitutions take eight taps, timed when the sheet opened'(ui) {
    await ui.startMatch();
    await ui.advance(20 * MINUTE);
    await ui.tap('action-sub');
    await ui.advance(MINUTE);
    await ui.tap('sub-off-1', 'sub-on-17', 'sub-off-2', 'sub-on-16', 'sub-off-3', 'sub-on-18', 'confirm');
    await ui.tap('open-log');
    await ui.reads({ 'log-row': [/Kick-off/, /17.*1.*20:00/, /16.*2.*20:00/, /18.*3.*20:00/] });
  },

  async 'typed substitution numbers must be from 1 to 99 and differ'(ui) {
    await ui.startMatch();
    await ui.tap('action-sub');
    await ui.fill('sub-off', '5');
    await ui.fill('sub-on', '100');
    await ui.tap('confirm');
    await ui.shows(/from 1 to 99/);
    await ui.fill('sub-on', '5');
    await ui.shows(/must differ/);
    await ui.fill('sub-on', '31');
    await ui.tap('confirm');
    await ui.reads({ prompt: /31 on for No. 5/, 'jersey-31': /31/ });
  },

  async 'assessment cover is swapped back after Returned'(ui) {
    await ui.startMatch();
    await ui.tap('action-hia', 'jersey-9', 'action-sub', 'sub-off-9', 'sub-on-21', 'confirm');
    await ui.reads({ prompt: /HIA cover/, 'on-field': /15 v 15/ });
    await ui.advance(15 * MINUTE);
    await ui.tap('returned', 'swap-back');
    await ui.advance(5 * MINUTE);
    await ui.tap('open-players');
    await ui.reads({ 'player-9-minutes': '5', 'player-21-minutes': '15' });
  },

  async 'a blood replacement runs in real time and swaps back'(ui) {
    await ui.startMatch();
    await ui.tap('clock-toggle', 'action-sub', 'sub-off-4', 'sub-on-19', 'sub-reason-blood', 'confirm');
    await ui.advance(15 * MINUTE);
    await ui.tap('returned', 'open-log');
    await ui.reads({ 'log-row': [/Kick-off/, /Blood sub/, /Swap back/] });
  },
};
