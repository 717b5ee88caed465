import { createMatch } from '@/lib/match/create';
import { encodeMatch } from '@/store/match-format';

import { setupOf } from '../fixtures/match';

/**
 * Stores a match too long to tap in, and returns its address. Each step is `[ms from the start, command]`,
 * and the last one happens now.
 */
export async function seedMatch(page, steps, { setup, sheets = { home: [], away: [] } } = {}) {
  await page.goto('/');
  const start = (await page.evaluate(() => Date.now())) - steps.at(-1)[0];
  const doc = steps.reduce(
    (current, [ms, command]) => command(current, start + ms),
    createMatch('seeded', setupOf(setup), sheets, start),
  );
  await page.evaluate(
    (text) =>
      new Promise((resolve) => {
        const opening = indexedDB.open('ruckside');
        opening.onupgradeneeded = () => opening.result.createObjectStore('records');
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('records', 'readwrite');
          transaction.objectStore('records').put(text, 'match:seeded');
          transaction.oncomplete = () => resolve();
        };
      }),
    encodeMatch(doc),
  );
  return '/match/seeded';
}
