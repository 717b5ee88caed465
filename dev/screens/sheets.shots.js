import { startPeriod } from '@/lib/match/period-commands';

import { chooseFile } from '../../test/browser/scan';
import { seedMatch } from '../../test/browser/seed';
import { squadNames } from '../../test/fixtures/sheet-photo';
import { paste } from '../../test/scenarios/sheet-import';
import { SHEETS } from '../demo-match';
import { tour } from './camera';

const MESSAGE = `🏉 *1st XV v Old Millians*
1. Gwilym Meyer
2. Kabir Pillay
3. TBC
4. Hennie van der Westhuizen-Featherstonehaugh
5. Noël Bruyère (c)
5. Dara O'Hara
24) Sina Leavasa-Brown 💪`;

const BOTH_TEAMS = [
  'Kestrels\tDockers',
  ...squadNames().map((name, at) => `${at + 1} ${name}\t${at + 1} ${squadNames(4)[at]}`),
];

tour('a new match', async ({ app, snap }) => {
  await app.open('/new');
  await snap('new-match');
  await app.tap('duration-custom', 'extra-time', 'start-match');
  await snap('new-match-errors');
  await app.tap('home-kit');
  await snap('new-match-kit');
  await app.tap('cancel', 'change-rules');
  await snap('new-match-rules');
});

tour('saved squads and lists', async ({ app, page, snap }) => {
  await seedMatch(page, [[0, startPeriod]], { sheets: SHEETS, setup: { homeKit: 'maroon' } });
  await app.open('/new');
  await snap('new-match-known-teams');
  await app.tapNth('home-suggestion', 0);
  await app.fill('away-name', 'Llanfairpwllgwyngyll Athletic');
  await snap('new-match-squad');
  await app.tap('team-sheets');
  await snap('sheet');
  await app.tap('sheet-number-2');
  await snap('sheet-swap');
  await app.tap('cancel', 'paste-sheet');
  await snap('sheet-paste');
  await app.fill('paste-text', MESSAGE);
  await app.tap('confirm');
  await snap('sheet-preview');
  await app.tapNth('scan-edit', 2);
  await app.fill('scan-number', '2');
  await snap('sheet-preview-correct');
  await app.tap('cancel');
  await paste(app, BOTH_TEAMS.join('\n'));
  await snap('sheet-preview-both');
});

tour('scanning', async ({ app, page, snap }) => {
  await page.context().grantPermissions(['camera']);
  // A reader that stops half way, to be photographed.
  await page.addInitScript(() => {
    const { Worker } = globalThis;
    globalThis.Worker = function stalled() {
      return new Worker(URL.createObjectURL(new Blob(['postMessage({ progress: 0.6 })'])));
    };
  });
  await app.open('/sheet');
  await app.tap('scan-sheet');
  await app.id('scan-gallery').waitFor();
  await snap('scan');
  await chooseFile(page, 'scan-gallery', 'assets/icon.png');
  await page.getByText('Reading the names').waitFor();
  await snap('scan-reading');
  await app.tap('scan-cancel');
  await chooseFile(page, 'scan-gallery', 'package.json');
  await app.id('scan-problem').waitFor();
  await snap('scan-refused');
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await app.tap('cancel', 'scan-sheet');
  await app.id('camera-denied').waitFor();
  await snap('scan-denied');
});
