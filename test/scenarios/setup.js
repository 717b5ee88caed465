import { MINUTE } from '@/lib/time';

export async function nameTeams(ui) {
  await ui.open();
  await ui.tap('new-match');
  await ui.fill('home-name', 'Harbour RFC');
  await ui.fill('away-name', 'Old Millians');
}

export const setup = {
  async 'both names are required, and must differ'(ui) {
    await ui.open();
    await ui.tap('new-match');
    await ui.fill('home-name', '   ');
    await ui.tap('start-match');
    await ui.reads({ 'field-error': [/home team’s name is required/, /away team’s name is required/] });
    await ui.fill('home-name', 'Harbour RFC');
    await ui.fill('away-name', ' harbour rfc ');
    await ui.reads({ 'field-error': /different names/ });
    await ui.fill('home-name', 'Dockers');
    await ui.reads({ 'field-error': [] });
    await ui.tap('start-match');
    await ui.reads({ clock: '00:00' });
  },

  async 'a long name is refused whole, not cut'(ui) {
    await nameTeams(ui);
    await ui.fill('home-name', 'H'.repeat(31));
    await ui.fill('venue', 'V'.repeat(61));
    await ui.tap('start-match');
    await ui.reads({ 'field-error': [/30 characters or fewer \(now 31\)/, /60 characters/] });
    await ui.holds({ 'home-name': 'H'.repeat(31) });
    await ui.fill('home-name', 'H'.repeat(30));
    await ui.fill('venue', '');
    await ui.tap('start-match');
    await ui.reads({ 'score-home': '0' });
  },

  async 'every mistake shows at once, and goes when it is mended'(ui) {
    await nameTeams(ui);
    await ui.fill('away-name', 'Harbour RFC');
    await ui.tap('duration-custom', 'extra-time');
    await ui.fill('duration-minutes', '121');
    await ui.fill('extra-time-minutes', '21');
    await ui.tap('start-match');
    await ui.reads({ 'field-error': [/different names/, /1 to 120/, /1 to 20/] });
    await ui.fill('away-name', 'Dockers');
    await ui.tap('duration-60', 'duration-custom', 'extra-time', 'clock-down');
    await ui.reads({ 'field-error': [] });
    await ui.tap('start-match');
    await ui.reads({ clock: '30:00' });
  },

  async 'a format brings its length and its points, with union values a tap away'(ui) {
    await nameTeams(ui);
    await ui.isChecked('format-union15', 'duration-80', 'clock-up');
    await ui.tap('format-sevens');
    await ui.holds({ 'duration-minutes': '14' });
    await ui.tap('format-touch');
    await ui.holds({ 'duration-minutes': '40' });
    await ui.tap('format-league');
    await ui.isChecked('duration-80');
    await ui.reads({ 'rules-line': /^Try\s4/ });
    await ui.tap('union-values', 'start-match', 'action-try');
    await ui.reads({ 'score-home': '5', 'jersey-18': [] });
  },

  async 'taking the other team’s kit swaps the two'(ui) {
    await nameTeams(ui);
    await ui.tap('home-kit', 'kit-navy', 'away-kit');
    await ui.isChecked('kit-green');
  },

  async 'a kill loses nothing typed, and Start leaves a clean form'(ui) {
    await nameTeams(ui);
    await ui.tap('format-sevens', 'team-sheets');
    await ui.fill('sheet-name-10', 'Sam Jones');
    await ui.tap('team-away');
    await ui.relaunch(MINUTE);
    await ui.tap('new-match');
    await ui.holds({ 'home-name': 'Harbour RFC', 'duration-minutes': '14' });
    await ui.reads({ 'team-sheets': /1 and 0 named/ });
    await ui.tap('start-match', 'back', 'new-match');
    await ui.holds({ 'home-name': '' });
    await ui.isChecked('format-union15', 'duration-80');
    await ui.reads({ 'team-sheets': /Optional/, 'clear-draft': [] });
  },

  async 'Clear empties the form'(ui) {
    await nameTeams(ui);
    await ui.tap('format-touch', 'back', 'new-match', 'clear-draft', 'confirm');
    await ui.holds({ 'home-name': '', 'away-name': '' });
    await ui.isChecked('format-union15');
    await ui.reads({ 'clear-draft': [] });
    await ui.fill('home-name', 'Dockers');
    await ui.tap('back', 'new-match');
    await ui.holds({ 'home-name': 'Dockers', 'away-name': '' });
  },

  async 'changed rules are checked, then run the match'(ui) {
    await nameTeams(ui);
    await ui.tap('format-league', 'change-rules');
    await ui.fill('rule-sin-bin', '7');
    await ui.tap('union-values');
    await ui.holds({ 'rule-try': '5', 'rule-longRange': '0', 'rule-sin-bin': '7' });
    await ui.fill('rule-try', '');
    await ui.fill('rule-squad', '12');
    await ui.tap('confirm');
    await ui.reads({ 'field-error': [/1 to 20/, /No more than the squad/] });
    await ui.fill('rule-try', '6');
    await ui.fill('rule-squad', '14');
    await ui.reads({ 'field-error': [] });
    await ui.tap('rule-red', 'rule-sudden-death', 'rule-hia-removal', 'confirm');
    await ui.reads({ 'rules-line': /off\sfor\sgood.*20-min\sred.*Sudden\sdeath/, 'rule-set': [] });
    await ui.tap('start-match', 'action-try', 'action-yellow', 'jersey-4', 'action-red', 'jersey-5');
    await ui.reads({ 'score-home': '6', 'timer-chip': [/7:00/, /20:00/], 'jersey-15': [] });
  },

  async 'rules are saved by name, picked again and deleted'(ui) {
    await nameTeams(ui);
    await ui.tap('format-sevens', 'change-rules');
    await ui.fill('rule-on-field', '10');
    await ui.fill('rule-set-name', 'Tens');
    await ui.tap('confirm', 'start-match', 'back');
    await ui.relaunch();
    await ui.tap('new-match', 'rule-set');
    await ui.isChecked('format-sevens', 'rule-set');
    await ui.reads({ 'rules-line': /10\sa\sside/ });
    await ui.tap('change-rules', 'standard-rules');
    await ui.holds({ 'rule-on-field': '7' });
    await ui.tap('saved-rule-set');
    await ui.holds({ 'rule-on-field': '10' });
    await ui.tap('delete-rule-set', 'keep-rule-set', 'delete-rule-set', 'confirm-delete-rule-set', 'cancel');
    await ui.reads({ 'rule-set': [], 'rules-line': /10\sa\sside/ });
  },

  async 'a match’s details are corrected while its clock runs'(ui) {
    await ui.startMatch();
    await ui.tap('action-try', 'open-menu', 'open-details');
    await ui.fill('home-name', 'old millians');
    await ui.tap('save-details');
    await ui.reads({ 'field-error': /different names/ });
    await ui.fill('home-name', 'Dockers');
    await ui.tap('duration-60', 'clock-down', 'team-sheets', 'save-sheet', 'back');
    await ui.shows('Discard your changes?');
    await ui.advance(MINUTE);
    await ui.tap('cancel', 'save-details');
    await ui.reads({ clock: '29:00', 'score-home': '5', 'team-home': /Dockers/ });
  },
};
