import { MINUTE } from '@/lib/time';

import { nameTeams } from './setup';

export const teamSheet = {
  async 'names typed before the match reach it, whatever the format becomes'(ui) {
    await nameTeams(ui);
    await ui.tap('team-sheets');
    await ui.fill('sheet-name-22', 'Sam Jones');
    await ui.tap('team-away');
    await ui.holds({ 'sheet-name-22': '' });
    await ui.fill('sheet-name-6', 'Joe Park');
    await ui.tap('save-sheet');
    await ui.reads({ 'team-sheets': /1 and 1 named/ });
    await ui.tap('format-sevens', 'start-match');
    await ui.reads({ 'jersey-13': /13/, 'jersey-14': [] });
    await ui.tap('action-try', 'jersey-22', 'open-log');
    await ui.reads({ 'log-row': /Sam Jones/ });
  },

  async 'numbers are added, changed and removed, and a duplicate is refused'(ui) {
    await nameTeams(ui);
    await ui.tap('format-league', 'team-sheets');
    await ui.reads({ 'sheet-name-18': [] });
    await ui.tap('add-number');
    await ui.fill('sheet-name-18', 'Al Wu');
    await ui.tap('sheet-number-18');
    for (const [typed, error] of [
      ['7', /Number 7 is already/],
      ['100', /1 to 99/],
      ['0', /1 to 99/],
    ]) {
      await ui.fill('new-number', typed);
      await ui.tap('confirm');
      await ui.reads({ 'field-error': error });
    }
    await ui.fill('new-number', '99');
    await ui.tap('confirm', 'sheet-number-17', 'remove-number');
    await ui.holds({ 'sheet-name-99': 'Al Wu' });
    await ui.tap('save-sheet', 'start-match');
    await ui.reads({ 'jersey-17': [], 'jersey-18': [], 'jersey-99': /99/ });
  },

  async 'marked starters play the minutes'(ui) {
    await nameTeams(ui);
    await ui.tap('team-sheets', 'sheet-starter-20');
    await ui.reads({ 'starter-count': '16 starting, 1 too many' });
    await ui.tap('sheet-starter-2');
    await ui.reads({ 'starter-count': '15 starting' });
    await ui.tap('save-sheet', 'start-match', 'clock-toggle');
    await ui.advance(5 * MINUTE);
    await ui.tap('open-players');
    await ui.reads({ 'player-20-minutes': '5', 'player-15-minutes': '5', 'player-2-minutes': /^\D$/ });
  },

  async 'a long press on a jersey names a player mid-match, past events too'(ui) {
    await ui.startMatch();
    await ui.tap('team-away', 'action-try', 'jersey-10', 'team-home', 'team-away');
    await ui.hold('jersey-10');
    await ui.fill('sheet-name-10', 'Rhys Ellis');
    await ui.isChecked('team-away');
    await ui.advance(MINUTE);
    await ui.tap('save-sheet');
    await ui.reads({ clock: '01:01' });
    await ui.tap('open-log');
    await ui.reads({ 'log-row': [/Kick-off/, /Rhys Ellis/] });
  },

  async 'names typed mid-match outlive a kill before Save, unless discarded'(ui) {
    await ui.startMatch();
    await ui.tap('open-menu', 'team-sheets');
    await ui.fill('sheet-name-1', 'Gwilym Meyer');
    await ui.relaunch();
    await ui.tap('match-row', 'open-menu', 'team-sheets');
    await ui.fill('sheet-name-2', 'Kabir Pillay');
    await ui.tap('back', 'confirm');
    await ui.relaunch();
    await ui.tap('match-row', 'open-menu', 'team-sheets');
    await ui.holds({ 'sheet-name-1': 'Gwilym Meyer', 'sheet-name-2': '' });
  },

  async 'leaving asks only when something has changed'(ui) {
    await nameTeams(ui);
    await ui.tap('team-sheets', 'back', 'team-sheets');
    await ui.fill('sheet-name-1', 'Gwilym Meyer');
    await ui.tap('back');
    await ui.shows('Discard your changes?');
    await ui.tap('cancel', 'save-sheet', 'team-sheets');
    await ui.fill('sheet-name-2', 'Kabir Pillay');
    await ui.tap('back', 'confirm', 'team-sheets');
    await ui.holds({ 'sheet-name-1': 'Gwilym Meyer', 'sheet-name-2': '' });
  },

  async 'Save goes to a name that is too long, on either tab'(ui) {
    await nameTeams(ui);
    await ui.tap('team-sheets');
    await ui.fill('sheet-name-23', 'N'.repeat(61));
    await ui.tap('team-away', 'save-sheet');
    await ui.isChecked('team-home');
    await ui.reads({ 'field-error': /60 characters/ });
  },
};
