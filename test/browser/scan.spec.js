import { ruledTable, sheetPhoto, squadNames, twoTeams } from '../fixtures/sheet-photo';
import { expect, test } from './app';
import { chooseFile, expectRead, namesOn, openScan, previewShown } from './scan';

const file = (name, mimeType, text) => ({ name, mimeType, buffer: Buffer.from(text) });

test('a ruled table, upside down, is read by a worker that then ends', async ({
  app,
  page,
  browser,
  baseURL,
}) => {
  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  await openScan(app);
  expect(requested.filter((url) => url.endsWith('.worker'))).toEqual([]);
  await chooseFile(page, 'scan-gallery', await sheetPhoto(browser, ruledTable(squadNames()), { turn: 174 }));
  await previewShown(page);
  await expect.poll(() => page.workers().length).toBe(0);
  await app.tap('scan-apply');
  expectRead(await namesOn(app, page, 'home'), squadNames());
  expect(requested.filter((url) => /^http/.test(url) && !url.startsWith(baseURL))).toEqual([]);
});

test('both teams on a page go to the sides that their headings name', async ({ app, page, browser }) => {
  const html = twoTeams(['Old Millians', 'Harbour'], squadNames(1), squadNames(2));
  await openScan(app);
  await chooseFile(page, 'scan-gallery', await sheetPhoto(browser, html));
  await previewShown(page);
  await app.tap('scan-apply');
  expectRead(await namesOn(app, page, 'home'), squadNames(2));
  expectRead(await namesOn(app, page, 'away'), squadNames(1));
});

test('Cancel ends the worker', async ({ app, page, browser }) => {
  const photo = await sheetPhoto(browser, ruledTable(squadNames()));
  await openScan(app);
  await Promise.all([page.waitForEvent('worker'), chooseFile(page, 'scan-gallery', photo)]);
  await app.id('scan-cancel').dispatchEvent('click');
  await expect.poll(() => page.workers().length).toBe(0);
  await expect(app.id('scan-gallery')).toBeVisible();
});

test('a denied camera is explained, and the gallery offered', async ({ app, page, context }) => {
  await context.grantPermissions([]);
  await openScan(app);
  await expect(app.id('camera-denied')).toContainText('needs permission');
  await expect(page.getByText('Pick from gallery')).toBeVisible();
});

test('what cannot be read gets a reason, and changes nothing', async ({ app, page, browser }) => {
  const huge = '<svg xmlns="http://www.w3.org/2000/svg" width="9000" height="7000"/>';
  await openScan(app);
  for (const [picked, message] of [
    [file('sheet.txt', 'text/plain', '10 Sam Jones'), 'not an image'],
    [file('huge.svg', 'image/svg+xml', huge), '60 megapixels'],
    [file('sheet.jpg', 'image/jpeg', '10 Sam Jones'), 'not an image'],
    [await sheetPhoto(browser, ''), 'No numbers found'],
  ]) {
    await chooseFile(page, 'scan-gallery', picked);
    await expect(app.id('scan-problem')).toContainText(message, { timeout: 30_000 });
  }
  await app.tap('cancel');
  expect(await namesOn(app, page, 'home')).toEqual({});
});

test('a CSV file opens into the preview, unless it is too large', async ({ app, page }) => {
  await openScan(app);
  await app.tap('cancel', 'paste-sheet');
  await chooseFile(page, 'open-list', file('big.csv', 'text/csv', '10,Sam Jones\n'.repeat(9000)));
  await expect(app.id('scan-problem')).toContainText('100 KB');
  await chooseFile(
    page,
    'open-list',
    file('squad.csv', 'text/csv', '\uFEFFSurname;Forename;Shirt\r\nJones;Zoë;10\r\n'),
  );
  await app.tap('scan-apply');
  expect(await namesOn(app, page, 'home')).toEqual({ 10: 'Zoë Jones' });
});
