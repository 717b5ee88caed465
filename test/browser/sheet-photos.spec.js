import { readdirSync, readFileSync } from 'node:fs';

import { expect, MINUTE, test } from './app';
import { chooseFile, namesOn, openScan, previewShown } from './scan';

const FOLDER = `${process.env.DATA_DIR}/team-sheets/photos`;

const plain = (name = '') => name.normalize('NFD').replace(/\p{M}/gu, '').replace(/[‘’]/g, "'");

const readerIsCached = (page) =>
  page.evaluate(async () => (await (await globalThis.caches.open('ruckside-reader')).keys()).length > 0);

test('offline, sample photos give 95% of their rows, and at most 1% of ticked rows are wrong', async ({
  app,
  page,
  context,
}) => {
  test.skip(!process.env.DATA_DIR, 'DATA_DIR names the folder of sample data');
  test.setTimeout(10 * MINUTE);
  const count = { rows: 0, right: 0, ticked: 0, invented: 0, accented: 0, accentsKept: 0 };
  await openScan(app);
  await expect.poll(() => readerIsCached(page), { timeout: 30_000 }).toBe(true);
  await context.setOffline(true);
  for (const photo of readdirSync(FOLDER).filter((name) => name.endsWith('.jpg'))) {
    const { teams } = JSON.parse(readFileSync(`${FOLDER}/${photo.replace(/jpg$/, 'json')}`, 'utf8'));
    await chooseFile(page, 'scan-gallery', `${FOLDER}/${photo}`);
    await previewShown(page);
    await app.tap('scan-apply');
    for (const [index, team] of ['home', 'away'].entries()) {
      const names = await namesOn(app, page, team);
      count.ticked += Object.keys(names).length;
      count.invented += Object.keys(names).filter((number) => !teams[index]?.[number]).length;
      for (const [number, name] of Object.entries(teams[index] ?? {})) {
        count.rows++;
        if (plain(names[number]) === plain(name)) count.right++;
        else console.log(`${photo}: ${number} ${name} came as ${names[number] ?? 'no ticked row'}`);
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
