// Exports the web build, then adds the service worker that keeps it for use offline.
// Arguments are passed on to `expo export`.
const { readdir, readFile, writeFile } = require('node:fs/promises');
const { join, sep } = require('node:path');
const { parseArgs } = require('node:util');

const { generateSW } = require('workbox-build');

const expo = require('./expo');

const READER_ENDING = '.worker';
const READER_SCRIPT = 'sw-reader.js';

async function urlsOf(folder, ending) {
  return (await readdir(folder, { recursive: true }))
    .filter((path) => path.endsWith(ending))
    .map((path) => `/${path.replaceAll(sep, '/')}`);
}

/** The first screen waits for the fonts, so they load beside the script and not after it. */
async function preloadFonts(folder) {
  const page = join(folder, 'index.html');
  const links = (await urlsOf(folder, '.ttf')).map(
    (url) => `<link rel="preload" as="font" href="${url}" crossorigin />`,
  );
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${links.join('')}</head>`));
}

async function writeReaderScript(folder) {
  const urls = await urlsOf(folder, READER_ENDING);
  const source = await readFile(require.resolve(`./${READER_SCRIPT}`), 'utf8');
  await writeFile(join(folder, READER_SCRIPT), `const READER_FILES = ${JSON.stringify(urls)};\n${source}`);
}

async function buildWeb(args) {
  const options = { 'output-dir': { type: 'string', default: 'dist' } };
  const folder = parseArgs({ args, options, strict: false }).values['output-dir'];
  expo(['export', '--platform', 'web', ...args]);
  await preloadFonts(folder);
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
