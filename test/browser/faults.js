/** Makes every write of this page fail, until the returned function is called. */
export async function fillStorage(page) {
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.makeRoom = () => void (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  return () => page.evaluate(() => window.makeRoom());
}

/** Opens a tab that holds the app's lock and answers nothing, like one that the browser has frozen. */
export async function holdWriterLock(context) {
  const tab = await context.newPage();
  await tab.goto('/metadata.json');
  await tab.evaluate(
    () => new Promise((held) => navigator.locks.request('ruckside-writer', () => new Promise(() => held()))),
  );
  return tab;
}
