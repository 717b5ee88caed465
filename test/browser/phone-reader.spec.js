import { existsSync, readdirSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { parseSheet } from '@/lib/sheet/parse';

import { ruledTable, sheetPhoto, squadNames } from '../fixtures/sheet-photo';
import { expect, test } from './app';
import { expectRead } from './scan';

const FOLDER = `${process.env.PHONES_DIR ?? 'build/phones'}/www.bundle`;

test.use({ offline: true });

test('the phone’s reader page reads a photo from file://, with the network off', async ({
  page,
  browser,
}) => {
  test.skip(!existsSync(FOLDER), 'Run `npm run build:phones` first');
  const { buffer } = await sheetPhoto(browser, ruledTable(squadNames()));
  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  // The bridge that Expo's WebView gives a DOM component.
  await page.addInitScript(
    (photo) => {
      const initialProps = { names: ['onNews'], props: { photo } };
      globalThis.news = [];
      globalThis.ReactNativeWebView = {
        injectedObjectJson: () => JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps }),
        postMessage: (message) => globalThis.news.push(...(JSON.parse(message).data?.args ?? [])),
      };
    },
    `data:image/jpeg;base64,${buffer.toString('base64')}`,
  );

  const pages = readdirSync(FOLDER).filter((name) => name.endsWith('.html'));
  expect(pages).not.toEqual([]);
  for (const name of pages) {
    await page.goto(pathToFileURL(`${FOLDER}/${name}`).href);
    const ending = await page.waitForFunction(() => globalThis.news.find(({ progress }) => !progress), null, {
      timeout: 30_000,
    });
    const { lines, failure } = await ending.jsonValue();
    expect(failure).toBeUndefined();
    const [{ rows }] = parseSheet(lines.join('\n'), { scanned: true });
    expectRead(Object.fromEntries(rows.map((row) => [row.number, row.name])), squadNames());
  }
  expect(requested.filter((url) => !/^(file|blob|data):/.test(url))).toEqual([]);
});
