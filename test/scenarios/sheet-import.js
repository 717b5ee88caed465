import { MINUTE } from '@/lib/time';

import { nameTeams } from './setup';

const WEEK = 7 * 24 * 60 * MINUTE;
const SQUAD_NUMBERS = [...Array.from({ length: 20 }, (_, index) => index + 1), 24, 31];
const nameFor = (number) => `Sam Jones${'abcdefghij'[number % 10]}${'klmn'[Math.floor(number / 10)]}`;
const SQUAD = Object.fromEntries(SQUAD_NUMBERS.map((number) => [`sheet-name-${number}`, nameFor(number)]));

export async function paste(ui, text) {
  await ui.tap('paste-sheet');
  await ui.fill('paste-text', text);
  await ui.tap('confirm');
}

/** Harbour RFC play in maroon with numbers 1–20, 24 and 31. A week later, New Match is open. */
async function playLastWeek(ui) {
  await nameTeams(ui);
  await ui.tap('home-kit', 'kit-maroon', 'team-sheets');
  await paste(ui, SQUAD_NUMBERS.map((number) => `${number} ${nameFor(number)}`).join('\n'));
  await ui.tap('scan-apply', 'save-sheet', 'start-match', 'back');
  await ui.relaunch(WEEK);
  await ui.tap('new-match');
}

export const sheetImport = {
  async 'a pasted list overwrites only its ticked rows, as corrected'(ui) {
    await nameTeams(ui);
    await ui.tap('team-sheets');
    await ui.fill('sheet-name-9', 'Old Nine');
    await ui.fill('sheet-name-10', 'Old Ten');
    await paste(ui, '9 Noël Bruyère\n10 Sam Jones (c)\n11 Al Wu\n11 Joe Park');
    await ui.reads({ 'scan-row': [/Replaces Old Nine/, /Replaces Old Ten/, /Al Wu/, /11 is listed twice/] });
    await ui.tapNth('scan-tick', 0);
    await ui.tapNth('scan-edit', 3);
    await ui.fill('scan-number', '10');
    await ui.isDisabled('scan-apply');
    await ui.fill('scan-number', '31');
    await ui.fill('scan-name', 'Joe Parke');
    await ui.tap('scan-apply');
    await ui.holds({
      'sheet-name-9': 'Old Nine',
      'sheet-name-10': 'Sam Jones',
      'sheet-name-11': 'Al Wu',
      'sheet-name-31': 'Joe Parke',
    });
  },

  async 'two pasted teams can be swapped, and fill both sheets'(ui) {
    await nameTeams(ui);
    await ui.tap('team-sheets');
    await paste(ui, 'Kestrels\tDockers\n1 Al Wu\t1 Joe Park\n2 Sam Jones\t2 Huw Rees');
    await ui.reads({ 'scan-side': [/Harbour RFC.*Kestrels/, /Old Millians.*Dockers/] });
    await ui.tap('scan-swap', 'scan-apply');
    await ui.holds({ 'sheet-name-1': 'Joe Park' });
    await ui.tap('team-away');
    await ui.holds({ 'sheet-name-1': 'Al Wu' });
  },

  async 'a list with no numbers, or too large, says so and keeps what was typed'(ui) {
    await nameTeams(ui);
    await ui.tap('team-sheets');
    await paste(ui, '10 Sam Jones, '.repeat(9000));
    await ui.reads({ 'scan-problem': /100 KB/, 'scan-row': [] });
    await ui.fill('paste-text', 'See you at 12:45');
    await ui.tap('confirm');
    await ui.shows('No numbers found');
    await ui.tap('cancel', 'paste-sheet');
    await ui.holds({ 'paste-text': 'See you at 12:45' });
  },

  async 'two players swap numbers in two taps'(ui) {
    await nameTeams(ui);
    await ui.tap('team-sheets');
    await ui.fill('sheet-name-2', 'Kabir Pillay');
    await ui.fill('sheet-name-16', 'Al Wu');
    await ui.tap('sheet-number-16', 'swap-2');
    await ui.holds({ 'sheet-name-2': 'Al Wu', 'sheet-name-16': 'Kabir Pillay' });
    await ui.isChecked('sheet-starter-2');
  },

  async 'last week’s squad keeps its numbers and kit, and editing it leaves last week alone'(ui) {
    await playLastWeek(ui);
    await ui.fill('home-name', 'Castle Vale');
    await ui.fill('away-name', 'har');
    await ui.tap('away-suggestion');
    await ui.holds({ 'away-name': 'Harbour RFC' });
    await ui.reads({ 'away-squad': '22 names brought from Sat 9 Jan' });
    await ui.tap('away-kit');
    await ui.isChecked('kit-maroon');
    await ui.tap('cancel', 'team-sheets', 'team-away');
    await ui.holds({ ...SQUAD, 'sheet-name-21': '' });
    await ui.fill('sheet-name-24', 'Al Wu');
    await ui.tap('sheet-number-31', 'swap-1', 'save-sheet', 'start-match', 'back');
    await ui.tapNth('match-row', 1);
    await ui.hold('jersey-24');
    await ui.holds(SQUAD);
  },

  async 'a saved squad asks before it replaces typed names'(ui) {
    await playLastWeek(ui);
    await ui.tap('team-sheets');
    await ui.fill('sheet-name-1', 'Al Wu');
    await ui.tap('save-sheet');
    await ui.fill('home-name', 'Harb');
    await ui.tap('home-suggestion', 'cancel');
    await ui.reads({ 'team-sheets': /\D1 and 0 named/ });
    await ui.tap('home-suggestion', 'confirm');
    await ui.reads({ 'team-sheets': /22 and 0 named/ });
  },

  async 'a name typed in full brings nothing, and its squad is still there mid-match'(ui) {
    await playLastWeek(ui);
    await ui.fill('home-name', 'harbour rfc');
    await ui.fill('away-name', 'Castle Vale');
    await ui.tap('start-match');
    await ui.hold('jersey-1');
    await ui.holds({ 'sheet-name-1': '' });
    await ui.tap('last-squad', 'scan-apply');
    await ui.holds(SQUAD);
  },
};
