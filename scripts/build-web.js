// Exports the web build, then adds the service worker that keeps it for use offline.
// Arguments are passed on to `expo export`.
const { readdir, readFile, writeFile } = require('node:fs/promises');
const { join, sep } = require('node:path');
const { parseArgs } = require('node:util');

const { generateSW } = require('workbox-build');

const expo = require('./expo');

const READER_ENDING = '.worker';
const READER_SCRIPT = 'sw-reader.js';

async function writeReaderScript(folder) {
  const urls = (await readdir(folder, { recursive: true }))
    .filter((path) => path.endsWith(READER_ENDING))
    .map((path) => `/${path.replaceAll(sep, '/')}`);
  const source = await readFile(require.resolve(`./${READER_SCRIPT}`), 'utf8');
  await writeFile(join(folder, READER_SCRIPT), `const READER_FILES = ${JSON.stringify(urls)};\n${source}`);
}

async function buildWeb(args) {
  const options = { 'output-dir': { type: 'string', default: 'dist' } };
  const folder = parseArgs({ args, options, strict: false }).values['output-dir'];
  expo(['export', '--platform', 'web', ...args]);
  await writeReaderScript(folder);

  const { count, size, warnings } = await generateSW({
    globDirectory: folder,
    swDest: join(folder, 'sw.js'),
    globPatterns: ['**/*'],
    // In place of the default, which would leave out the fonts under assets/node_modules.
    globIgnores: [`**/*${READER_ENDING}`, '**/*.map', READER_SCRIPT, 'metadata.json'],
    maximumFileSizeToCacheInBytes: 8_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    importScripts: [READER_SCRIPT],
    // An update waits until every tab has closed, so a match in play keeps the files that it started with.
    skipWaiting: false,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`Offline cache: ${count} files, ${Math.round(size / 1024)} KB`);
}

buildWeb(process.argv.slice(2));
