import { readdirSync, readFileSync } from 'node:fs';

import { expect, MINUTE, test } from './app';
import { chooseFile, namesOn, openScan, previewShown } from './scan';

const FOLDER = `${process.env.DATA_DIR}/team-sheets/photos`;

const plain = (name = '') => name.normalize('NFD').replace(/\p{M}/gu, '').replace(/[‘’]/g, "'");

test('sample photos give 95% of their rows, and at most 1% of ticked rows are wrong', async ({
  app,
  page,
}) => {
  test.skip(!process.env.DATA_DIR, 'DATA_DIR names the folder of sample data');
  test.setTimeout(10 * MINUTE);
  const count = { rows: 0, right: 0, ticked: 0, accented: 0, accentsKept: 0 };
  await openScan(app);
  for (const photo of readdirSync(FOLDER).filter((name) => name.endsWith('.jpg'))) {
    const { teams } = JSON.parse(readFileSync(`${FOLDER}/${photo.replace(/jpg$/, 'json')}`, 'utf8'));
    await chooseFile(page, 'scan-gallery', `${FOLDER}/${photo}`);
    await previewShown(page);
    await app.tap('scan-apply');
    for (const [index, team] of ['home', 'away'].entries()) {
      const names = await namesOn(app, page, team);
      count.ticked += Object.keys(names).length;
      for (const [number, name] of Object.entries(teams[index] ?? {})) {
        count.rows++;
        count.right += plain(names[number]) === plain(name);
        count.accented += plain(name) !== name;
        count.accentsKept += plain(name) !== name && names[number] === name;
      }
    }
    await app.tap('back', 'confirm', 'team-sheets', 'scan-sheet');
  }
  console.log(count);
  expect(count.right / count.rows).toBeGreaterThanOrEqual(0.95);
  expect(1 - count.right / count.ticked).toBeLessThanOrEqual(0.01);
});
