import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, test as base } from './app';
import { grandTour } from './grand-tour';

// Each test has a server of its own in front of the build, so that it can pull the plug or ship an update.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  async site({}, provide, { project }) {
    const site = { release: 1 };
    const server = createServer(async ({ url }, response) => {
      const file = await fetch(project.use.baseURL + url);
      response.writeHead(file.status, {
        'content-type': file.headers.get('content-type') ?? '',
        'cache-control': 'no-store',
      });
      response.write(Buffer.from(await file.arrayBuffer()));
      response.end(url === '/sw.js' ? `\n// ${site.release}` : '');
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    site.url = `http://127.0.0.1:${server.address().port}`;
    site.unplug = () => server.close().closeAllConnections();
    await provide(site);
    site.unplug();
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

async function visitOnce(app, page) {
  await app.open();
  const readerFiles = () =>
    page.evaluate(async () => (await (await caches.open('ruckside-reader')).keys()).length);
  await expect.poll(readerFiles, { timeout: 30_000 }).toBe(1);
}

test('after one visit, every feature works with no network', async ({ app, page, browser, site }) => {
  test.slow();
  await visitOnce(app, page);
  site.unplug();
  const failed = [];
  page.on(
    'requestfailed',
    (request) => /ABORTED/.test(request.failure().errorText) || failed.push(request.url()),
  );
  await grandTour({ app, page, browser });
  expect(failed).toEqual([]);
});

test('an update waits, and never reloads a live match', async ({ app, page, site }) => {
  await visitOnce(app, page);
  await app.startMatch();
  site.release = 2;
  await page.evaluate(async () => {
    window.firstWorker = navigator.serviceWorker.controller;
    window.registration = await (await navigator.serviceWorker.ready).update();
  });
  await expect
    .poll(() => page.evaluate(() => window.registration.waiting?.state), { timeout: 30_000 })
    .toBe('installed');
  await app.tap('action-penaltyTry');
  await expect(app.id('score-home')).toHaveText('7');
  expect(await page.evaluate(() => window.firstWorker === navigator.serviceWorker.controller)).toBe(true);
});

test('the browser finds the app installable', async ({ app, page, context }) => {
  await visitOnce(app, page);
  const { installabilityErrors } = await (
    await context.newCDPSession(page)
  ).send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const { display, icons } = await page.evaluate(async () =>
    (await fetch(document.querySelector('link[rel=manifest]').href)).json(),
  );
  expect(display).toBe('standalone');
  for (const { src, sizes } of icons) {
    const png = await (await page.request.get(src)).body();
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
});

test.describe(() => {
  test.use({ serviceWorkers: 'block' });
  test('the app works where service workers are blocked', async ({ app, page }) => {
    await app.startMatch();
    await app.tap('action-penaltyTry');
    await page.reload();
    await expect(app.id('score-home')).toHaveText('7');
  });

  test('the pad works if the later screens fail to arrive, and they load at the next try', async ({
    app,
    page,
  }) => {
    await app.startMatch();
    await page.route('**/parts-*.js', (route) => route.abort());
    await page.reload();
    await app.tap('action-penaltyTry', 'open-log');
    await expect(app.id('leave-crash')).toBeVisible();
    await page.unrouteAll();
    await app.tap('retry');
    await expect(app.id('log-row').last()).toContainText('Penalty try');
  });
});
