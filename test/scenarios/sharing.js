import { PALETTES } from '@/constants/tokens';
import { MINUTE } from '@/lib/time';

async function playOut(ui) {
  await ui.startMatch();
  await ui.tap('action-try', 'jersey-11', 'open-menu', 'team-sheets');
  await ui.fill('sheet-name-11', 'Al Wu');
  await ui.tap('save-sheet');
  await ui.advance(40 * MINUTE);
  await ui.tap('end-period', 'clock-toggle', 'action-scrumWon');
  await ui.advance(10 * MINUTE);
  await ui.tap('action-sub', 'sub-off-2', 'sub-on-16', 'confirm');
  await ui.advance(30 * MINUTE);
  await ui.tap('end-period');
}

export const sharing = {
  async 'a long log turns the X counter red, and WhatsApp has no hashtags'(ui) {
    await ui.startMatch({ home: '#1 XV' });
    for (let round = 0; round < 5; round++) await ui.tap('action-try', 'action-conversion', 'jersey-10');
    await ui.tap('open-share', 'share-scope-full');
    await ui.hasColor('share-count', PALETTES.light.live);
    await ui.reads({ 'share-preview': /#1XVVOldMillians #1XV #OldMillians$/ });
    await ui.tap('share-tab-whatsapp');
    await ui.reads({ 'share-preview': /^[^#]*Conversion[^#]*$/, 'share-count': [] });
    await ui.tap('share-tab-x', 'share-trim');
    await ui.hasColor('share-count', PALETTES.light.ink);
  },

  async 'the summary has stats and substitutions, and the season both players'(ui) {
    await playOut(ui);
    await ui.reads({ 'stat-scrumWonRate-home': '100%', 'change-home': /51′.*16.*2/ });
    await ui.tap('back', 'open-season');
    await ui.reads({
      'season-won': '1',
      'season-for': '5',
      'season-player': [/Al Wu11805/, ...Array(13).fill(/1–80/), /No. 21–50/, /No. 161–30/],
    });
    await ui.tap('season-team');
    await ui.tapNth('season-club', 1);
    await ui.tap('season-results');
    await ui.reads({ 'season-result': /Harbour RFC.*Lost/ });
  },

  async 'Play again keeps the team and its squad, and search finds the old match'(ui) {
    await playOut(ui);
    await ui.tap('play-again', 'again-home');
    await ui.fill('away-name', 'Dockers');
    await ui.tap('start-match', 'jersey-11');
    await ui.reads({ 'score-home': '0', 'team-home': /Harbour RFC/, prompt: /11 Al Wu/ });
    await ui.tap('back');
    await ui.fill('search', 'kestrels');
    await ui.shows('No match found');
    await ui.fill('search', 'millians');
    await ui.reads({ 'match-row': [/Dockers/, /Old Millians/] });
  },

  async 'a match can be deleted from its summary'(ui) {
    await playOut(ui);
    await ui.tap('delete-match', 'confirm');
    await ui.shows('No matches yet');
  },

  async 'Settings outlive the app and start each new match'(ui) {
    await ui.startMatch();
    await ui.tap('back', 'open-settings', 'theme-dark', 'clock-down', 'duration-custom');
    await ui.fill('duration-minutes', '121');
    await ui.shows(/1 to 120/);
    await ui.fill('duration-minutes', '50');
    await ui.relaunch();
    await ui.tap('new-match');
    await ui.fill('home-name', 'A');
    await ui.fill('away-name', 'B');
    await ui.tap('start-match');
    await ui.reads({ clock: '25:00' });
    await ui.hasColor('clock', PALETTES.dark.ink);
  },
};
