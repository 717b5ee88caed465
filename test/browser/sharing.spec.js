import { readFileSync } from 'node:fs';

import twitter from 'twitter-text';

import { sharing } from '../scenarios/sharing';
import { expect, test } from './app';
import { scenarioUi } from './scenarios';

for (const [name, scenario] of Object.entries(sharing))
  test(name, ({ app, page }) => scenario(scenarioUi(app, page)));

test('the browser’s share sheet gets what was previewed and counted', async ({ app, page }) => {
  await page.addInitScript(() => (navigator.share = async ({ text }) => void (window.shared = text)));
  await app.startMatch({ home: 'J.Wales 東京 🇫🇯' });
  await app.tap('action-try', 'open-share');
  const text = await app.id('share-preview').textContent();
  await expect(app.id('share-count')).toHaveText(`${twitter.parseTweet(text).weightedLength} / 280`);
  await app.tap('share-send');
  await expect(app.id('action-try')).toBeVisible();
  expect(await page.evaluate(() => window.shared)).toBe(text);
});

test('with no share sheet, text is copied', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await app.startMatch();
  await app.tap('action-penaltyTry', 'open-share', 'share-send');
  await expect(app.id('notice')).toContainText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('1′ Penalty try (Harbour RFC)');
});

for (const deviceScaleFactor of [1, 2.625]) {
  test.describe(() => {
    test.use({ deviceScaleFactor });
    test(`at ${deviceScaleFactor}× the image card downloads as a 1080×1350 PNG`, async ({ app, page }) => {
      await page.addInitScript(() => delete Navigator.prototype.canShare);
      await app.startMatch();
      const download = page.waitForEvent('download');
      await app.tap('action-try', 'open-share', 'share-format-image', 'share-send');
      const png = readFileSync(await (await download).path());
      expect([png.toString('ascii', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([
        'PNG',
        1080,
        1350,
      ]);
    });
  });
}
