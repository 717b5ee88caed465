/* global READER_FILES */
// Part of the service worker. The text reader is several times the size of the app, so it has a cache of
// its own, filled once the app's is. build-web.js puts the list of its files above this.

const CACHE = 'ruckside-reader';

async function cacheReader() {
  const cache = await caches.open(CACHE);
  for (const url of READER_FILES) if (!(await cache.match(url))) await cache.add(url);
}

async function dropOldReaders() {
  const cache = await caches.open(CACHE);
  for (const request of await cache.keys()) if (!isReader(request)) await cache.delete(request);
}

function isReader(request) {
  return READER_FILES.includes(new URL(request.url).pathname);
}

// An update may take over with no network, so it brings its reader with it.
self.addEventListener('install', (event) => self.registration.active && event.waitUntil(cacheReader()));
self.addEventListener('activate', (event) => event.waitUntil(dropOldReaders()));
self.addEventListener('message', (event) => event.data === 'cache-reader' && event.waitUntil(cacheReader()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (!isReader(request)) return;
  event.respondWith(caches.match(request, { ignoreVary: true }).then((cached) => cached ?? fetch(request)));
});
