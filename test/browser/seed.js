import { createMatch } from '@/lib/match/create';
import { encodeMatch } from '@/store/match-format';

import { setupOf } from '../fixtures/match';

const AT_ONCE = 50;

function putRecords(records) {
  return new Promise((resolve) => {
    const opening = indexedDB.open('ruckside');
    opening.onupgradeneeded = () => opening.result.createObjectStore('records');
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('records', 'readwrite');
      for (const [key, text] of records) transaction.objectStore('records').put(text, key);
      transaction.oncomplete = () => resolve();
    };
  });
}

/** Puts matches in the browser's storage, from a page of the app's origin that does not run the app. */
export async function storeMatches(page, docs) {
  await page.goto('/metadata.json');
  for (let from = 0; from < docs.length; from += AT_ONCE) {
    await page.evaluate(
      putRecords,
      docs.slice(from, from + AT_ONCE).map((doc) => [`match:${doc.match.id}`, encodeMatch(doc)]),
    );
  }
}

/**
 * Stores a match too long to tap in, and returns its address. Each step is `[ms from the start, command]`,
 * and the last one happens now.
 */
export async function seedMatch(page, steps, { setup, sheets = { home: [], away: [] } } = {}) {
  const start = (await page.evaluate(() => Date.now())) - steps.at(-1)[0];
  const doc = steps.reduce(
    (current, [ms, command]) => command(current, start + ms),
    createMatch('seeded', setupOf(setup), sheets, start),
  );
  await storeMatches(page, [doc]);
  return '/match/seeded';
}
